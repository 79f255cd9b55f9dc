import type { Position } from '@semt/domain';
import type { MultiPolygon } from 'geojson';

import type { AreaRecord } from '../../../features/geography/area';
import { Skipped } from '../../import-summary';
import { getPosition, matchesTags, NO_NAME, NO_POSITION, type TagPattern } from '../element';
import { getName } from '../names';
import type { OsmElement } from '../overpass-file';
import { parseAreaName } from './area-names';
import { assembleBoundary, findInteriorPosition } from './boundary';

/** One element's share of an area: a boundary or a named point. */
export interface AreaPart extends Position {
  kind: AreaRecord['kind'] | 'square' | 'locality';
  name: string;
  aliases: string[];
  boundary: MultiPolygon | null;
}

/** In descending order of rank. */
export const PART_KINDS: { kind: AreaPart['kind']; type: OsmElement['type']; tags: TagPattern }[] = [
  { kind: 'district', type: 'relation', tags: { admin_level: ['6'] } },
  { kind: 'neighbourhood', type: 'relation', tags: { admin_level: ['8'] } },
  { kind: 'quarter', type: 'node', tags: { place: ['quarter', 'suburb', 'neighbourhood', 'village'] } },
  { kind: 'locality', type: 'node', tags: { place: ['locality', 'town', 'island', 'islet'] } },
  { kind: 'square', type: 'node', tags: { place: ['square'] } },
];

export function convertAreaPart(element: OsmElement): AreaPart | Skipped {
  const kind = PART_KINDS.find(({ type, tags }) => type === element.type && matchesTags(element.tags, tags))?.kind;
  const name = getName(element.tags);
  if (!kind) {
    return new Skipped('another kind of area');
  }
  if (!name) {
    return NO_NAME;
  }
  const boundary = element.type === 'relation' ? assembleBoundary(element) : null;
  const position = boundary ? findInteriorPosition(boundary) : getPosition(element);
  if (!position) {
    return NO_POSITION;
  }
  return { kind, ...parseAreaName(kind === 'square' ? name.replace(/ Meydanı$/, '') : name), ...position, boundary };
}
