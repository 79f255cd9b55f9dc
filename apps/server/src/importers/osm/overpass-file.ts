import { z } from 'zod';

import { ImportError, readImportFile } from '../import-file';
import { cleanText } from '../source-text';

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });
const elementTypeSchema = z.enum(['node', 'way', 'relation']);

const memberSchema = z.object({
  type: elementTypeSchema,
  ref: z.int(),
  role: z.string(),
  geometry: z.array(coordinatesSchema).optional(),
});

const elementSchema = z.object({
  type: elementTypeSchema,
  id: z.int(),
  ...coordinatesSchema.partial().shape,
  center: coordinatesSchema.optional(),
  bounds: z.object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() }).optional(),
  members: z.array(memberSchema).optional(),
  tags: z.record(z.string(), z.string().overwrite(cleanText)).default({}),
});
export type OsmElement = z.infer<typeof elementSchema>;

const responseSchema = z.object({ remark: z.string().optional(), elements: z.array(elementSchema) });

function parseJson(filePath: string, content: Buffer): unknown {
  if (content.subarray(0, 100).toString().trimStart().startsWith('<')) {
    throw new ImportError(filePath, 'The file is HTML or XML, such as an Overpass error page; expected Overpass JSON');
  }
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content));
  } catch (error) {
    throw new ImportError(filePath, `The file is truncated or is not UTF-8 JSON (${(error as Error).message})`);
  }
}

export async function readOverpassFile(filePath: string): Promise<OsmElement[]> {
  const result = responseSchema.safeParse(parseJson(filePath, await readImportFile(filePath)));
  if (!result.success) {
    const [issue] = result.error.issues;
    const location = issue?.path.join('.') || 'the top level';
    throw new ImportError(filePath, `The file is malformed Overpass JSON at ${location} (${issue?.message})`);
  }
  // Overpass reports a timeout or a lack of memory with status 200, the elements found so far and a remark.
  if (result.data.remark) {
    throw new ImportError(filePath, `The Overpass result is partial, with the remark "${result.data.remark}"`);
  }
  return result.data.elements;
}
