import { describe, expect, it } from 'vitest';

import { createEnumSetSchema, createTextSchema, dateSchema, emailSchema } from './common-schemas';

describe('emailSchema', () => {
  it.each(['GEZGIN@Example.com ', 'GEZGİN@example.com'])('normalizes %j', (address) => {
    expect(emailSchema.parse(address)).toBe('gezgin@example.com');
  });
});

describe('createTextSchema', () => {
  it('counts code points after trimming', () => {
    expect(createTextSchema(2, 2).parse(' 🍵🍵 ')).toBe('🍵🍵');
  });

  it.each(['a\0b', 'a\uD800b'])('rejects the unstorable text %j', (text) => {
    expect(createTextSchema(1, 10).safeParse(text).success).toBe(false);
  });
});

describe('createEnumSetSchema', () => {
  it('removes duplicates', () => {
    expect(createEnumSetSchema(['wifi', 'pets']).parse(['pets', 'wifi', 'pets'])).toEqual(['pets', 'wifi']);
  });
});

describe('dateSchema', () => {
  it.each(['2027-02-30', '0000-01-01', '07.01.2027'])('rejects %s', (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  });
});
