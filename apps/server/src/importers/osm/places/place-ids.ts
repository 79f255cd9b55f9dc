import { createHash, randomUUID } from 'node:crypto';

import { calculateDistanceMeters, createNameKey } from '@semt/domain';

import type { PlaceRecord } from '../../../features/places/place-records.queries';
import { groupBy } from '../../collections';
import type { SourcePlace } from './build-places';
import { VENUE_DISTANCE_METERS } from './duplicates';

interface Match {
  source: SourcePlace;
  stored: PlaceRecord;
  /** `source` has the element that `stored` was created from. */
  isOrigin: boolean;
  distanceMeters: number;
}

/** A version 8 UUID, so that an element gets the same id in every database. */
function derivePlaceId(osmId: string): string {
  const hash = createHash('sha256').update(osmId).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function createMatch(source: SourcePlace, stored: PlaceRecord): Match {
  const isOrigin = source.osmIds.map(derivePlaceId).includes(stored.id);
  return { source, stored, isOrigin, distanceMeters: calculateDistanceMeters(source.fields, stored) };
}

function isManaged({ editedFields, features }: PlaceRecord): boolean {
  return editedFields.length > 0 || Object.values(features).includes(true);
}

/** When places merge, a listed one that staff manage survives. When one splits, its original part keeps the id. */
function compareMatches(first: Match, second: Match): number {
  return (
    Number(first.stored.isArchived) - Number(second.stored.isArchived) ||
    Number(isManaged(second.stored)) - Number(isManaged(first.stored)) ||
    Number(second.isOrigin) - Number(first.isOrigin) ||
    first.distanceMeters - second.distanceMeters
  );
}

/** Mappers often delete a point and draw the building instead, which has a new element id. */
function listNameMatches(sources: SourcePlace[], storedPlaces: PlaceRecord[]): Match[] {
  const storedByName = groupBy(storedPlaces, ({ name }) => createNameKey(name));
  return sources.flatMap((source) =>
    (storedByName.get(createNameKey(source.fields.name)) ?? [])
      .filter((stored) => calculateDistanceMeters(stored, source.fields) <= VENUE_DISTANCE_METERS)
      .map((stored) => createMatch(source, stored)),
  );
}

/** Returns `sources` by place id: that of the stored place that each one continues, or else a new id. */
export function assignPlaceIds(
  sources: SourcePlace[],
  storedByOsmId: Map<string, PlaceRecord>,
): Map<string, SourcePlace> {
  const sourcesById = new Map<string, SourcePlace>();
  const unassignedSources = new Set(sources);
  function assignId(source: SourcePlace, id: string): void {
    if (!sourcesById.has(id) && unassignedSources.delete(source)) {
      sourcesById.set(id, source);
    }
  }
  function assignMatches(matches: Match[]): void {
    matches.sort(compareMatches).forEach(({ source, stored }) => assignId(source, stored.id));
  }

  assignMatches(
    sources.flatMap((source) =>
      source.osmIds.flatMap((osmId) => storedByOsmId.get(osmId) ?? []).map((stored) => createMatch(source, stored)),
    ),
  );
  const unmatchedPlaces = [...storedByOsmId.values()].filter(({ id }) => !sourcesById.has(id));
  assignMatches(listNameMatches([...unassignedSources], unmatchedPlaces));
  for (const source of unassignedSources) {
    assignId(source, source.osmIds.map(derivePlaceId).find((id) => !sourcesById.has(id)) ?? randomUUID());
  }
  return sourcesById;
}
