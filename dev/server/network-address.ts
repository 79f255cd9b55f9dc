import { networkInterfaces } from 'node:os';

import { loadEnvironment, portSchema } from '@semt/server/environment';
import { z } from 'zod';

const addressSchema = z.object({ PORT: portSchema.default(3000), PUBLIC_URL: z.url().optional() });

function findNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

/** Returns the dev server's port, and the URL at which a phone on the same network reaches it. */
export function getDevServerAddress(): { port: number; publicUrl: string } {
  const { PORT, PUBLIC_URL } = loadEnvironment(addressSchema);
  return { port: PORT, publicUrl: new URL(PUBLIC_URL ?? `http://${findNetworkHost()}:${PORT}`).origin };
}
