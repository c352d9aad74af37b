import type { LocationService } from '../../src/services/device';
import type { Storage } from '../../src/services/storage';
import { MemoryNotifier } from '../services/memoryNotifier';

const PERMISSION_KEY = 'preview/notifications';

export const browserLocation: LocationService = {
  locate: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        position => resolve(position.coords),
        () => resolve(null),
        { timeout: 5000 },
      ),
    ),
};

/** Grants the permission when asked and, like a phone, remembers that. */
export function createBrowserNotifier(storage: Storage): MemoryNotifier {
  const notifier = new MemoryNotifier();
  notifier.hasPermission = async () =>
    storage.getString(PERMISSION_KEY) === 'granted';
  notifier.requestPermission = async () => {
    storage.set(PERMISSION_KEY, 'granted');
    return true;
  };
  return notifier;
}

/** A closing sheet hands focus back to a row that its list may have reused far away. */
export function stopFocusFromScrolling(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function (this: HTMLElement): void {
    focus.call(this, { preventScroll: true });
  };
}
