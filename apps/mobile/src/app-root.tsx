import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceServicesContext, type DeviceServices } from '@/device/device-services';

const routeModules = require.context('./app');

export function AppRoot({ deviceServices }: { deviceServices: DeviceServices }): ReactNode {
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routeModules} />
    </DeviceServicesContext>
  );
}
