import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { startRuntime } from './runtime/runtime';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  const runtime = startRuntime(services);
  AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
}
