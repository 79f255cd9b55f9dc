import path from 'node:path';

import type { PhotoCredit } from '@semt/domain';
import { z } from 'zod';

import { ImportError, readCsvFile } from '../import-file';
import { cleanText } from '../source-text';

export interface PhotoEntry {
  fileName: string;
  imagePath: string;
  osmId: string;
  credit: PhotoCredit;
}

const COLUMNS = { file: {}, osm_id: {}, author: {}, licence: { aliases: ['license'] }, source_url: {} };

function isInsideDirectory(fileName: string): boolean {
  return !path.isAbsolute(fileName) && !fileName.split(/[/\\]/).includes('..');
}

const rowSchema = z.object({
  file: z.string().min(1, 'must not be empty').refine(isInsideDirectory, "must be inside the list's directory"),
  osm_id: z
    .string()
    .toLowerCase()
    .regex(/^(node|way|relation)\/-?\d+$/, 'must have the form way/123'),
  author: z.string().overwrite(cleanText).min(1, 'must not be empty'),
  licence: z.string().overwrite(cleanText),
  source_url: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).nullable(),
});

/** Reads a CSV list of images, whose file names are relative to the list. */
export async function readPhotoList(listPath: string): Promise<PhotoEntry[]> {
  const rows = await readCsvFile(listPath, COLUMNS);
  return rows.map(({ rowNumber, values }) => {
    const result = rowSchema.safeParse({ ...values, source_url: values.source_url || null }, { reportInput: true });
    if (!result.success) {
      const problems = result.error.issues.map(
        (issue) => `${issue.path.join('.')} ${issue.message}, received ${JSON.stringify(issue.input)}`,
      );
      throw new ImportError(listPath, `Row ${rowNumber}: ${problems.join('; ')}`);
    }
    const { file: fileName, osm_id: osmId, author, licence, source_url: sourceUrl } = result.data;
    const imagePath = path.join(path.dirname(listPath), fileName);
    return { fileName, imagePath, osmId, credit: { author, licence: licence || null, sourceUrl } };
  });
}
