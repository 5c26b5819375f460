import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Fix, MapServices } from '../../services/map';

type Answer = ReturnType<MapServices['findLocation']>;

const OPTIONS = { timeout: 20_000, maximumAge: 30_000 };

Geolocation.setRNConfiguration({
  // The library would keep asking an Android user who chose "approximate".
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The Play services provider would ignore the timeout.
  locationProvider: 'android',
});

export async function findLocation(): Answer {
  if (Platform.OS === 'android' && !(await requestAndroidPermission())) {
    return 'denied';
  }
  // On Android, high accuracy is satellites alone. It gives nothing indoors,
  // or with the approximate permission.
  const precise = await getPosition({ enableHighAccuracy: true });
  return precise === 'unavailable'
    ? getPosition({ enableHighAccuracy: false })
    : precise;
}

async function requestAndroidPermission(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION: approximate, ACCESS_FINE_LOCATION: precise } =
    PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(approximate))) {
    await PermissionsAndroid.requestMultiple([approximate, precise]);
  }
  return PermissionsAndroid.check(approximate);
}

function getPosition(accuracy: { enableHighAccuracy: boolean }): Answer {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(toFix(position)),
      ({ code, PERMISSION_DENIED }) =>
        resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { ...OPTIONS, ...accuracy },
    ),
  );
}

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
