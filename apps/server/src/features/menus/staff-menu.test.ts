import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const { guest, createTestPlace, createTestStaff } = await startTestServer();

const CSV_HEADER = 'category;name;price;allergens\n';
const TEA = { category: 'İçecek', name: 'Çay', priceTRY: 25 };

async function createMenuEditor(isMenuEnabled = true) {
  const place = await createTestPlace({ features: { menu: isMenuEnabled } });
  const staff = await createTestStaff(place);
  const path = `/staff/places/${place.id}/menu`;
  return {
    putItems: (items) => staff.put(path).send({ items }),
    putCsv: (text) => staff.put(path).type('text/csv').send(text),
    getStaffMenu: () => staff.get(path),
    getPublicMenu: () => guest.get(`/places/${place.id}/menu`),
  };
}

it('replaces the menu from JSON, in order, keeping not declared apart from none declared', async () => {
  const { putItems, getPublicMenu } = await createMenuEditor();
  await putItems([{ ...TEA, name: 'Salep' }]);

  await putItems([TEA, { ...TEA, name: 'Ada çayı', allergens: [] }]);

  expect((await getPublicMenu()).body).toMatchObject({
    items: [
      { name: 'Çay', priceTRY: 25, allergens: null },
      { name: 'Ada çayı', allergens: [] },
    ],
    updatedAt: '2027-01-07T09:00:00.000Z',
  });
});

it('replaces the menu from a CSV file', async () => {
  const { putCsv } = await createMenuEditor();

  const { body } = await putCsv(`${CSV_HEADER}Balık;Kalkan;1.250,50;balık`);

  expect(body.items).toMatchObject([{ category: 'Balık', name: 'Kalkan', priceTRY: 1250.5, allergens: ['fish'] }]);
});

it('shows a menu that is switched off only to staff', async () => {
  const { putItems, getStaffMenu, getPublicMenu } = await createMenuEditor(false);

  await putItems([TEA]);

  expect((await getStaffMenu()).body.items).toMatchObject([TEA]);
  expect(await getPublicMenu()).toBeApiError(404, 'not_found');
});

it('names the row, the cause and the remedy of a refused file, and keeps the old menu', async () => {
  const { putItems, putCsv, getPublicMenu } = await createMenuEditor();
  await putItems([TEA]);

  const response = await putCsv(`${CSV_HEADER}Balık;Hamsi;300;\nBalık;Kalkan;1,250;`);

  expect(response.body.error).toEqual({
    code: 'menu_price_ambiguous',
    message: 'Row 3: price="1,250" is ambiguous; write it as 1250, 1.250,00 or 1,25',
    details: { row: 3, column: 'price', value: '1,250' },
  });
  expect((await getPublicMenu()).body.items).toMatchObject([TEA]);
});

it('accepts a 2,000-item file, and its items again as JSON', async () => {
  const { putItems, putCsv } = await createMenuEditor();
  const { body } = await putCsv(CSV_HEADER + 'Tatlı;Sütlaç;95,50;süt\n'.repeat(2000));

  expect((await putItems(body.items)).body.items).toHaveLength(2000);
});

it('refuses 2,001 items', async () => {
  const { putItems, putCsv } = await createMenuEditor();

  expect(await putCsv(CSV_HEADER + 'İçecek;Çay;25;\n'.repeat(2001))).toBeApiError(422, 'menu_too_many_items');
  expect(await putItems(Array(2001).fill(TEA))).toBeApiError(422, 'invalid_value');
});

it('refuses a file over 5 MB', async () => {
  const { putCsv } = await createMenuEditor();

  expect(await putCsv('a'.repeat(5 * 1024 * 1024 + 1))).toBeApiError(413, 'payload_too_large');
});

it('keeps one whole menu of several concurrent uploads', async () => {
  const { putItems, getPublicMenu } = await createMenuEditor();

  await Promise.all(['A', 'B', 'C'].map((name) => putItems(Array(5).fill({ ...TEA, name })).expect(200)));

  const names = (await getPublicMenu()).body.items.map(({ name }) => name);
  expect(names.join('')).toMatch(/^(AAAAA|BBBBB|CCCCC)$/);
});
