import {
  calculateDistanceMeters,
  formatTimeOfDay,
  getIstanbulDate,
  getIstanbulTime,
  listRouteViolations,
  parseTimeOfDay,
  roundUpStartMinute,
  type Criteria,
  type PlaceSummary,
  type PlannedRoute,
  type PlanRouteBody,
} from '@semt/domain';

import type { Database } from '../../database/query';
import type { Dependencies } from '../../dependencies';
import { locateUser } from '../assistant/locations';
import { EMPTY_CRITERIA } from '../assistant/parser/criteria';
import type { Search } from '../assistant/recommendations.queries';
import { createRequestProfile } from '../assistant/request-profile';
import { getTasteProfile } from '../personalisation/taste-profile.queries';
import { createPlaceSummary } from '../places/place-columns';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';
import { attachPlaces } from '../routes/routes.service';
import { listStopCandidates } from './planner.queries';
import { createPlanningError } from './planning-errors';
import { getPlanningRegion } from './planning-region';
import { searchRoutes } from './route-search';
import { listVisitingRanges, type PlannedStop, type PlanningDay, type StopOption } from './stop-options';

const DEFAULT_START_MINUTE = 10 * 60;
const BESIDE_AREA_METERS = 1000;

function getStartMinute({ date, start }: PlanRouteBody, now: Date): number {
  if (start) {
    return parseTimeOfDay(start);
  }
  const earliestMinute = date === getIstanbulDate(now) ? roundUpStartMinute(parseTimeOfDay(getIstanbulTime(now))) : 0;
  return Math.max(DEFAULT_START_MINUTE, earliestMinute);
}

/** An area chosen in the form replaces the location that the chat named. */
function getCriteria({ area, criteria }: PlanRouteBody): Criteria {
  const chatCriteria = criteria ?? EMPTY_CRITERIA;
  return area && area !== chatCriteria.area ? { ...chatCriteria, area, landmark: undefined } : chatCriteria;
}

async function listStopOptions(
  database: Database,
  search: Search,
  placeIds: string[],
  day: PlanningDay,
): Promise<StopOption[]> {
  const requiredStops = await attachPlaces(
    database,
    placeIds.map((placeId) => ({ placeId })),
    search.now,
  );
  const requiredPlaces = requiredStops.map(({ place }) => place);
  const region = await getPlanningRegion(database, search, requiredPlaces);
  const candidates = await listStopCandidates(database, region, search.criteria, search.profile);

  function createOption(place: PlaceSummary, appealScore: number, isInArea: boolean): StopOption {
    const isRequired = placeIds.includes(place.id);
    const isAtArea = !region.area || isInArea || calculateDistanceMeters(region.area.hub, place) <= BESIDE_AREA_METERS;
    return { place, appealScore, isRequired, isAtArea, openRanges: listVisitingRanges(place, day, isRequired) };
  }
  return [
    ...requiredPlaces.map((place) => createOption(place, 0, false)),
    ...candidates
      .filter(({ summary }) => !placeIds.includes(summary.id))
      .map(({ summary, appealScore, isInArea }) =>
        createOption(createPlaceSummary(summary, search.now), appealScore, isInArea),
      ),
  ];
}

function formatRoute(date: string, stops: PlannedStop[]): PlannedRoute {
  return {
    date,
    stops: stops.map(({ option: { place }, start, end }) => ({
      placeId: place.id,
      place,
      start: formatTimeOfDay(start),
      minutes: end - start,
    })),
  };
}

export async function planRoute(
  { pool, clock }: Dependencies,
  userId: string,
  body: PlanRouteBody,
): Promise<PlannedRoute> {
  const now = clock.now();
  await consumeRateLimit(pool, 'assistantRequests', userId, now);
  const criteria = getCriteria(body);
  const profile = createRequestProfile(await getTasteProfile(pool, userId), criteria);
  const day = { date: body.date, startMinute: getStartMinute(body, now) };
  const options = await listStopOptions(
    pool,
    { criteria, profile, userLocation: locateUser(body), now },
    body.placeIds ?? [],
    day,
  );

  const route = searchRoutes({ ...day, options, criteria })
    .map((stops) => formatRoute(day.date, stops))
    .find((candidateRoute) => listRouteViolations(candidateRoute).length === 0);
  if (!route) {
    throw createPlanningError({ ...day, options, criteria });
  }
  return route;
}
