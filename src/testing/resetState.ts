import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { useConnectionStore } from '../shared/api/connection';
import { queryClient } from '../shared/api/queryClient';
import { hideToast } from '../shared/toast';
import { resetPersistedStores } from '../store/persistedStore';
import { useSessionStore } from '../store/session/sessionStore';
import { eraseRecords } from '../store/storage';
import { useTripStore } from '../store/trips/tripStore';
import { fakeAccountServer } from './fakeAccountServer';
import { secureStorageItems } from './fakeServices';

/** Discards what the app holds in memory and keeps its storage, as ending the process does. */
export async function resetMemory(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetPersistedStores('account/');
  resetPersistedStores('device/');
  useTripStore.setState(useTripStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  queryClient.clear();
  onlineManager.setOnline(true);
  hideToast();
  await Promise.all([eraseRecords('account/'), eraseRecords('device/')]);
  await AsyncStorage.multiSet(entries as [string, string][]);
}

/** Returns to a new installation. A test file that uses stores without `renderApp` calls it after each test. */
export async function resetState(): Promise<void> {
  await resetMemory();
  await AsyncStorage.clear();
  secureStorageItems.clear();
  fakeAccountServer.deleteAccounts();
}
