import type { Coordinates } from '../../contract/showtimes';
import type { Stop } from './clock';

export interface Connectivity {
  /** Reports the state as soon as it is known, and again on each change. */
  watch(listener: (isOnline: boolean) => void): Stop;
  /** Looks again, since iOS reports no change that happens in the background. */
  recheck(): Promise<unknown>;
}

export interface DeviceLocale {
  /** Such as `de-AT`, most preferred first. */
  languageTags: string[];
  country: string;
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: string;
}

export interface Device {
  appVersion: string;
  locale(): DeviceLocale;
  onForeground(listener: () => void): Stop;
  onBackground(listener: () => void): Stop;
  openSystemSettings(): void;
  /** Opens a web address in another app. */
  openUrl(url: string): void;
}

export interface LocationService {
  /** Null when the user refuses, or the device cannot tell. */
  locate(): Promise<Coordinates | null>;
}

export interface BackgroundRefresh {
  /** Has the system run `task` now and then while the app is closed. */
  register(task: () => Promise<void>): void;
}
