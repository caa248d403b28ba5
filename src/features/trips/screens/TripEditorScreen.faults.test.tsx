import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { useConnectionStore } from '../../../shared/api/connection';
import { listStoredRouteIds } from '../../../store/routes/routeStore';
import { buildTrip } from '../../../testing/builders';
import { getEditedTrip, pressButton, renderEditor } from '../testing/renderEditor';

const OFFLINE_MESSAGE = /^We can’t reach Pullthru/;

function rejectWithTimeout() {
  return Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED));
}

test('a Plan that timed out keeps the offline strip once the server responds to other requests', async () => {
  const { user } = await renderEditor(buildTrip(), { handlers: { 'POST /route': rejectWithTimeout } });
  await pressButton(user, 'Plan');
  await screen.findByText(OFFLINE_MESSAGE);

  await act(async () => useConnectionStore.setState({ isServerReachable: true }));

  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
});

describe.each([
  ['a timeout', rejectWithTimeout, OFFLINE_MESSAGE],
  ['a captive portal page', () => '<html>Campground Wi-Fi</html>', OFFLINE_MESSAGE],
  ['JSON of another shape', () => ({ status: 'ok' }), /^Something went wrong on our side/],
])('with %s as the response', (_fault, handler, expectedMessage) => {
  test('Plan shows the cause, keeps the trip and stores no route', async () => {
    const { user } = await renderEditor(buildTrip(), { handlers: { 'POST /route': handler } });

    await pressButton(user, 'Plan');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getEditedTrip()).toEqual(buildTrip());
    expect(await listStoredRouteIds()).toEqual([]);
  });

  test('the search shows the cause and keeps the query', async () => {
    const { user } = await renderEditor(buildTrip(), { handlers: { 'GET /geocode': handler } });
    await pressButton(user, 'Add a stop');

    await user.paste(screen.getByRole('searchbox'), 'Flag');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Flag');
  });
});
