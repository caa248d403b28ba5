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

interface UnsavedValue {
  json: string;
  /** Resolves with whether the write succeeded. */
  write: Promise<boolean>;
}

/** Values whose last write is in progress or has failed, by key. */
const unsavedValues = new Map<StorageKey, UnsavedValue>();

function parseRecord<State>(key: string, json: string): State {
  const { state, version } = JSON.parse(json) as StoredRecord<State>;
  if (version !== STORAGE_VERSION) {
    throw new Error(`Unsupported storage version: key=${key}, version=${version}`);
  }
  return state;
}

function writeJson(key: StorageKey, json: string): Promise<boolean> {
  const write = AsyncStorage.multiSet([[key, json]]).then(
    () => {
      if (unsavedValues.get(key)?.json === json) {
        unsavedValues.delete(key);
      }
      return true;
    },
    () => {
      const action = { label: t('common.tryAgain'), onPress: (): void => void flushWrites() };
      showToast({ message: t('common.saveFailed'), action });
      return false;
    },
  );
  unsavedValues.set(key, { json, write });
  return write;
}

async function flushWrite(key: StorageKey): Promise<boolean> {
  const isSaved = await unsavedValues.get(key)?.write;
  const unsavedValue = unsavedValues.get(key);
  return isSaved || unsavedValue === undefined || writeJson(key, unsavedValue.json);
}

/** Waits for the writes in progress and repeats the failed ones. Resolves with whether all have succeeded. */
export async function flushWrites(): Promise<boolean> {
  return (await Promise.all([...unsavedValues.keys()].map(flushWrite))).every(Boolean);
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
  return writeJson(key, JSON.stringify(record));
}

async function removeKeys(keys: StorageKey[]): Promise<void> {
  keys.forEach((key) => unsavedValues.delete(key));
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

/** A failure shows a toast. */
export function removeRecords(keys: StorageKey[]): Promise<void> {
  return removeKeys(keys).catch(() => showToast({ message: t('common.saveFailed') }));
}

/** Removes every stored or unsaved value under `prefix`. Rejects on failure. */
export async function eraseRecords(prefix: StorageKey): Promise<void> {
  const storedKeys = await listKeys(prefix);
  await removeKeys([...storedKeys, ...[...unsavedValues.keys()].filter((key) => key.startsWith(prefix))]);
}
