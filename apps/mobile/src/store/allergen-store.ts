import { ALLERGENS } from '@semt/domain';
import { z } from 'zod';

import { createPersistedStore } from './persisted-store';

/** Applies to every menu, and never leaves the phone. */
export const useAllergenStore = createPersistedStore({
  name: 'allergens',
  version: 1,
  scope: 'account',
  schema: z.object({ avoidedAllergens: z.array(z.enum(ALLERGENS)) }),
  initialState: { avoidedAllergens: [] },
});
