export type { Usage } from '../allowance';
