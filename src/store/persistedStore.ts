import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { readRecord, removeRecords, STORAGE_VERSION, writeRecord, type StorageKey } from './storage';

interface RegisteredStore {
  hydrate: () => Promise<void>;
  reset: () => void;
}

const storesByKey = new Map<StorageKey, RegisteredStore>();

/** A store of plain data that is saved under `key` on every change and loaded when the app starts. */
export function createPersistedStore<State extends object>(
  key: StorageKey,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const storage: PersistStorage<State> = {
    getItem: async () => {
      const state = await readRecord<State>(key);
      return state === null ? null : { state, version: STORAGE_VERSION };
    },
    setItem: (_name, { state }) => writeRecord(key, state),
    removeItem: () => removeRecords([key]),
  };
  const useStore = create<State>()(
    persist(() => initialState, { name: key, storage, version: STORAGE_VERSION, skipHydration: true }),
  );
  storesByKey.set(key, {
    hydrate: async () => {
      await useStore.persist.rehydrate();
      // rehydrate resolves after a failed read too. Continuing would overwrite the stored value.
      if (!useStore.persist.hasHydrated()) {
        throw new Error(`Failed to read stored state: key=${key}`);
      }
    },
    reset: () => void useStore.setState(initialState, true),
  });
  return useStore;
}

export async function hydratePersistedStores(): Promise<void> {
  await Promise.all([...storesByKey.values()].map((store) => store.hydrate()));
}

export function resetPersistedStores(prefix: StorageKey): void {
  for (const [key, store] of storesByKey) {
    if (key.startsWith(prefix)) {
      store.reset();
    }
  }
}
