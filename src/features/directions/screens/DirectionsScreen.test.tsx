import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteTrip } from '../../../store/trips/tripStore';
import { buildRig, buildTrip } from '../../../testing/builders';
import { renderApp, restartApp } from '../../../testing/renderApp';
import { buildLongSheetInput, buildSheetInput } from '../testing/sheetInput';

const stack = [{ name: 'Directions' as const, params: { tripId: 'trip-1' } }];
const baseName = 'Directions-Kingman-to-Holbrook';

function renderDirections({ trip, route } = buildSheetInput()) {
  return renderApp({ rig: buildRig({ rangeMi: 100 }), trips: [trip], routes: [route], stack });
}

test('acceptance check 9: the sheet renders fully in airplane mode after a restart', async () => {
  await renderDirections();
  await screen.findAllByText(/No fuel for/);

  await restartApp({ isConnected: false, stack });

  expect(await screen.findAllByText(/No fuel for/)).not.toHaveLength(0);
  expect(await screen.findByText(/Open Database License/)).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Kingman to Holbrook')).toBeOnTheScreen();
  expect(screen.getByText('Routed for 12′ 6″ high, 40 ft long, 8′ 6″ wide, 26,000 lb')).toBeOnTheScreen();
  expect(screen.getByText('Posted signs come first')).toBeOnTheScreen();
  expect(screen.getAllByText('Drive east on I-40.')).toHaveLength(3);
  expect(screen.getByText(/555-0142/)).toBeOnTheScreen();
});

test('Print sends all of 1,000 maneuvers', async () => {
  const { user, services } = await renderDirections(buildLongSheetInput(1000));

  await user.press(await screen.findByLabelText('Print'));

  expect(services.documents.printHtml).toHaveBeenCalledWith({
    baseName,
    html: expect.stringContaining('Turn onto Road 1000.'),
  });
});

test.each([
  ['PDF', 'sharePdf', { html: expect.stringContaining('Pine RV') }],
  ['GPX file', 'shareGpx', { xml: expect.stringContaining('<name>Pine RV</name>') }],
] as const)('Share sends a %s and closes the menu', async (name, method, content) => {
  const { user, services } = await renderDirections();

  await user.press(await screen.findByRole('button', { name: 'Share' }));
  await user.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(screen.queryByText('Share directions')).toBeNull());
  expect(services.documents[method]).toHaveBeenCalledWith({ baseName, ...content });
});

test('a failed share is shown', async () => {
  const { user, services } = await renderDirections();
  jest.mocked(services.documents.sharePdf).mockRejectedValue(new Error('No space left'));

  await user.press(await screen.findByRole('button', { name: 'Share' }));
  await user.press(screen.getByRole('button', { name: 'PDF' }));

  expect(await screen.findByText('We couldn’t share the directions')).toBeOnTheScreen();
});

test('a failed print is shown', async () => {
  const { user, services } = await renderDirections();
  jest.mocked(services.documents.printHtml).mockRejectedValue(new Error('No print service'));

  await user.press(await screen.findByRole('button', { name: 'Print' }));

  expect(await screen.findByText('We couldn’t print the directions')).toBeOnTheScreen();
});

test('a route that failed to download loads on retry', async () => {
  const { trip, route } = buildSheetInput();
  const { user, api } = await renderApp({ trips: [trip], stack });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setHandler('GET /routes/*', () => route);

  await user.press(retryButton);

  expect(await screen.findByText('Day 1')).toBeOnTheScreen();
});

test('a draft asks for a plan', async () => {
  await renderApp({ trips: [buildTrip()], stack });

  expect(screen.getByText('This trip has no route yet')).toBeOnTheScreen();
});

test('deleting the trip replaces the sheet with a notice', async () => {
  await renderDirections();

  await act(async () => deleteTrip('trip-1'));

  expect(screen.getByText('This trip is gone')).toBeOnTheScreen();
});
