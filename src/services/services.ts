import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type {
  BackgroundRefresh,
  Connectivity,
  Device,
  LocationService,
} from './device';
import type { FirebaseConnection } from './firebase';
import type { PushService } from './push';
import type { Storage } from './storage';
import type { AdBannerProps, WebViewProps } from './views';

/** All that touches the device or differs by environment. An entry hands it in. */
export interface Services {
  firebase: FirebaseConnection;
  storage: Storage;
  /** Kept apart from `storage`, so trimming it cannot touch the user's data. */
  cacheStorage: Storage;
  clock: Clock;
  connectivity: Connectivity;
  device: Device;
  location: LocationService;
  push: PushService;
  background: BackgroundRefresh;
  billing: Billing;
  AdBanner: ComponentType<AdBannerProps>;
  WebView: ComponentType<WebViewProps>;
}
