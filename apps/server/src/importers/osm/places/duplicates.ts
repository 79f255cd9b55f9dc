import { calculateDistanceMeters, createNameKey, getPlaceKind } from '@semt/domain';

import { METERS_PER_LATITUDE_DEGREE } from '../../../features/geography/bounding-box';
import { groupBy } from '../../collections';
import { listAliases } from '../names';
import type { Candidate } from './candidates';

export type CandidateGroup = [Candidate, ...Candidate[]];

const BRANCH_DISTANCE_METERS = 30;
export const VENUE_DISTANCE_METERS = 100;
const SIGHT_DISTANCE_METERS = 200;
/** Sections of the city walls are kilometres apart. */
const SECTION_DISTANCE_METERS = 5000;

function isSight({ category }: Candidate): boolean {
  return getPlaceKind(category) === 'sight';
}

/** Only candidates that share a key are compared. A café named after the park around it shares none with the park. */
function listMatchKeys(candidate: Candidate): string[] {
  const { name, tags, category } = candidate;
  const names = isSight(candidate) ? [name, ...listAliases([tags], name)] : [name];
  const nameKeys = names.map((text) =>
    createNameKey(text)
      .replace(/^tarihi/, '')
      .replace(/cami(i|si)$/, 'cami')
      .replace(/parki$/, 'park'),
  );
  const keys = tags.wikidata ? [...nameKeys, tags.wikidata] : nameKeys;
  return [...new Set(keys)].map((key) => `${getPlaceKind(category)} ${key}`);
}

function getMaxDistanceMeters(first: Candidate, second: Candidate): number {
  if (isSight(first)) {
    const isSection = first.tags.wikidata && second.tags.wikidata && first.name === second.name;
    return isSection
      ? SECTION_DISTANCE_METERS
      : SIGHT_DISTANCE_METERS + Math.max(first.radiusMeters, second.radiusMeters);
  }
  // A chain can have two branches in one shopping centre.
  return first.tags.brand && second.tags.brand ? BRANCH_DISTANCE_METERS : VENUE_DISTANCE_METERS;
}

function isSamePlace(first: Candidate, second: Candidate): boolean {
  const areDistinctItems = first.tags.wikidata && second.tags.wikidata && first.tags.wikidata !== second.tags.wikidata;
  return !areDistinctItems && calculateDistanceMeters(first, second) <= getMaxDistanceMeters(first, second);
}

/** Sweeps from south to north, so that the branches of a chain are not all compared with each other. */
function* findDuplicatePairs(candidates: Candidate[]): Generator<[Candidate, Candidate]> {
  let nearbyCandidates: Candidate[] = [];
  for (const candidate of candidates.toSorted((first, second) => first.lat - second.lat)) {
    const rangeMeters = isSight(candidate) ? SECTION_DISTANCE_METERS : VENUE_DISTANCE_METERS;
    nearbyCandidates = nearbyCandidates.filter(
      ({ lat }) => (candidate.lat - lat) * METERS_PER_LATITUDE_DEGREE <= rangeMeters,
    );
    for (const other of nearbyCandidates.filter((nearby) => isSamePlace(nearby, candidate))) {
      yield [other, candidate];
    }
    nearbyCandidates.push(candidate);
  }
}

/** Returns one group for each real place. */
export function groupDuplicates(candidates: Candidate[]): CandidateGroup[] {
  const parents = new Map<Candidate, Candidate>();
  function findRoot(candidate: Candidate): Candidate {
    const parent = parents.get(candidate);
    return parent ? findRoot(parent) : candidate;
  }

  const entries = candidates.flatMap((candidate) => listMatchKeys(candidate).map((key) => ({ key, candidate })));
  for (const namesakes of groupBy(entries, ({ key }) => key).values()) {
    for (const [first, second] of findDuplicatePairs(namesakes.map(({ candidate }) => candidate))) {
      if (findRoot(first) !== findRoot(second)) {
        parents.set(findRoot(second), findRoot(first));
      }
    }
  }
  return [...groupBy(candidates, findRoot).values()];
}
