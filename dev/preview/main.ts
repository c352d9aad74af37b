import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { registerApp } from '../../src/registerApp';
import { createPushService } from '../../src/runtime/reminders/pushService';
import { systemClock as clock } from '../../src/services/clock';
import { createDevice } from '../../src/services/phone/device';
import { cacheStorage, storage } from '../../src/services/phone/storage';
import type { Ports } from '../addresses';
import { createDevSetup } from '../services/devServices';
import {
  browserLocation,
  createBrowserNotifier,
  stopFocusFromScrolling,
} from './browserServices';
import { showControls } from './controls';
import { FrameWebView } from './FrameWebView';

declare const PREVIEW_PORTS: Ports;

const dev = createDevSetup(PREVIEW_PORTS, storage, browserLocalPersistence);
const notifier = createBrowserNotifier(storage);
const device = {
  ...createDevice(version),
  openSystemSettings: notifier.requestPermission,
};
const controls = showControls(dev.switches, notifier);
stopFocusFromScrolling();

registerApp({
  ...dev.services,
  storage,
  cacheStorage,
  clock,
  device,
  location: browserLocation,
  push: createPushService(notifier, { storage, clock, device }),
  background: {
    register: task => controls.addButton('Run background refresh', task),
  },
  WebView: FrameWebView,
});
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('phone'),
});
