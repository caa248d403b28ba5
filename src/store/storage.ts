import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '../i18n';
import { showToast } from '../shared/toast';

/** Signing out erases `account/` keys and keeps `device/` keys. */
export type StorageKey = `${'account' | 'device'}/${string}`;

export const STORAGE_VERSION = 1;

/** The envelope of every stored value. It is also the one that zustand's `persist` uses. */
export interface StoredRecord<State> {
  state: State;
  version: number;
}

/** Values whose last write failed, by key. */
const unsavedValues = new Map<StorageKey, string>();

function parseRecord<State>(key: string, json: string): State {
  const { state, version } = JSON.parse(json) as StoredRecord<State>;
  if (version !== STORAGE_VERSION) {
    throw new Error(`Unsupported storage version: key=${key}, version=${version}`);
  }
  return state;
}

async function writeEntries(entries: [StorageKey, string][]): Promise<boolean> {
  entries.forEach(([key, json]) => unsavedValues.set(key, json));
  try {
    await AsyncStorage.multiSet(entries);
  } catch {
    const retryWrites = (): void => void (unsavedValues.size > 0 && writeEntries([...unsavedValues]));
    showToast({ message: t('common.saveFailed'), action: { label: t('common.tryAgain'), onPress: retryWrites } });
    return false;
  }
  entries.filter(([key, json]) => unsavedValues.get(key) === json).forEach(([key]) => unsavedValues.delete(key));
  return true;
}

export async function readRecord<State>(key: StorageKey): Promise<State | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : parseRecord<State>(key, json);
}

export async function listKeys(prefix: StorageKey): Promise<StorageKey[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key): key is StorageKey => key.startsWith(prefix));
}

export async function readRecords<State>(prefix: StorageKey): Promise<State[]> {
  const keys = await listKeys(prefix);
  const entries = keys.length === 0 ? [] : await AsyncStorage.multiGet(keys);
  return entries.flatMap(([key, json]) => (json === null ? [] : [parseRecord<State>(key, json)]));
}

/** Resolves with whether the write succeeded. A failure shows a toast that offers a retry. */
export function writeRecord<State>(key: StorageKey, state: State): Promise<boolean> {
  const record: StoredRecord<State> = { state, version: STORAGE_VERSION };
  return writeEntries([[key, JSON.stringify(record)]]);
}

export async function removeRecords(keys: StorageKey[]): Promise<void> {
  keys.forEach((key) => unsavedValues.delete(key));
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys).catch(() => showToast({ message: t('common.saveFailed') }));
  }
}
