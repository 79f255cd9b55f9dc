import { calculateOpenRanges, getMinutesUntilClosing, type OccupancyLevel } from '@semt/domain';
import type { Database } from '@semt/server/database/query';
import { replaceAreas } from '@semt/server/features/geography/areas.queries';
import { refreshTransit, replaceStops } from '@semt/server/features/geography/stops.queries';
import { savePlaces } from '@semt/server/features/places/place-records.queries';
import { listPlaceSummaries } from '@semt/server/features/places/places.queries';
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

/** Reports a level for each open sample venue that shows occupancy and has no current report. */
export async function refreshSampleOccupancy(database: Database, now: Date): Promise<void> {
  const venueIds = SAMPLE_VENUES.filter(({ features }) => features.occupancy).map(({ id }) => id);
  const venues = (await listPlaceSummaries(database, venueIds, now)).filter(
    ({ features, occupancy, hours }) =>
      features.occupancy && !occupancy && getMinutesUntilClosing(calculateOpenRanges(hours), now) > 0,
  );
  for (const { id } of venues) {
    const index = venueIds.indexOf(id);
    await updateOccupancy(database, id, getCyclicItem(OCCUPANCY_SEQUENCE, index), subMinutes(now, 2 + (index % 15)));
  }
}
