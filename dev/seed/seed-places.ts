import type { OccupancyLevel } from '@semt/domain';
import { replaceAreas } from '@semt/server/features/geography/areas.queries';
import { refreshTransit, replaceStops } from '@semt/server/features/geography/stops.queries';
import { savePlaces } from '@semt/server/features/places/place-records.queries';
import { updateOccupancy } from '@semt/server/features/venues/venues.queries';
import { subMinutes } from 'date-fns/subMinutes';
import type { PoolClient } from 'pg';

import { getCyclicItem } from './cyclic-item';
import { SAMPLE_AREAS, SAMPLE_STOPS } from './sample-geography';
import { SAMPLE_SIGHTS } from './sample-sights';
import { SAMPLE_VENUES } from './sample-venues';

const OCCUPANCY_SEQUENCE: OccupancyLevel[] = ['low', 'moderate', 'low', 'busy', 'moderate', 'low', 'busy', 'full'];

export async function seedPlaces(client: PoolClient): Promise<void> {
  await savePlaces(client, [...SAMPLE_SIGHTS, ...SAMPLE_VENUES]);
  await replaceAreas(client, SAMPLE_AREAS);
  await replaceStops(client, 'sample', SAMPLE_STOPS);
  await refreshTransit(client);
}

export async function seedOccupancy(client: PoolClient, now: Date): Promise<void> {
  const venues = SAMPLE_VENUES.filter(({ features }) => features.occupancy);
  for (const [index, { id }] of venues.entries()) {
    await updateOccupancy(client, id, getCyclicItem(OCCUPANCY_SEQUENCE, index), subMinutes(now, 2 + (index % 15)));
  }
}
