import {
  formatTimeOfDay,
  listRouteViolations,
  scheduleRouteStops,
  STAY_MINUTES,
  type RouteViolation,
} from '@semt/domain';

import { ApiError } from '../../http/api-error';
import { createViolationError } from '../routes/route-errors';
import { MIN_PLANNED_STOP_COUNT, searchRoutes, type RouteRequest } from './route-search';
import { scheduleVisit, type PlanningDay, type StopOption } from './stop-options';

/** Returns a broken rule of the user's own stops that no other order or time would repair. */
function findRequiredStopViolation(
  requiredOptions: StopOption[],
  { date, startMinute }: PlanningDay,
): RouteViolation | undefined {
  const stops = scheduleRouteStops(
    requiredOptions.map(({ place }) => ({ place, minutes: STAY_MINUTES[place.category] })),
    formatTimeOfDay(startMinute),
  );
  const closedOption = requiredOptions.find((option) => !scheduleVisit(option, startMinute));
  return listRouteViolations({ date, stops }).find((violation) =>
    closedOption
      ? 'placeId' in violation && violation.placeId === closedOption.place.id
      : violation.cause === 'too_far' || violation.cause === 'too_long',
  );
}

/** Names the reason why `request` gives no route. */
export function createPlanningError(request: RouteRequest): ApiError {
  const { options, date, startMinute } = request;
  const requiredOptions = options.filter(({ isRequired }) => isRequired);
  const violation = findRequiredStopViolation(requiredOptions, request);
  if (violation) {
    return createViolationError(violation);
  }

  const start = formatTimeOfDay(startMinute);
  const otherOptions = options.filter(({ isRequired }) => !isRequired);
  if (requiredOptions.length > 0 && searchRoutes({ ...request, options: otherOptions }).length > 0) {
    const placeIds = requiredOptions.map(({ place }) => place.id).join();
    return new ApiError(
      'route_stops_do_not_fit',
      `placeIds=${placeIds} fit no walkable route in the area from start=${start}`,
    );
  }
  const isMixed = new Set(options.map(({ place }) => place.kind)).size > 1;
  if (options.length < MIN_PLANNED_STOP_COUNT || !isMixed || !options.some(({ isAtArea }) => isAtArea)) {
    return new ApiError(
      'route_too_few_places',
      `A route needs ${MIN_PLANNED_STOP_COUNT} places with known hours within walking distance, both venues and sights`,
    );
  }
  return new ApiError(
    'route_places_closed',
    `Too few places within walking distance are known to be open on date=${date} from start=${start}`,
    { date, start },
  );
}
