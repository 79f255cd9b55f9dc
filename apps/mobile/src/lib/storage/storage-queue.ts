import AsyncStorage from '@react-native-async-storage/async-storage';

let lastTask: Promise<unknown> = Promise.resolve();

/**
 * Runs storage tasks one at a time, so that a removal never overtakes an earlier write. A failed task, as on a full
 * disk, resolves to undefined: the app continues with what it has in memory.
 */
export function enqueueStorageTask<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
  const result = lastTask.then(task).catch((error: unknown) => {
    console.warn('Storage task failed', error);
    return undefined;
  });
  lastTask = result;
  return result;
}

export async function removeStoredKeys(shouldRemove: (key: string) => boolean): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(shouldRemove));
}
