import type { FirebaseSettings } from './api/firebase';

export interface Settings {
  firebase: FirebaseSettings;
  mapboxToken: string;
}

/** The release's settings. The bundler writes them in from `.env`. */
export function readSettings(): Settings {
  return {
    firebase: {
      apiKey: required(
        'FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: required(
        'FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: required(
        'FIREBASE_APP_ID',
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    mapboxToken: required('MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  };
}

function required(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(
      `EXPO_PUBLIC_${name} is not set. Add it to .env and build again.`,
    );
  }
  return value;
}
