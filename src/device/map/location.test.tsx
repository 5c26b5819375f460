import Geolocation from '@react-native-community/geolocation';
import { findLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function answerWith(coords) {
  Geolocation.getCurrentPosition.mockImplementation(succeed =>
    succeed({ coords: { latitude: 45, longitude: 6, accuracy: 8, ...coords } }),
  );
}

it('gives the position with its altitude', async () => {
  answerWith({ altitude: 2140, altitudeAccuracy: 12 });

  expect(await findLocation()).toEqual({
    lat: 45,
    lng: 6,
    accuracyM: 8,
    altitudeM: 2140,
    altitudeAccuracyM: 12,
  });
});

it.each([
  ['Android', { altitude: 0 }],
  ['iOS', { altitude: 12, altitudeAccuracy: -1 }],
])('leaves out an altitude that %s does not know', async (_system, coords) => {
  answerWith(coords);

  expect(await findLocation()).not.toHaveProperty('altitudeM');
});

it.each([
  [1, 'denied'],
  [3, 'unavailable'],
])('reads error %d as %s', async (code, answer) => {
  Geolocation.getCurrentPosition.mockImplementation((_succeed, fail) =>
    fail({ code, PERMISSION_DENIED: 1 }),
  );

  expect(await findLocation()).toBe(answer);
});

it('settles for a rough position when there is no precise one', async () => {
  Geolocation.getCurrentPosition.mockImplementation((succeed, fail, options) =>
    options.enableHighAccuracy
      ? fail({ code: 2, PERMISSION_DENIED: 1 })
      : succeed({ coords: { latitude: 45, longitude: 6, accuracy: 2000 } }),
  );

  expect(await findLocation()).toEqual({ lat: 45, lng: 6, accuracyM: 2000 });
});
