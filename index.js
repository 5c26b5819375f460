import App from './App';
import { createDeviceServices } from './src/device';
import { launch } from './src/device/launch';
import { readSettings } from './src/settings';

launch(App, async () => createDeviceServices(readSettings()));
