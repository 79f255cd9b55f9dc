import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { OfflineCache } from './offline-cache';

const cache = new OfflineCache('user-1');

function writeText(name, text, placeId) {
  return cache.writeEntry(name, { data: text, dataUpdatedAt: 1 }, placeId);
}

async function listStoredNames(names) {
  const entries = await Promise.all(names.map((name) => cache.readEntry(name, z.string())));
  return names.filter((_name, index) => entries[index]);
}

it('keeps the last 200 place pages with their menus', async () => {
  for (let index = 0; index <= 200; index += 1) {
    await writeText(`page-${index}`, 'page', `place-${index}`);
    await writeText(`menu-${index}`, 'menu', `place-${index}`);
  }

  expect(await listStoredNames(['page-0', 'menu-0', 'page-1', 'menu-1', 'menu-200'])).toEqual([
    'page-1',
    'menu-1',
    'menu-200',
  ]);
});

it("evicts the oldest place pages beyond 4 MB, before the account's own records", async () => {
  const megabyteText = 'ş'.repeat(500_000);
  await writeText('codes', 'K7MP4XQ2');

  for (const name of ['first', 'second', 'third', 'fourth']) {
    await writeText(name, megabyteText, name);
  }

  expect(await listStoredNames(['codes', 'first', 'second', 'fourth'])).toEqual(['codes', 'second', 'fourth']);
});

it('stores no row that Android could not read back', async () => {
  await writeText('menu', 'x'.repeat(2_000_000));

  expect(await listStoredNames(['menu'])).toEqual([]);
});

it.each(['{"data":', '{"data":7,"dataUpdatedAt":1}'])('ignores the invalid row %s', async (text) => {
  await AsyncStorage.setItem('offline-cache/v1/user-1/home', text);

  expect(await listStoredNames(['home'])).toEqual([]);
});

it("removes another account's rows, including a write that was still pending", async () => {
  void writeText('codes', 'K7MP4XQ2');

  await new OfflineCache('user-2').removeOtherCaches();

  expect(await listStoredNames(['codes'])).toEqual([]);
});

it('continues after a failed write', async () => {
  console.warn.mockImplementationOnce(() => undefined);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await writeText('first', 'text');
  await writeText('second', 'text');

  expect(await listStoredNames(['first', 'second'])).toEqual(['second']);
});
