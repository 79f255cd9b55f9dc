import { resolvePosition } from '@semt/domain';

import type { StopRecord } from '../../features/geography/stops.queries';
import { Skipped } from '../import-summary';
import { cleanText, convertToTitleCase } from '../source-text';

export const BUS_STOP_COLUMNS = {
  stop_code: {},
  stop_name: {},
  stop_lat: {},
  stop_lon: {},
  location_type: { isOptional: true },
};

/** GTFS types 2 to 4 are entrances, path nodes and boarding areas. */
const MAX_STOP_LOCATION_TYPE = 1;
/** Observed in İETT's data; the feed has no field for it. */
const METROBUS_CODE_PREFIX = '900';

/**
 * İETT's file has passed through a spreadsheet that regrouped the digits: 410.191.700.005.564 is 41.0191700005564.
 * Both coordinates have two integer digits in Istanbul, so the separators carry no information.
 */
function parseCoordinate(text: string): number | undefined {
  if (!/^\d[\d.,]*$/.test(text)) {
    return undefined;
  }
  const digits = text.replace(/\D/g, '');
  return Number(`${digits.slice(0, 2)}.${digits.slice(2)}`);
}

function formatStopName(name: string): string {
  return convertToTitleCase(cleanText(name).replace(/\.(?=\p{L}{2})/gu, '. '));
}

export function convertBusStop(row: Record<keyof typeof BUS_STOP_COLUMNS, string>): StopRecord | Skipped {
  const position = resolvePosition({ lat: parseCoordinate(row.stop_lat), lng: parseCoordinate(row.stop_lon) });
  const name = formatStopName(row.stop_name);
  if (!position) {
    return new Skipped('stop_lat and stop_lon are not a position in Istanbul');
  }
  if (!name) {
    return new Skipped('stop_name is empty');
  }
  return { mode: row.stop_code.startsWith(METROBUS_CODE_PREFIX) ? 'metrobus' : 'bus', name, ...position };
}

export function isStationPart({ location_type: locationType }: { location_type: string }): boolean {
  return Number(locationType) > MAX_STOP_LOCATION_TYPE;
}
