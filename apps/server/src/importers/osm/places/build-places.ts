import { createNameKey, getPlaceKind } from '@semt/domain';

import type { PlaceLocation } from '../../../features/geography/area-locator';
import type { PlaceRecord } from '../../../features/places/place-records.queries';
import { separateSkipped, type Conversion } from '../../import-summary';
import type { Tags } from '../element';
import { getEnglishName, listAliases } from '../names';
import type { OsmElement } from '../overpass-file';
import { listAmenities } from './amenities';
import { convertCandidate, type Candidate } from './candidates';
import { listCuisines } from './cuisines';
import { getAddress, getDescriptions, getPhone, getWebsite } from './details';
import { groupDuplicates, type CandidateGroup } from './duplicates';
import { parseOpeningHours } from './hours';
import { calculateProminenceScore } from './prominence';
import { createFacts } from './rules';
import { listVibeTags } from './vibe-tags';

export interface SourcePlace {
  /** The best-documented element comes first. */
  osmIds: string[];
  /** Used where no district boundary contains the place. */
  addressDistrict: string | undefined;
  fields: Omit<PlaceRecord, 'id' | 'features' | 'editedFields' | 'isArchived' | keyof PlaceLocation>;
}

function scoreCandidate({ tags, name }: Candidate): number {
  return calculateProminenceScore(createFacts(tags, name));
}

/** Visitors add points on foreign keyboards; whoever draws the outline usually has the Turkish spelling. */
function selectName(group: CandidateGroup): string {
  const [main] = group;
  const outlines = group.filter(({ osmId }) => !osmId.startsWith('node'));
  return (outlines.find(({ name }) => createNameKey(name) === createNameKey(main.name)) ?? main).name;
}

function buildPlace(group: CandidateGroup): SourcePlace {
  const [main] = group.sort((first, second) => scoreCandidate(second) - scoreCandidate(first));
  const tagSets = group.map((candidate) => candidate.tags);
  const tags: Tags = Object.fromEntries(tagSets.toReversed().flatMap(Object.entries));
  const name = selectName(group);
  // A palace is mapped as a building and again as the museum inside; visitors look for the museum.
  const { category } = group.find((candidate) => candidate.category === 'museum' && candidate.tags.wikidata) ?? main;
  const { lat, lng, radiusMeters } = group.reduce((largest, candidate) =>
    candidate.radiusMeters > largest.radiusMeters ? candidate : largest,
  );
  const hours = tagSets.map((tagSet) => parseOpeningHours(tagSet.opening_hours)).find(({ length }) => length) ?? [];
  const facts = { ...createFacts(tags, name), category };

  return {
    osmIds: group.map(({ osmId }) => osmId),
    addressDistrict: tags['addr:district'],
    fields: {
      category,
      name,
      englishName: getEnglishName(tags, name),
      aliases: listAliases(tagSets, name),
      // The description of a venue is usually one mapper's opinion or an advertisement.
      ...getDescriptions(getPlaceKind(category) === 'sight' ? tags : {}),
      address: getAddress(tags),
      phone: getPhone(tags),
      website: getWebsite(tags),
      lat,
      lng,
      radiusMeters,
      cuisines: listCuisines(facts),
      amenities: listAmenities(facts),
      tags: listVibeTags(facts, hours),
      hours,
      prominenceScore: calculateProminenceScore(facts),
    },
  };
}

export function buildPlaces(elements: OsmElement[]): Conversion<SourcePlace> {
  const { records: candidates, skipped } = separateSkipped(elements.map(convertCandidate));
  const records = groupDuplicates(candidates).map(buildPlace);
  return { records, mergedCount: candidates.length - records.length, skipped };
}
