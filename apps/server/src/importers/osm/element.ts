import { resolvePosition, type Position } from '@semt/domain';

import { Skipped } from '../import-summary';
import type { OsmElement } from './overpass-file';

export type Tags = OsmElement['tags'];

/** Accepted values by key; `*` accepts every value but `no`. */
export type TagPattern = Record<string, string[] | '*'>;

export const NO_NAME = new Skipped('no name');
export const NO_POSITION = new Skipped('no position in Istanbul');

export function getOsmId({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

/** Returns null for an element without coordinates or far from Istanbul. */
export function getPosition(element: OsmElement): Position | null {
  const { center, bounds } = element;
  if (bounds && !center) {
    return resolvePosition({ lat: (bounds.minlat + bounds.maxlat) / 2, lng: (bounds.minlon + bounds.maxlon) / 2 });
  }
  const { lat, lon } = center ?? element;
  return resolvePosition({ lat, lng: lon });
}

export function splitValues(value: string | undefined, separator: RegExp | string = ';'): string[] {
  return value?.split(separator).flatMap((part) => part.trim() || []) ?? [];
}

/** A tag may list several values, with semicolons or commas. */
function hasValue(tagValue: string | undefined, acceptedValues: string[] | '*'): boolean {
  return splitValues(tagValue?.toLowerCase(), /[;,]/).some((value) =>
    acceptedValues === '*' ? value !== 'no' : acceptedValues.includes(value),
  );
}

/** True when any key of `pattern` has an accepted value. */
export function matchesTags(tags: Tags, pattern: TagPattern): boolean {
  return Object.entries(pattern).some(([key, acceptedValues]) => key in tags && hasValue(tags[key], acceptedValues));
}
