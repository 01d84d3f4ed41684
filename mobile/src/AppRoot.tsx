import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from './context/ServicesContext';
import type { Services } from './services/services';

const routeModules = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeModules} />
    </ServicesContext>
  );
}
