import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from './Root';
import { buildServices } from './buildServices';
import type { Adapters } from '@/ports/adapters';
import type { Services } from '@/state/services';

/** Builds the app on the given adapters and shows it. */
export function startApp(adapters: Adapters): Services {
  void preventAutoHideAsync();
  const services = buildServices(adapters);
  registerRootComponent(() => <Root services={services} />);
  return services;
}
