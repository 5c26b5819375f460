import { readSettings } from './settings';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'token',
};

it.each(Object.keys(SETTINGS))('names %s when it is empty', name => {
  Object.assign(process.env, SETTINGS, { [name]: '' });

  expect(readSettings).toThrow(`${name} is not set`);
});
