import { calculateDistanceMeters, getPlaceKind, type Category, type Position } from '@semt/domain';

import { Skipped } from '../../import-summary';
import { getOsmId, getPosition, NO_NAME, NO_POSITION, type Tags } from '../element';
import { getName, hasLatinLetter } from '../names';
import type { OsmElement } from '../overpass-file';
import { findCategory } from './category';
import { findExclusionCause } from './exclusions';
import { createFacts } from './rules';

/** An element that is a destination. Several candidates may describe one place. */
export interface Candidate extends Position {
  osmId: string;
  name: string;
  category: Category;
  radiusMeters: number;
  tags: Tags;
}

const MAX_RADIUS_METERS = 1000;

/** Half the longer side of the bounds. */
function calculateRadiusMeters({ bounds }: OsmElement): number {
  if (!bounds) {
    return 0;
  }
  const corner = { lat: bounds.minlat, lng: bounds.minlon };
  const heightMeters = calculateDistanceMeters(corner, { ...corner, lat: bounds.maxlat });
  const widthMeters = calculateDistanceMeters(corner, { ...corner, lng: bounds.maxlon });
  return Math.min(MAX_RADIUS_METERS, Math.round(Math.max(heightMeters, widthMeters) / 2));
}

export function convertCandidate(element: OsmElement): Candidate | Skipped {
  const { tags } = element;
  const name = getName(tags);
  const position = getPosition(element);
  if (!name) {
    return NO_NAME;
  }
  if (!position) {
    return NO_POSITION;
  }

  const facts = createFacts(tags, name);
  const category = findCategory(facts);
  const exclusionCause = findExclusionCause({ ...facts, category });
  if (exclusionCause || !category) {
    return new Skipped(exclusionCause ?? 'fits no category');
  }

  const isSight = getPlaceKind(category) === 'sight';
  // These are visitors' own bookmarks of sights that are already mapped.
  if (isSight && !hasLatinLetter(name)) {
    return new Skipped('sight without a Turkish or English name');
  }
  const radiusMeters = isSight ? calculateRadiusMeters(element) : 0;
  return { osmId: getOsmId(element), name, category, ...position, radiusMeters, tags };
}
