import type { Persistence } from 'firebase/auth';
import type { Services } from '../../src/services/services';
import type { Storage } from '../../src/services/storage';
import { type Ports, urlOf } from '../addresses';
import { controlClient } from '../standIn/controlClient';
import { connectToEmulators } from './emulatedFirebase';
import { createFakeBilling } from './fakeBilling';
import { PlaceholderAd } from './PlaceholderAd';
import { createSwitchedConnectivity } from './switchedConnectivity';

/** A dev control. Its position survives a reload of the app. */
export interface DevSwitch {
  label: string;
  isOn(): boolean;
  turn(isOn: boolean): void;
}

interface DevSetup {
  services: Pick<
    Services,
    'firebase' | 'connectivity' | 'billing' | 'AdBanner'
  >;
  switches: DevSwitch[];
}

/** What a debug build and the preview both hand in, and the controls for it. */
export function createDevSetup(
  ports: Ports,
  storage: Storage,
  persistence: Persistence,
): DevSetup {
  const standInUrl = urlOf(ports.standIn);
  const control = controlClient(standInUrl);
  const connectivity = createSwitchedConnectivity();

  function createSwitch(
    label: string,
    apply: (isOn: boolean) => void,
  ): DevSwitch {
    const key = `dev-switch/${label}`;
    const isOn = (): boolean => storage.getString(key) === 'true';
    apply(isOn());
    return {
      label,
      isOn,
      turn(on) {
        storage.set(key, String(on));
        apply(on);
      },
    };
  }

  return {
    services: {
      firebase: connectToEmulators(ports, persistence),
      connectivity,
      billing: createFakeBilling(standInUrl, storage),
      AdBanner: PlaceholderAd,
    },
    switches: [
      createSwitch('Go offline', isOn => connectivity.setOnline(!isOn)),
      createSwitch('Make Trakt fail', isOn =>
        control(
          'setFault',
          'dev',
          isOn ? { match: ' /trakt', effect: 'refuse' } : null,
        ),
      ),
    ],
  };
}
