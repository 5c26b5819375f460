import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import App from '../../App';
import type { Services } from '../../src/services';
import { coreStandIns } from '../standIns/core';
import { EXAMPLE_PAGES } from '../standIns/pages';
import { phoneStandIns } from '../standIns/phone';
import { storesByName } from '../standIns/storage';
import { browserStore, confirmInDialog, downloadFile } from './browser';
import { browserFileServices } from './files';
import { browserMapServices } from './map';
import { browserPhotoServices } from './photos';

const core = coreStandIns({
  persistence: browserLocalPersistence,
  appName: 'preview',
});
window.addEventListener('online', () => core.setSignal(true));
window.addEventListener('offline', () => core.setSignal(false));
window.addEventListener('focus', core.comeToForeground);

const services: Services = {
  ...core,
  ...phoneStandIns(),
  ...browserMapServices(),
  ...browserPhotoServices(),
  ...browserFileServices(),
  openStorage: storesByName(browserStore),
  confirm: confirmInDialog,
  async openPage(page) {
    window.open(EXAMPLE_PAGES[page]);
  },
  shareFile: downloadFile,
};

registerRootComponent(() => <App services={services} />);
