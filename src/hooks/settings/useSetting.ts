import { useStore } from 'zustand';
import type { Settings } from '../../../contract/settings';
import { useRuntime } from '../useRuntime';

/** One setting and its setter, in the manner of `useState`. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { stores, settings } = useRuntime();
  const value = useStore(stores.preferences, state => state.settings[name]);
  return [value, changed => settings.change({ [name]: changed })];
}
