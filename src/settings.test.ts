import { readSettings } from './settings';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'token',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_SUPPORT_URL: 'https://example.com/support',
  EXPO_PUBLIC_ACCOUNT_DELETION_URL: 'https://example.com/delete',
};

it.each(Object.keys(SETTINGS))('names %s when it is empty', name => {
  Object.assign(process.env, SETTINGS, { [name]: '' });

  expect(readSettings).toThrow(`${name} is not set`);
});

it('gives each page its own address', () => {
  Object.assign(process.env, SETTINGS);

  expect(readSettings().pages).toEqual({
    privacy: 'https://example.com/privacy',
    terms: 'https://example.com/terms',
    support: 'https://example.com/support',
    accountDeletion: 'https://example.com/delete',
  });
});

it.each(['example.com/terms', 'http://example.com/terms'])(
  'refuses %s as a page’s address',
  address => {
    Object.assign(process.env, SETTINGS, { EXPO_PUBLIC_TERMS_URL: address });

    expect(readSettings).toThrow('EXPO_PUBLIC_TERMS_URL must be an address');
  },
);
