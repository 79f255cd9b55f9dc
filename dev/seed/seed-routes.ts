import { addDaysToDate, getIstanbulDate } from '@semt/domain';
import type { Dependencies } from '@semt/server/dependencies';
import { createRoute } from '@semt/server/features/routes/routes.service';

import { getSamplePlaceId } from './sample-place-id';

/** No stop is closed at its time on any weekday, so the route is valid whatever the date. */
const KADIKOY_STOPS = [
  { placeId: getSamplePlaceId('carsi-kazani'), start: '12:00', minutes: 75 },
  { placeId: getSamplePlaceId('limonluk-kahve-evi'), start: '13:30', minutes: 60 },
  { placeId: getSamplePlaceId('moda-sahil-parki'), start: '14:40', minutes: 60 },
  { placeId: getSamplePlaceId('moda-iskelesi'), start: '15:50', minutes: 45 },
  { placeId: getSamplePlaceId('uc-top-dondurma'), start: '16:45', minutes: 30 },
];

export async function seedRoutes(dependencies: Dependencies, explorerId: string): Promise<void> {
  const tomorrow = addDaysToDate(getIstanbulDate(dependencies.clock.now()), 1);
  await createRoute(dependencies, explorerId, { date: tomorrow, stops: KADIKOY_STOPS });
}
