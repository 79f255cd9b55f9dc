import type { TransitMode } from '@semt/domain';

import type { StopRecord } from '../../features/geography/stops.queries';
import { Skipped } from '../import-summary';
import { getPosition, matchesTags, NO_NAME, NO_POSITION, type TagPattern } from './element';
import { findMarmarayStation } from './marmaray';
import { getName } from './names';
import type { OsmElement } from './overpass-file';

const IN_SERVICE: TagPattern = { railway: ['station', 'halt', 'stop', 'tram_stop'], amenity: ['ferry_terminal'] };
const OUT_OF_SERVICE: TagPattern = { construction: '*', proposed: '*', disused: '*', abandoned: '*' };

/** The first match decides. */
const MODE_RULES: { mode: TransitMode; tags: TagPattern }[] = [
  { mode: 'ferry', tags: { amenity: ['ferry_terminal'] } },
  { mode: 'marmaray', tags: { network: ['marmaray'] } },
  { mode: 'funicular', tags: { station: ['funicular'], funicular: ['yes'] } },
  { mode: 'tram', tags: { railway: ['tram_stop'], station: ['tram'] } },
  { mode: 'metro', tags: { station: ['subway'], subway: ['yes'] } },
];

/** Ferry operators and words for a pier; the app shows the mode beside the name. */
const PIER_WORDS =
  /(?<!\S)\(?(İDO|Şehir Hatları|Turyol|Dentur|Deniz Otobüsü|Vapur|Motor|[İi]skelesi|Terminal[iı])\)?(?!\S)/giu;

function formatPierName(name: string): string {
  return name.replace(PIER_WORDS, '').replace(/^[\s-]+|[\s-]+$/g, '');
}

export function convertStop(element: OsmElement): StopRecord | Skipped {
  const { tags } = element;
  const mode = MODE_RULES.find((rule) => matchesTags(tags, rule.tags))?.mode;
  const sourceName = getName(tags) ?? '';
  const name = mode === 'ferry' ? formatPierName(sourceName) : sourceName;
  const position = getPosition(element);
  if (!matchesTags(tags, IN_SERVICE) || matchesTags(tags, OUT_OF_SERVICE)) {
    return new Skipped('not a stop in service');
  }
  if (!name) {
    return NO_NAME;
  }
  if (!position) {
    return NO_POSITION;
  }
  if (mode) {
    return { mode, name, ...position };
  }
  const stationName = findMarmarayStation(name);
  return stationName ? { mode: 'marmaray', name: stationName, ...position } : new Skipped('on another railway');
}
