import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermission, requestPermission } from './permission';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function answerRequest(granted) {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  return requestPermission();
}

test('an expired one-time grant can be requested again', async () => {
  await answerRequest(true);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await getPermission()).toBe('undetermined');
});

test('a denied request stays denied although the system would prompt again', async () => {
  await answerRequest(false);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await getPermission()).toBe('denied');
});

test('a permission revoked in the system settings is denied', async () => {
  await answerRequest(true);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await getPermission()).toBe('denied');
});

test('a grant in the system settings overrides a denied request', async () => {
  await answerRequest(false);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  expect(await getPermission()).toBe('granted');
});
