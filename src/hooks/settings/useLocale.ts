import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Day } from '../../../contract/time';
import type { Formats } from '../../i18n/formats';
import type { Locale } from '../../modules/settings/locale';
import { dayIn } from '../../utils/zonedTime';
import { useRuntime } from '../useRuntime';

export function useLocale(): Locale {
  return useStore(useRuntime().localisation.store, state => state.locale);
}

export function useFormats(): Formats {
  return useStore(useRuntime().localisation.store, state => state.formats);
}

/** Today on the device's calendar, read again when the app comes back. */
export function useToday(): Day {
  const { clock, device } = useRuntime().services;
  const { timeZone } = useLocale();
  return useSyncExternalStore(device.onForeground, () =>
    dayIn(timeZone, clock.now()),
  );
}
