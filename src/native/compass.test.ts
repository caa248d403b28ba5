import CompassHeading from 'react-native-compass-heading';
import { compass } from './compass';

jest.mock('react-native-compass-heading', () => ({ start: jest.fn(async () => true), stop: jest.fn() }));

test('a negative heading is normalized', () => {
  const listener = jest.fn();
  compass.watchHeading(listener);
  const [, emitHeading] = CompassHeading.start.mock.calls[0];

  emitHeading({ heading: -80 });

  expect(listener).toHaveBeenCalledWith(280);
});
