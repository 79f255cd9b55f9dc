import { z } from 'zod';

import { createTextSchema } from '../common-schemas';

/** Text that may be absent. An empty form field becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(0, maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

export const optionalPhoneSchema = createOptionalTextSchema(30).refine(
  (phone) => phone === null || /^\+?\d{7,15}$/.test(phone.replace(/[ \u00a0().-]/g, '')),
  'must be a phone number of 7 to 15 digits',
);

export const optionalWebsiteSchema = createOptionalTextSchema(2000).pipe(
  z.httpUrl('must be an http or https URL').nullable(),
);
