import { configure } from '@testing-library/react-native';

// These libraries draw natively, and each ships its own double for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A phone has no Buffer. Seeing Node's, this library would take Expo's TextDecoder for Node's too.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

configure({ asyncUtilTimeout: 30_000 });

// The emulators answer when they please, so updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A toast's timer outlives its component, and would fire during the next file.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(timer => clearTimeout(timer)));
