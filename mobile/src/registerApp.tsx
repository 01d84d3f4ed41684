import { registerRootComponent } from 'expo';
import { AppRoot } from './AppRoot';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} />);
}
