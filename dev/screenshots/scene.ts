import type { Page } from '@playwright/test';
import type { Locale } from '@semt/domain';

import type { Catalogue } from '@/i18n/catalogue';

import type { FakeDeviceOptions } from '../fake-device/fake-device-services';
import type { SignedInClient } from '../server/dev-client';

export interface SceneServer {
  url: string;
  /** Returns a client for the account, which is signed in once per run. */
  signIn(email: string): Promise<SignedInClient>;
}

export interface SceneContext {
  page: Page;
  locale: Locale;
  /** The app's texts in `locale`, to find controls by name. */
  texts: Catalogue;
  server: SceneServer;
  /** Makes every later API request fail, as without a connection. */
  disconnect(): Promise<void>;
}

/** One state of one screen. Each file in scenes/ has a list of them as its default export. */
export interface Scene {
  name: string;
  /** The route to open, or a function that prepares data and returns it. It runs once for all variants. */
  path: string | ((server: SceneServer) => Promise<string>);
  /** The account to start in; a guest without it. */
  email?: string;
  device?: FakeDeviceOptions;
  /** Leads from the opened route to the state to capture. It runs once for each language. */
  interact?: (context: SceneContext) => Promise<unknown>;
}

export function pressButton({ page }: SceneContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}
