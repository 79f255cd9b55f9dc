import { LOCALES } from '@semt/domain';
import { z } from 'zod';

import { createPersistedStore } from './persisted-store';

/** A `preferredLocale` of null follows the phone's language. */
export const useLanguageStore = createPersistedStore({
  name: 'language',
  version: 1,
  scope: 'device',
  schema: z.object({ preferredLocale: z.enum(LOCALES).nullable() }),
  initialState: { preferredLocale: null },
});
