import { z } from 'zod';

import { createEnumSetSchema, createTextSchema, TEXT_LIMITS } from '../common-schemas';
import { ALLERGENS } from '../vocabulary';
import { createOptionalTextSchema } from './optional-text-schemas';

export const MENU_LIMITS = { itemCount: 2000, fileBytes: 5 * 1024 * 1024 } as const;

export const menuItemInputSchema = z.object({
  category: createTextSchema(1, 200),
  name: createTextSchema(1, 200),
  description: createOptionalTextSchema(TEXT_LIMITS.note).default(null),
  priceTRY: z.number().min(0).max(9_999_999).multipleOf(0.01),
  allergens: createEnumSetSchema(ALLERGENS).nullable().default(null),
});
export type MenuItemInput = z.infer<typeof menuItemInputSchema>;

export const menuUpdateSchema = z.object({
  // The length is checked first, so that an oversized list is refused without validating each item.
  items: z.array(z.unknown()).max(MENU_LIMITS.itemCount).pipe(z.array(menuItemInputSchema)),
});
