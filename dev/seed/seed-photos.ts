import path from 'node:path';

import type { Dependencies } from '@semt/server/dependencies';
import { importPlacePhoto } from '@semt/server/features/photos/photo-import.service';
import sharp from 'sharp';

import { getSamplePlaceId } from './sample-place-id';

/** A venue's first illustration becomes its cover. */
const PLACE_SLUGS_BY_ILLUSTRATION = {
  'coffee-table.svg': ['limonluk-kahve-evi'],
  'reading-room.svg': ['limonluk-kahve-evi', 'sarmal-sahaf-kafe'],
  'waterside-terrace.svg': ['mavna-meyhanesi'],
  'grilled-fish.svg': ['mavna-meyhanesi', 'akinti-feneri-balik'],
};

const CREDIT = { author: 'Semt', licence: null, sourceUrl: null };

export async function seedPhotos(dependencies: Dependencies): Promise<void> {
  for (const [fileName, placeSlugs] of Object.entries(PLACE_SLUGS_BY_ILLUSTRATION)) {
    const image = await sharp(path.join(import.meta.dirname, 'illustrations', fileName))
      .png({ compressionLevel: 0 })
      .toBuffer();
    for (const placeId of placeSlugs.map(getSamplePlaceId)) {
      await importPlacePhoto(dependencies, { placeId, importKey: fileName, image, credit: CREDIT });
    }
  }
}
