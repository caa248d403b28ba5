import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStorageService } from '../shared/services/device';

// By default an item is unreadable on a locked iPhone, where guidance and CarPlay still need it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorageService = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
