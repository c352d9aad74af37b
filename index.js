import { ProBanner } from './src/components/pro/ProBanner';
import { registerApp } from './src/registerApp';
import { unavailableBilling } from './src/services/phone/billing';
import { connectToConfiguredProject } from './src/services/phone/firebase';
import { phoneServices } from './src/services/phone/phoneServices';

registerApp({
  ...phoneServices,
  firebase: connectToConfiguredProject(),
  billing: unavailableBilling,
  AdBanner: ProBanner,
});
