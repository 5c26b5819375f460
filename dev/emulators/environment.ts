import { DEMO_FIREBASE, EMULATOR_PORTS, LOCALHOST } from './connection';

// Points the Admin SDK at the emulators, and keeps the tools off the network.
// Import this before anything from functions/.
Object.assign(process.env, {
  GCLOUD_PROJECT: DEMO_FIREBASE.projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOCALHOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOCALHOST}:${EMULATOR_PORTS.firestore}`,
  // Each call that runs at once gets a process of its own.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Or Metro's start rewrites tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
});
