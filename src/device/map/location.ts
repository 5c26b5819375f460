import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { Fix, MapServices } from '../../services/map';

const OPTIONS = {
  enableHighAccuracy: true,
  timeout: 20_000,
  maximumAge: 30_000,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The Play services provider would ignore the timeout.
  locationProvider: 'android',
});

export const findLocation: MapServices['findLocation'] = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(toFix(position)),
      ({ code, PERMISSION_DENIED }) =>
        resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
      OPTIONS,
    ),
  );

function toFix({ coords }: GeolocationResponse): Fix {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
  const fix = { lat: latitude, lng: longitude, accuracyM: accuracy };
  // For "unknown", Android gives an altitude of 0 and iOS a negative accuracy.
  if (!altitude || (altitudeAccuracy ?? 0) < 0) {
    return fix;
  }
  const altitudeAccuracyM = altitudeAccuracy ?? undefined;
  return { ...fix, altitudeM: altitude, altitudeAccuracyM };
}
