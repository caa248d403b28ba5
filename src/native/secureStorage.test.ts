import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'after-first-unlock', setItemAsync: jest.fn() }));

test('a stored item stays readable on a locked phone', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 'after-first-unlock' });
});
