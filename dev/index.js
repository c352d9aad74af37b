import { DevSettings } from 'react-native';
import { registerApp } from '../src/registerApp';
import { phoneServices } from '../src/services/phone/phoneServices';
import { signInPersistence } from '../src/services/phone/signInPersistence';
import { DEV_PORTS } from './addresses';
import { createDevSetup } from './services/devServices';

const dev = createDevSetup(DEV_PORTS, phoneServices.storage, signInPersistence);

for (const { label, isOn, turn } of dev.switches) {
  DevSettings.addMenuItem(`${label} (on/off)`, () => turn(!isOn()));
}

registerApp({ ...phoneServices, ...dev.services });
