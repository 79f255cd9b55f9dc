import { createHash } from 'node:crypto';

import { normalizeSearchText } from '@semt/domain';

/** Returns the version 8 UUID of a sample place. A slug and its name are equivalent: `kiz-kulesi`, `Kız Kulesi`. */
export function getSamplePlaceId(slug: string): string {
  const digest = createHash('sha256').update(normalizeSearchText(slug)).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
