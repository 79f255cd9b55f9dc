import {
  formatTimeOfDay,
  parseTimeOfDay,
  type ErrorDetails,
  type PlannedRoute,
  type RouteStop,
  type RouteViolation,
} from '@semt/domain';
import { useTranslation } from 'react-i18next';

import { usePlaceText } from '@/components/places/use-place-text';
import { translateError } from '@/i18n/translate-error';
import { useFormatters } from '@/i18n/use-formatters';
import { RequestError } from '@/lib/api/request-error';
import { getServerUrl } from '@/lib/api/server-url';
import { getPlacePath } from '@/lib/navigation';
import { getRouteStart } from '@/lib/route-editing';

interface RouteText {
  /** "10:00–15:30", from the first stop's start to the last stop's end. */
  formatTimeRange(stops: RouteStop[]): string;
  /** "Closed on Monday". */
  formatCause(violation: RouteViolation): string;
  /** "Pera Müzesi: Closed on Monday". */
  formatViolation(violation: RouteViolation, stops: RouteStop[]): string;
  /** Names the stop that the server refused, where there is one. */
  formatError(error: Error, stops: RouteStop[]): string;
  formatShareMessage(route: PlannedRoute): string;
}

function formatTimeRange(stops: RouteStop[]): string {
  const lastStop = stops.at(-1);
  const start = getRouteStart(stops);
  return lastStop ? `${start}–${formatTimeOfDay(parseTimeOfDay(lastStop.start) + lastStop.minutes)}` : start;
}

export function useRouteText(): RouteText {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatDuration, formatWeekday } = useFormatters();
  const { formatName } = usePlaceText();

  function formatCause(violation: RouteViolation): string {
    switch (violation.cause) {
      case 'too_few_stops':
      case 'too_many_stops':
        return t(`routes.violations.${violation.cause}`, { limit: violation.limit });
      case 'closed_on_day':
        return t('routes.violations.closed_on_day', { weekday: formatWeekday(violation.day) });
      case 'closed_at_start':
        return t('routes.violations.closed_at_start', { weekday: formatWeekday(violation.day), time: violation.time });
      case 'closes_during_stop':
        return t('routes.violations.closes_during_stop', { time: violation.time });
      case 'too_far':
        return t('routes.violations.too_far', {
          // Rounded up, so that 3,020 m does not read the same as the limit.
          distance: formatDistance(Math.ceil(violation.distanceMeters / 100) * 100),
          limit: formatDistance(violation.limit),
        });
      case 'too_long':
        return t('routes.violations.too_long', { limit: formatDuration(violation.limit) });
      default:
        return t('errors.route_invalid');
    }
  }

  /** `placeName` is always the local name, while the screen may show the English one. */
  function formatStopName({ placeId, placeName }: ErrorDetails, stops: RouteStop[]): string {
    const stop = stops.find((candidate) => candidate.placeId === placeId);
    return stop ? formatName(stop.place) : String(placeName);
  }

  function formatViolation(violation: RouteViolation, stops: RouteStop[]): string {
    return 'placeName' in violation
      ? `${formatStopName(violation, stops)}: ${formatCause(violation)}`
      : formatCause(violation);
  }

  function formatError(error: Error, stops: RouteStop[]): string {
    if (error instanceof RequestError && error.code === 'route_invalid') {
      return formatViolation(error.details as RouteViolation, stops);
    }
    if (error instanceof RequestError && error.code === 'route_crosses_water' && error.details.placeName) {
      return t('routes.plan.crossesWater', { name: formatStopName(error.details, stops) });
    }
    return translateError(error);
  }

  function formatShareMessage({ date, stops }: PlannedRoute): string {
    const stopTexts = stops.map(
      (stop) => `${formatTimeRange([stop])} ${formatName(stop.place)}\n${getServerUrl(getPlacePath(stop.placeId))}`,
    );
    return [formatDate(date, 'weekday'), ...stopTexts].join('\n\n');
  }

  return { formatTimeRange, formatCause, formatViolation, formatError, formatShareMessage };
}
