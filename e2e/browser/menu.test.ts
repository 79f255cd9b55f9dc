import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { operator, readRecord } from './support/records';

const SOUP = { category: 'Çorbalar', name: 'Ezogelin', priceTRY: 90, allergens: ['gluten'] };
const TEA = { category: 'İçecekler', name: 'Çay', priceTRY: 25, allergens: [] };

const saveItems = ({ id }, items) => operator.put(`/staff/places/${id}/menu`, { items });
const readItems = async ({ id }) => (await readRecord(`/places/${id}/menu`)).items;

async function uploadFile(panel, buffer) {
  await panel.chooseFile({ name: 'menu.csv', mimeType: 'application/vnd.ms-excel', buffer });
  await panel.clickButton('Upload menu');
}

test.describe('a small menu', () => {
  test.beforeEach(async ({ venue, openVenuePage }) => {
    await saveItems(venue, [SOUP, TEA]);
    await openVenuePage('menu');
  });

  test('adds an item at the end of its category', async ({ page, panel, venue }) => {
    await panel.clickButton('Add item');

    await panel.fillFields({ Name: 'Yayla', Price: '95,50', Category: 'Çorbalar' });
    await page.getByText('Milk').click();
    await panel.submitSheet();

    expect(await readItems(venue)).toMatchObject([SOUP, { name: 'Yayla', priceTRY: 95.5, allergens: ['milk'] }, TEA]);
  });

  test('edits an item without undoing a colleague’s edit of another', async ({ page, panel, venue }) => {
    await page.getByText('Ezogelin').click();
    await saveItems(venue, [SOUP, { ...TEA, priceTRY: 30 }]);

    await panel.fillFields({ Price: '110' });
    await panel.submitSheet();

    expect(await readItems(venue)).toMatchObject([{ priceTRY: 110 }, { priceTRY: 30 }]);
  });

  test('treats cleared allergens as not declared', async ({ page, panel, venue }) => {
    await page.getByText('Ezogelin').click();

    await page.getByRole('dialog').getByText('Gluten').click();
    await panel.submitSheet();

    expect(await readItems(venue)).toMatchObject([{ allergens: null }, { allergens: [] }]);
  });

  test('does not read a typed 1.250 as 1.25', async ({ page, panel }) => {
    await page.getByText('Ezogelin').click();

    await panel.fillFields({ Price: '1.250' });
    await panel.clickButton('Save');

    await expect(panel.getField('Price')).toHaveAccessibleDescription(/no thousands separator/);
  });

  test('removes an item', async ({ panel, venue }) => {
    await panel.clickButton('Remove: Ezogelin');
    await panel.submitSheet('Remove item');

    expect(await readItems(venue)).toMatchObject([TEA]);
  });

  test('replaces the menu with a file from Turkish Excel', async ({ page, panel }) => {
    await panel.clickButton('Upload CSV');

    await uploadFile(
      panel,
      Buffer.from('Kış menüsü\r\n\r\nKATEGORİ;ÜRÜN;FİYAT;ALERJENLER\r\nBalıklar;Kalkan;1.250,50 TL;BALIK\r\n'),
    );

    await expect(panel.getButton('Kalkan Fish ₺1,250.50')).toBeVisible();
    await expect(page.getByText('Ezogelin')).toBeHidden();
  });

  for (const [row, encoding, expectedMessage] of [
    [
      'Mezeler;Humus;120;nohut',
      'utf8',
      'Row 2: “nohut” isn’t an allergen we know. Use these names: Gluten, Crustaceans',
    ],
    ['Mezeler;Humus;1,250;', 'utf8', 'Row 2: The price “1,250” can be read in two ways. Write it like 1250 or 1,25.'],
    ['Mezeler;;120;', 'utf8', 'Row 2: The Name cell is empty. Fill it in or delete the row.'],
    ['Mezeler;Börek;120;', 'latin1', 'The file isn’t UTF-8 text. In Excel, choose Save As and then “CSV UTF-8”.'],
  ]) {
    test(`refuses "${row}" in ${encoding} and keeps the menu`, async ({ page, panel, venue }) => {
      await panel.clickButton('Upload CSV');

      await uploadFile(panel, Buffer.from(`Kategori;Ad;Fiyat;Alerjenler\n${row}`, encoding));

      await expect(page.getByRole('alert')).toContainText(expectedMessage);
      expect(await readItems(venue)).toMatchObject([SOUP, TEA]);
    });
  }
});

for (const [locale, labels, expectedHeader, expectedPrice] of [
  ['tr-TR', ['CSV yükle', 'Şablonu indir', 'Menüyü yükle'], 'Kategori;Ürün;Fiyat;Alerjenler;Açıklama', '₺95,50'],
  [
    'en-GB',
    ['Upload CSV', 'Download the template', 'Upload menu'],
    'Category;Name;Price;Allergens;Description',
    '₺95.50',
  ],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('offers a template for Turkish Excel that the server accepts', async ({ page, panel, openVenuePage }) => {
      const [openLabel, downloadLabel, submitLabel] = labels;
      await openVenuePage('menu');
      await panel.clickButton(openLabel);

      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('link', { name: downloadLabel }).click(),
      ]);
      await panel.chooseFile(await download.path());
      await panel.submitSheet(submitLabel);

      expect(await readFile(await download.path(), 'utf8')).toContain(`\uFEFF${expectedHeader}\r\n`);
      await expect(page.getByText(expectedPrice)).toBeVisible();
    });
  });
}

test('finds and edits the last of 2,000 items', async ({ page, panel, venue, openVenuePage }) => {
  await saveItems(
    venue,
    Array.from({ length: 2000 }, (_, index) => ({ ...SOUP, name: `Çorba ${index + 1}` })),
  );
  await openVenuePage('menu');
  await expect(page.getByText('₺90')).toHaveCount(50);

  await page.getByRole('searchbox').fill('corba 2000');
  await page.getByText('Çorba 2000').click();
  await panel.fillFields({ Price: '120' });
  await panel.submitSheet();

  expect((await readItems(venue))[1999]).toMatchObject({ name: 'Çorba 2000', priceTRY: 120 });
});
