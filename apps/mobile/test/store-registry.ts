/** Every zustand store that the test file has loaded. */
export const stores = new Set();

/** Returns each store to its state at launch. A persisted store writes that state to AsyncStorage. */
export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
