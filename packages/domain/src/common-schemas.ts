import { z } from 'zod';

import { countCodePoints } from './text';

export const PAGE_SIZE = 20;

/** In Unicode code points. */
export const TEXT_LIMITS = { displayName: 80, search: 200, note: 1000, assistant: 2000 } as const;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^2\d{3}-/;

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso
  .datetime({ offset: true })
  // PostgreSQL refuses a timestamp with an arbitrarily long fraction.
  .max('2000-01-01T00:00:00.000000000+00:00'.length)
  .regex(SUPPORTED_YEAR, 'must be in the years 2000 to 2999');
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR, 'must be in the years 2000 to 2999');
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A Turkish keyboard capitalises i as İ, which `toLowerCase` would turn into two code points. */
export const emailSchema = z
  .string()
  .trim()
  .overwrite((address) => address.replace(/İ/g, 'i').toLowerCase())
  .pipe(z.email().max(254));

/** Trimmed text whose length is counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate')
    .refine(
      (text) => {
        const length = countCodePoints(text);
        return length >= minLength && length <= maxLength;
      },
      { error: `must have between ${minLength} and ${maxLength} characters`, params: { maxLength } },
    )
    .meta({ minLength, maxLength });
}

/** An array of vocabulary values, with duplicates removed. */
export function createEnumSetSchema<Value extends string>(values: readonly Value[]): z.ZodType<Value[], Value[]> {
  return z.array(z.literal(values)).overwrite((items) => [...new Set(items)]);
}

export const idParamsSchema = z.object({ id: idSchema });

export const queryNumberSchema = z.string().trim().min(1).transform(Number);
export const queryListSchema = z.string().transform((list) => list.split(',').filter(Boolean));

export const positionQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema).optional(),
  lng: queryNumberSchema.pipe(longitudeSchema).optional(),
});

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
