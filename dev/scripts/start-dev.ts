// Starts the API from the entry point in the first argument, then Expo for Expo Go.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { getDevServerAddress } from '../server/network-address';
import { ROOT_DIRECTORY, startServerProcess } from '../server/server-process';

const { port, publicUrl } = getDevServerAddress();
const serverArguments = ['--import', 'tsx', ...process.argv.slice(2)];
// A server that cannot start has already printed the cause.
const server = await startServerProcess(
  process.execPath,
  serverArguments,
  { PORT: String(port), PUBLIC_URL: publicUrl },
  'inherit',
).catch(() => process.exit(1));

// Expo inherits the terminal for its QR code and key commands. --offline skips its requests to expo.dev.
const expo = spawn('expo', ['start', '--go', '--offline'], {
  cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
  env: { ...process.env, EXPO_PUBLIC_API_URL: publicUrl },
  stdio: 'inherit',
});

await Promise.race([
  once(expo, 'exit'),
  once(server.process, 'exit'),
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
]);
process.exitCode = expo.exitCode ?? server.process.exitCode ?? 0;
expo.kill();
await server.stop();
