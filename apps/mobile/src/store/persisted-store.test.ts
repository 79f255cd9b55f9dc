import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedStore } from './persisted-store';
import { endSession, startSession } from './session-store';

async function createCounterStore(scope) {
  const schema = z.object({ count: z.number() });
  const store = createPersistedStore({ name: 'counter', version: 2, scope, schema, initialState: { count: 0 } });
  await store.persist.rehydrate();
  return store;
}

it.each([
  ['{"version":2,"state":{"count":5}}', 5],
  ['{"version":1,"state":{"count":5}}', 0],
  ['{"version":2,"state":{"count":"five"}}', 0],
  ['{"version":2,"sta', 0],
])('reads %s as count=%i', async (storedText, expectedCount) => {
  await AsyncStorage.setItem('stores/device/counter', storedText);

  const store = await createCounterStore('device');

  expect(store.getState()).toEqual({ count: expectedCount });
});

it.each([
  ['account', 0],
  ['device', 5],
])('with scope=%s has count=%i after sign-out', async (scope, expectedCount) => {
  const store = await createCounterStore(scope);
  startSession({ sessionToken: 'token', userId: 'user-1' });
  store.setState({ count: 5 });

  endSession();

  expect(store.getState()).toEqual({ count: expectedCount });
});
