import { createNameKey, parseDislikedTag, type Dislike } from '@semt/domain';

import type { SqlParameters } from '../../database/sql-parameters';
import type { TasteProfile } from './taste-profile.queries';

const MAX_AFFINITY = 2;

/**
 * Returns shared taste tags + category affinity. It reads only `places.tags` and `places.category`. A dislike
 * outweighs any score, so callers exclude those places with `buildNotDislikedSql`.
 */
export function buildRankScoreSql(parameters: SqlParameters, profile: TasteProfile): string {
  const sharedTagTerms = [...new Set(profile.tasteTags)].map(
    (tag) => `(${parameters.add(tag, 'text')} = any(places.tags))::integer`,
  );
  const categories = parameters.add(Object.keys(profile.categoryAffinities), 'text[]');
  const affinities = parameters.add(Object.values(profile.categoryAffinities), 'float8[]');
  const affinity = `coalesce((${affinities})[array_position(${categories}, places.category)], 0)`;
  return `(${[...sharedTagTerms, `greatest(-${MAX_AFFINITY}, least(${MAX_AFFINITY}, ${affinity}))`].join(' + ')})`;
}

/** Returns a condition on `places` that excludes the disliked places and those that match a disliked tag. */
export function buildNotDislikedSql(parameters: SqlParameters, profile: TasteProfile): string {
  const dislikes = profile.dislikedTags.flatMap((dislikedTag) => parseDislikedTag(dislikedTag) ?? []);
  const listValues = (dislikeKind: Dislike['kind']): string[] =>
    dislikes.filter(({ kind }) => kind === dislikeKind).map(({ value }) => value);

  const isNotDislikedPlace = `places.id <> all(${parameters.add(profile.dislikedPlaceIds, 'uuid[]')})`;
  if (dislikes.length === 0) {
    return isNotDislikedPlace;
  }
  return `(${isNotDislikedPlace}
    and places.category <> all(${parameters.add(listValues('category'), 'text[]')})
    and not places.tags && ${parameters.add(listValues('tag'), 'text[]')}
    and not places.cuisines && ${parameters.add(listValues('cuisine'), 'text[]')}
    and not places.area_keys && ${parameters.add(listValues('area').map(createNameKey), 'text[]')})`;
}
