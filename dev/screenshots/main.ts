import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { exitWithError, SetupError } from '@semt/server/setup-error';
import { program } from 'commander';

import { findChromiumPath } from '../chromium';
import { createDevClient, signInByMail, type SignedInClient } from '../server/dev-client';
import { ROOT_DIRECTORY, startTemporaryDevServer } from '../server/server-process';
import { captureScene } from './capture-scene';
import { startPreviewServer } from './preview-server';
import type { Scene, SceneServer } from './scene';

interface Options {
  width: number;
  height: number;
  textScale: number;
  now?: string;
  apiUrl?: string;
  previewUrl?: string;
  outputDirectory: string;
}

async function loadScenes(namePatterns: string[]): Promise<Scene[]> {
  const fileNames = await readdir(new URL('scenes', import.meta.url));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  const scenes: Scene[] = modules.flatMap((sceneModule) => sceneModule.default);
  const matchingScenes = scenes.filter(({ name }) => new RegExp(namePatterns.join('|')).test(name));
  if (matchingScenes.length === 0) {
    throw new SetupError(`No scene matches. The scenes are: ${scenes.map(({ name }) => name).join(', ')}`);
  }
  return matchingScenes;
}

function createSceneServer(url: string): SceneServer {
  // Sign-in mail is limited to 10 an hour per address.
  const clientsByEmail = new Map<string, SignedInClient>();
  return {
    url,
    async signIn(email) {
      const client = clientsByEmail.get(email) ?? (await signInByMail(url, email));
      clientsByEmail.set(email, client);
      return client;
    },
  };
}

async function captureScenes(namePatterns: string[], options: Options): Promise<void> {
  const { width, height, textScale, outputDirectory } = options;
  const scenes = await loadScenes(namePatterns);
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const previewUrl = options.previewUrl ?? (await startPreviewServer());
  const api = options.apiUrl ? { url: options.apiUrl, stop: undefined } : await startTemporaryDevServer();
  const server = createSceneServer(api.url);
  const phone = { browser, previewUrl, apiUrl: api.url, viewport: { width, height } };

  for (const scene of scenes) {
    try {
      if (options.now) {
        await createDevClient(api.url).put('/dev/clock', { now: options.now });
      }
      console.log(await captureScene(scene, { ...phone, server, textScale, outputDirectory }));
    } catch (error) {
      console.error(`scene=${scene.name} failed`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
  await api.stop?.();
}

await program
  .name('npm run screenshots --')
  .description("Captures the app's screens in a browser, in Turkish and English, light and dark.")
  .argument('[patterns...]', 'regular expressions for scene names (default: every scene)')
  .option('--width <dp>', 'screen width', Number, 390)
  .option('--height <dp>', 'screen height; a large one shows a whole scrolling screen', Number, 844)
  .option('--text-scale <factor>', 'text size, such as 2 for 200%', Number, 1)
  .option('--now <instant>', "the server's time in each scene, such as 2027-01-08T15:00:00+03:00")
  .option('--api-url <url>', 'a running dev server (default: a temporary one with the sample city)')
  .option('--preview-url <url>', 'a running `EXPO_PUBLIC_API_URL=/api expo start` in dev/mobile (default: an export)')
  .option('--output-directory <path>', 'where the images go', path.join(ROOT_DIRECTORY, '.data/screenshots'))
  .action(captureScenes)
  .parseAsync()
  .catch(exitWithError);
