import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { removeStoredKeys } from '@/lib/storage/storage-queue';

import { subscribeToSignOut } from './session-store';

interface PersistedStoreOptions<State> {
  name: string;
  /** Raise it when the meaning of the state changes: the stored state is then discarded. */
  version: number;
  /** An `account` store returns to `initialState` at sign-out. */
  scope: 'device' | 'account';
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** Creates a store whose state outlives a restart, and is validated when it is read back. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { name, version, scope, schema, initialState } = options;
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `stores/${scope}/${name}`,
      version,
      storage: createJSONStorage(() => AsyncStorage),
      migrate: () => initialState,
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    }),
  );
  if (scope === 'account') {
    subscribeToSignOut(() => store.setState(initialState, true));
  }
  return store;
}

/** Also covers the stores of screens that have not been loaded since the launch. */
export function removeAccountStores(): Promise<void> {
  return removeStoredKeys((key) => key.startsWith('stores/account/'));
}
