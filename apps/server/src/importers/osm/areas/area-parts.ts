import type { Position } from '@semt/domain';
import type { MultiPolygon } from 'geojson';
import osm2geojson from 'osm2geojson-lite/json';

import type { AreaRecord } from '../../../features/geography/area';
import { ImportError } from '../../import-file';
import { Skipped } from '../../import-summary';
import { getOsmId, getPosition, matchesTags, NO_NAME, NO_POSITION, type TagPattern } from '../element';
import { getName } from '../names';
import type { OsmElement } from '../overpass-file';
import { parseAreaName } from './area-names';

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

function assembleBoundary(element: OsmElement): MultiPolygon {
  const osmId = getOsmId(element);
  const members = element.members?.filter(({ type }) => type === 'way') ?? [];
  const feature = osm2geojson({ elements: [{ ...element, members }] }, { elementId: osmId, tainted: true });
  const geometry = feature?.properties?.['@tainted'] ? undefined : feature?.geometry;
  if (geometry?.type === 'Polygon') {
    return { type: 'MultiPolygon', coordinates: [geometry.coordinates] };
  }
  if (geometry?.type === 'MultiPolygon') {
    return geometry;
  }
  throw new ImportError(osmId, 'The boundary is incomplete; download areas with "out geom"');
}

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
  const position = getPosition(element);
  if (!position) {
    return NO_POSITION;
  }
  return { kind, ...parseAreaName(kind === 'square' ? name.replace(/ Meydanı$/, '') : name), ...position, boundary };
}
