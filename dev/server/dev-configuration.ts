import type { AppConfiguration } from '@semt/server/dependencies';

const METRO_PORT = 8081;

export function createDevConfiguration(publicUrl: string): AppConfiguration {
  return {
    publicUrl,
    // Expo Go does not register the app's own URL scheme.
    appLinkBase: `exp://${new URL(publicUrl).hostname}:${METRO_PORT}/--/`,
    appAssociations: {},
    dataController: 'Semt Örnek A.Ş., Kadıköy, İstanbul',
    supportEmail: 'destek@semt.test',
    trustedProxyCount: 0,
  };
}
