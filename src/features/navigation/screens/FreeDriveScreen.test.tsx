import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { emitFixes, FIXES_BY_LEG } from '../testing/renderTrip';

const stack = [{ name: 'FreeDrive' as const }];

test('a free user sees the position and the compass heading, with no route', async () => {
  const { device } = await renderApp({ stack });
  await screen.findByRole('img', { name: 'Your position' });

  act(() => device.emitHeading(42));

  expect(screen.getByLabelText('Heading: NE 42°')).toBeOnTheScreen();
  expect(device.getMapProps().lines).toEqual([]);
});

test('without a compass the heading is the GPS course', async () => {
  const app = await renderApp({ stack });
  await screen.findByRole('img', { name: 'Your position' });

  await emitFixes(app, FIXES_BY_LEG[0].slice(0, 2));

  expect(screen.getByLabelText('Heading: E 90°')).toBeOnTheScreen();
});

test('with location denied it gives the reason instead of a map', async () => {
  await renderApp({ stack, locationPermission: 'denied' });

  expect(await screen.findByText(/allow Pullthru to use your precise location/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Recenter' })).toBeNull();
});
