import type { FirebaseSettings } from './api/firebase';
import type { PageAddresses } from './services/pages';

export interface Settings {
  firebase: FirebaseSettings;
  mapboxToken: string;
  pages: PageAddresses;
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
    pages: {
      privacy: address('PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
      terms: address('TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      support: address('SUPPORT_URL', process.env.EXPO_PUBLIC_SUPPORT_URL),
      accountDeletion: address(
        'ACCOUNT_DELETION_URL',
        process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL,
      ),
    },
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

function address(name: string, value: string | undefined): string {
  const url = required(name, value);
  if (!/^https:\/\/\S+$/.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_${name} must be an address that starts with https://. Correct it in .env and build again.`,
    );
  }
  return url;
}
