import { z } from 'zod';

import { idSchema, instantSchema } from '../common-schemas';
import { ALLERGENS } from '../vocabulary';

const menuItemSchema = z
  .object({
    id: idSchema,
    placeId: idSchema,
    category: z.string(),
    name: z.string(),
    description: z.string().nullable(),
    priceTRY: z.number(),
    allergens: z.array(z.enum(ALLERGENS)).nullable().describe('Null means not declared; [] means none declared.'),
  })
  .meta({ id: 'MenuItem' });
export type MenuItem = z.infer<typeof menuItemSchema>;

export const menuSchema = z.object({ items: z.array(menuItemSchema), updatedAt: instantSchema.nullable() });
export type Menu = z.infer<typeof menuSchema>;
