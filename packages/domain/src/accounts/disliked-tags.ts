import { z } from 'zod';

import { createTextSchema, TEXT_LIMITS } from '../common-schemas';
import { CATEGORIES, CUISINES, VIBE_TAGS } from '../vocabulary';

export const MAX_DISLIKED_TAGS = 200;

const dislikeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tag'), value: z.enum(VIBE_TAGS) }),
  z.object({ kind: z.literal('category'), value: z.enum(CATEGORIES) }),
  z.object({ kind: z.literal('cuisine'), value: z.enum(CUISINES) }),
  z.object({ kind: z.literal('area'), value: z.string().regex(/^\S/) }),
]);
export type Dislike = z.infer<typeof dislikeSchema>;

/** Splits a `kind:value` string. Returns undefined for an unknown kind, or a value outside its vocabulary. */
export function parseDislikedTag(dislikedTag: string): Dislike | undefined {
  const [, kind, value] = /^(\w+):(.*)$/.exec(dislikedTag) ?? [];
  return dislikeSchema.safeParse({ kind, value }).data;
}

export const dislikedTagSchema = createTextSchema(1, TEXT_LIMITS.search)
  .refine(parseDislikedTag, 'must be tag:<vibe tag>, category:<category>, cuisine:<cuisine> or area:<name>')
  .meta({ examples: ['tag:lively', 'category:bar', 'cuisine:seafood', 'area:Taksim'] });
