import { placeSummarySchema, type PlaceSummary } from '@semt/domain';
import { z } from 'zod';

import { createPersistedStore } from './persisted-store';

/** Holds the place's summary, so that the Favourites list can show it offline. */
const favouriteChangeSchema = z.object({ place: placeSummarySchema, isFavourite: z.boolean() });
export type FavouriteChange = z.infer<typeof favouriteChangeSchema>;

/** The changes that the server has not confirmed, oldest first. */
export const useFavouritesQueueStore = createPersistedStore({
  name: 'favourites-queue',
  version: 1,
  scope: 'account',
  schema: z.object({ changes: z.array(favouriteChangeSchema) }),
  initialState: { changes: [] },
});

/** Replaces any queued change of the same place, so that only the final value is sent. */
export function enqueueFavouriteChange(place: PlaceSummary, isFavourite: boolean): void {
  useFavouritesQueueStore.setState(({ changes }) => ({
    changes: [...changes.filter((change) => change.place.id !== place.id), { place, isFavourite }],
  }));
}

/** Compares by identity: a change that was replaced while its request was in flight stays queued. */
export function removeFavouriteChange(settledChange: FavouriteChange): void {
  useFavouritesQueueStore.setState(({ changes }) => ({
    changes: changes.filter((change) => change !== settledChange),
  }));
}
