import { act, screen } from '@testing-library/react-native';
import type { PositionFix } from '../../../shared/services/device';
import { createFakeServices } from '../../../testing/fakeServices';
import { expectListedCamps, renderExplore } from '../testing/renderExplore';

test('the permission is requested only when the driver searches near their location', async () => {
  const { location } = createFakeServices({ locationPermission: 'undetermined' }).services;
  const requestPermission = jest.spyOn(location, 'requestPermission');
  const { user } = await renderExplore({ services: { location } });
  await screen.findByText('Where do you want to camp?');
  expect(requestPermission).not.toHaveBeenCalled();

  await user.press(screen.getByText('Search near me'));

  expect(await screen.findByText('Paid Camp')).toBeOnTheScreen();
});

test('with location denied, the distance filter explains why and opens Settings', async () => {
  const { user, services } = await renderExplore({ locationPermission: 'denied' });

  await user.press(screen.getByRole('button', { name: /^Distance/ }));
  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(screen.getByText('Location is off for Pullthru')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'My location' })).toBeNull();
  expect(services.location.openSettings).toHaveBeenCalled();
});

test('a position timeout is shown', async () => {
  const { location } = createFakeServices().services;
  jest.spyOn(location, 'getCurrentPosition').mockRejectedValue(new Error('Timeout'));

  await renderExplore({ services: { location } });

  expect(await screen.findByText(/We couldn’t find your location/)).toBeOnTheScreen();
});

test('a late position does not replace the chosen region', async () => {
  const { location } = createFakeServices().services;
  const fix = await location.getCurrentPosition();
  let resolvePosition: (fix: PositionFix) => void;
  jest.spyOn(location, 'getCurrentPosition').mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  const { user } = await renderExplore({ services: { location } });
  await user.paste(screen.getByRole('searchbox'), 'Flag');
  await user.press(await screen.findByRole('button', { name: 'Flagstaff, AZ' }));

  await act(async () => resolvePosition(fix));

  await expectListedCamps(['Flagstaff Camp']);
});
