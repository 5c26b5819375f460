export { agreeToAssistant } from '../../src/stores/consent';
