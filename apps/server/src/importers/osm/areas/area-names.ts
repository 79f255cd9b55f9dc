import { createNameKey, type Position } from '@semt/domain';

import { addDistrictSuffix, type AreaRecord } from '../../../features/geography/area';
import { createAreaLocator } from '../../../features/geography/area-locator';
import { groupBy } from '../../collections';

/** Returns the name that people use, then the other spellings: "Kumköy (Kilyos) Mahallesi" is Kilyos. */
export function parseAreaName(sourceName: string): { name: string; aliases: string[] } {
  const fullName = sourceName.replace(/ Mahall?esi\b.*$/, '');
  const [, officialName, commonName] = /^(.+) \((.+)\)$/.exec(fullName) ?? [];
  if (officialName && commonName) {
    return { name: commonName, aliases: [officialName, fullName] };
  }
  return { name: fullName.replace(/ Merkez$/, ''), aliases: [fullName] };
}

/** Makes names unique. A district keeps its name, as does the homonym with most places; the others get a suffix. */
export function renameHomonyms(areas: AreaRecord[], placePositions: Position[]): AreaRecord[] {
  const homonymGroups = [...groupBy(areas, ({ name }) => createNameKey(name)).values()];
  const locate = createAreaLocator(areas.filter(({ kind }) => kind !== 'district'));
  const occurrences = groupBy(
    placePositions.flatMap((position) => locate(position).localAreas),
    (area) => area,
  );
  const getRank = (area: AreaRecord): number =>
    area.kind === 'district' ? Infinity : (occurrences.get(area)?.length ?? 0);

  return homonymGroups.flatMap((homonyms) =>
    homonyms
      .sort((first, second) => getRank(second) - getRank(first))
      .map((area, index) => {
        const aliases = [...(area.aliases ?? []), `${area.district} ${area.name}`];
        return index === 0 ? area : { ...area, name: addDistrictSuffix(area), aliases };
      }),
  );
}
