import type { RouteViolation } from '@semt/domain';

import { ApiError } from '../../http/api-error';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function describeCause(violation: RouteViolation): string {
  switch (violation.cause) {
    case 'too_few_stops':
      return `must have at least ${violation.limit} items, received ${violation.stopCount}`;
    case 'too_many_stops':
      return `must have at most ${violation.limit} items, received ${violation.stopCount}`;
    case 'closed_on_day':
      return `is closed on ${WEEKDAY_NAMES[violation.day]}`;
    case 'closed_at_start':
      return `is closed on ${WEEKDAY_NAMES[violation.day]} at start=${violation.time}`;
    case 'closes_during_stop':
      return `is closed from ${violation.time} on ${WEEKDAY_NAMES[violation.day]}, before the stop ends`;
    case 'too_far':
      return `is ${violation.distanceMeters} m from the previous stop, over the distance limit of ${violation.limit} m`;
    case 'too_long':
      return `ends past the limit of ${violation.limit} minutes; the route takes ${violation.totalMinutes}`;
  }
}

export function createViolationError(violation: RouteViolation): ApiError {
  const subject =
    'placeId' in violation
      ? `stops[${violation.stopIndex}] (${violation.placeName}, placeId=${violation.placeId})`
      : 'stops';
  return new ApiError('route_invalid', `${subject} ${describeCause(violation)}`, violation);
}
