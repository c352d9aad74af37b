import { getVersion } from 'react-native-device-info';
import { createPushService } from '../../runtime/reminders/pushService';
import { systemClock } from '../clock';
import type { Services } from '../services';
import { background } from './background';
import { connectivity } from './connectivity';
import { createDevice } from './device';
import { location } from './location';
import { notifier } from './notifier';
import { PhoneWebView } from './PhoneWebView';
import { cacheStorage, storage } from './storage';

const device = createDevice(getVersion());

/** What release and debug builds share. Each entry adds the rest. */
export const phoneServices: Omit<
  Services,
  'firebase' | 'billing' | 'AdBanner'
> = {
  storage,
  cacheStorage,
  clock: systemClock,
  connectivity,
  device,
  location,
  background,
  push: createPushService(notifier, { storage, device, clock: systemClock }),
  WebView: PhoneWebView,
};
