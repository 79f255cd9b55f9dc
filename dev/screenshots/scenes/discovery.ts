import { VOCABULARY_LABELS } from '@semt/domain';

import { getSamplePlaceId } from '../../seed/sample-place-id';
import { TEST_LOGINS } from '../../seed/test-logins';
import { createDevClient } from '../../server/dev-client';
import type { Scene, SceneContext, SceneServer } from '../scene';

const VENUE_PATH = `/place/${getSamplePlaceId('mavna-meyhanesi')}`;

/** Searches by name, so that the scene also works on an imported city. */
async function findSightPath({ url }: SceneServer): Promise<string> {
  const { data } = await createDevClient(url).get('/places', { params: { q: 'Topkapı Sarayı' } });
  return `/place/${data.items[0].id}`;
}

async function selectFilters({ page, texts, locale }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: texts.explore.filters.title }).click();
  await page.getByRole('button', { name: VOCABULARY_LABELS[locale].amenity.wifi }).click();
  await page.getByRole('button', { name: '500 m', exact: true }).click();
}

async function avoidMilk({ page, texts, locale }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: texts.menu.filter.title }).click();
  await page.getByRole('button', { name: VOCABULARY_LABELS[locale].allergen.milk, exact: true }).click();
}

export default [
  { name: 'home-explorer', path: '/', email: TEST_LOGINS.explorer.email },
  { name: 'home-guest', path: '/', device: { location: { permission: 'prompt' } } },
  { name: 'explore-list', path: '/explore' },
  { name: 'explore-location-off', path: '/explore', device: { location: { permission: 'denied' } } },
  { name: 'explore-filters', path: '/explore', interact: selectFilters },
  { name: 'explore-empty', path: '/explore', interact: ({ page }) => page.getByRole('textbox').fill('xqzw') },
  {
    name: 'explore-offline',
    path: '/explore',
    async interact({ page, disconnect }) {
      await disconnect();
      await page.getByRole('textbox').fill('moda');
    },
  },
  {
    name: 'explore-map',
    path: '/explore',
    async interact({ page, texts }) {
      await page.getByRole('button', { name: texts.explore.view.map, exact: true }).click();
      const map = page.getByTestId('map');
      await map.dragTo(map, { sourcePosition: { x: 8, y: 100 }, targetPosition: { x: 8, y: 80 } });
      await map.getByRole('button').first().dispatchEvent('click');
    },
  },
  { name: 'place-venue', path: VENUE_PATH },
  { name: 'place-sight', path: findSightPath },
  {
    name: 'place-menu',
    path: `${VENUE_PATH}?tab=menu`,
    interact: ({ page }) =>
      page
        .getByRole('tablist')
        .last()
        .evaluate((tabs) => tabs.scrollIntoView({ block: 'center' })),
  },
  { name: 'place-allergens', path: `${VENUE_PATH}?tab=menu`, interact: avoidMilk },
  { name: 'place-not-found', path: '/place/unknown' },
  { name: 'page-not-found', path: '/unknown' },
] satisfies Scene[];
