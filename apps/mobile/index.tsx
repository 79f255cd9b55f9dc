import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { nativeDeviceServices } from '@/device/native-device-services';

function ProductionApp(): ReactNode {
  return <AppRoot deviceServices={nativeDeviceServices} />;
}

registerRootComponent(ProductionApp);
