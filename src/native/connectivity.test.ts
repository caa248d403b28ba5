import { addEventListener } from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((onChange) => onChange({ isConnected }));

  connectivity.watchConnection(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
