import type { Position } from '@semt/domain';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import osm2geojson from 'osm2geojson-lite/json';

import { ImportError } from '../../import-file';
import { getOsmId } from '../element';
import type { OsmElement } from '../overpass-file';

/** Fractions of a bounding box's side, from its middle outwards. */
const SAMPLE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];

export function assembleBoundary(element: OsmElement): MultiPolygon {
  const osmId = getOsmId(element);
  const members = element.members?.filter(({ type }) => type === 'way') ?? [];
  const result = osm2geojson({ elements: [{ ...element, members }] }, { elementId: osmId, tainted: true });
  const geometry = result?.type === 'Feature' && !result.properties['@tainted'] ? result.geometry : undefined;
  if (geometry?.type === 'Polygon') {
    return { type: 'MultiPolygon', coordinates: [geometry.coordinates] };
  }
  if (geometry?.type === 'MultiPolygon') {
    return geometry;
  }
  throw new ImportError(osmId, 'The boundary is incomplete; download areas with "out geom"');
}

/** The middle of a curved or scattered area's bounding box can lie in the sea or in another district. */
export function findInteriorPosition(boundary: MultiPolygon): Position | undefined {
  const [west, south, east, north] = bbox(boundary);
  const samples = SAMPLE_FRACTIONS.flatMap((latFraction) =>
    SAMPLE_FRACTIONS.map((lngFraction) => ({
      lat: south + (north - south) * latFraction,
      lng: west + (east - west) * lngFraction,
    })),
  );
  return samples.find(({ lat, lng }) => booleanPointInPolygon([lng, lat], boundary));
}
