import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../testing/renderApp';
import { hydratePersistedStores } from './persistedStore';
import { readRecord, writeRecord } from './storage';

async function failNextWrite() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  await act(() => writeRecord('device/example', { count: 1 }));
}

test('a failed write is shown', async () => {
  await renderApp();

  await failNextWrite();

  expect(screen.getByText(/We couldn’t save to this phone/)).toBeOnTheScreen();
});

test('Try again stores the value of a failed write', async () => {
  const { user } = await renderApp();
  await failNextWrite();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await readRecord('device/example')).toEqual({ count: 1 });
});

test('a record of an unknown version is left unchanged', async () => {
  const json = JSON.stringify({ state: { rig: 'later format' }, version: 99 });
  await AsyncStorage.setItem('account/rig', json);

  await expect(hydratePersistedStores()).rejects.toThrow('key=account/rig');

  expect(await AsyncStorage.getItem('account/rig')).toBe(json);
});
