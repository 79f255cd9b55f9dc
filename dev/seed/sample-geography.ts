import { TRANSIT_MODES, type Position } from '@semt/domain';
import type { AreaRecord } from '@semt/server/features/geography/area';
import type { PlaceLocation } from '@semt/server/features/geography/area-locator';
import { getLandmass } from '@semt/server/features/geography/landmass';
import { z } from 'zod';

import { getRowByName, readTable } from './table-reader';

export const namedPositionSchema = z.object({ name: z.string(), lat: z.coerce.number(), lng: z.coerce.number() });

export const SAMPLE_STOPS = readTable('stops.csv', namedPositionSchema.extend({ mode: z.enum(TRANSIT_MODES) }));

export const SAMPLE_AREAS = readTable('areas.csv', namedPositionSchema.extend({ district: z.string() })).map(
  (row): AreaRecord => ({ ...row, kind: row.name === row.district ? 'district' : 'neighbourhood' }),
);

export function locateInArea(areaName: string, position: Position): PlaceLocation {
  const { district } = getRowByName(SAMPLE_AREAS, areaName);
  return { district, neighbourhood: areaName, areaNames: [district, areaName], landmass: getLandmass(position) };
}
