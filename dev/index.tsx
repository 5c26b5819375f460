import { NativeModules } from 'react-native';
import App from '../App';
import { createDeviceServices } from '../src/device';
import { launch } from '../src/device/launch';
import { DEMO_FIREBASE, pointAtEmulators } from './emulators/connection';
import { EXAMPLE_PAGES } from './standIns/pages';

// Debug builds start here: the real phone, and the emulators on Metro's computer.
launch(App, async () => {
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!mapboxToken) {
    throw new Error(
      'Add EXPO_PUBLIC_MAPBOX_TOKEN to .env, and start "npm run dev" again.',
    );
  }
  const services = await createDeviceServices({
    firebase: DEMO_FIREBASE,
    mapboxToken,
    pages: EXAMPLE_PAGES,
  });
  const metro = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return {
    ...services,
    firebase: pointAtEmulators(services.firebase, metro.hostname),
  };
});
