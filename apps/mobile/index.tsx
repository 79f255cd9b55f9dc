import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { nativeDeviceServices } from '@/device/native-device-services';
import { nativePushService } from '@/device/native-push-service';

const deviceServices = { ...nativeDeviceServices, push: nativePushService };

function ProductionApp(): ReactNode {
  return <AppRoot deviceServices={deviceServices} />;
}

registerRootComponent(ProductionApp);
