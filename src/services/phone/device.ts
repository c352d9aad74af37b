import { AppState, type AppStateStatus, Linking } from 'react-native';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { Stop } from '../clock';
import type { Device } from '../device';

function onAppState(wanted: AppStateStatus, listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) {
      listener();
    }
  });
  return () => subscription.remove();
}

export function createDevice(appVersion: string): Device {
  return {
    appVersion,
    locale: () => ({
      languageTags: getLocales().map(locale => locale.languageTag),
      country: getCountry(),
      timeZone: getTimeZone(),
    }),
    onForeground: listener => onAppState('active', listener),
    onBackground: listener => onAppState('background', listener),
    openSystemSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
