import { ALLERGENS, type MenuItemInput, type VibeTag } from '@semt/domain';
import { replaceMenuItems } from '@semt/server/features/menus/menu-writes.queries';
import { subDays } from 'date-fns/subDays';
import type { PoolClient } from 'pg';
import { z } from 'zod';

import { SAMPLE_VENUES, type SampleVenue } from './sample-venues';
import { createListCellSchema, optionalCellSchema, readTable } from './table-reader';

const PRICE_FACTORS: Partial<Record<VibeTag, number>> = { budget: 0.8, romantic: 1.1, view: 1.2 };
const PRICE_STEP_TRY = 5;

const MENU_ITEMS = readTable(
  'menu-items.csv',
  z.object({
    concept: z.string(),
    category: z.string(),
    name: z.string(),
    description: optionalCellSchema,
    priceTRY: z.coerce.number(),
    allergens: z.union([
      z.literal('').transform(() => null),
      z.literal('none').transform(() => []),
      createListCellSchema(ALLERGENS),
    ]),
  }),
);

function adjustPrice(basePriceTRY: number, tags: VibeTag[]): number {
  const priceTRY = tags.reduce((price, tag) => price * (PRICE_FACTORS[tag] ?? 1), basePriceTRY);
  return Math.round(priceTRY / PRICE_STEP_TRY) * PRICE_STEP_TRY;
}

export function listSampleMenuItems(venue: SampleVenue): MenuItemInput[] {
  return MENU_ITEMS.filter(({ concept }) => concept === venue.concept).map(({ concept, ...item }) => ({
    ...item,
    priceTRY: adjustPrice(item.priceTRY, venue.tags),
  }));
}

export async function seedMenus(client: PoolClient, now: Date): Promise<void> {
  const venues = SAMPLE_VENUES.filter(({ features }) => features.menu);
  for (const [index, venue] of venues.entries()) {
    await replaceMenuItems(client, venue.id, listSampleMenuItems(venue), subDays(now, 1 + (index % 20)));
  }
}
