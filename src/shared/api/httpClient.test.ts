import { AxiosError, type AxiosResponse } from 'axios';
import { buildHttpError, installFakeApi } from '../../testing/fakeApi';
import { resetState } from '../../testing/resetState';
import { OfflineError } from './ApiError';
import { getIsOffline } from './connection';
import { sendPublicRequest } from './httpClient';

afterEach(resetState);

function rejectWithPage(status: number, data: string) {
  return Promise.reject(
    new AxiosError(`Status ${status}`, undefined, undefined, undefined, { status, data } as AxiosResponse),
  );
}

test('a request without a response marks the app offline', async () => {
  installFakeApi().setReachable(false);

  await expect(sendPublicRequest({ url: '/health' })).rejects.toBeInstanceOf(OfflineError);

  expect(getIsOffline()).toBe(true);
});

test('the next response marks the app online again', async () => {
  const api = installFakeApi();
  api.setReachable(false);
  await sendPublicRequest({ url: '/health' }).catch(() => undefined);
  api.setReachable(true);

  await sendPublicRequest({ url: '/health' });

  expect(getIsOffline()).toBe(false);
});

test('a refusal carries the field message', async () => {
  installFakeApi({
    'POST /route': () => {
      throw buildHttpError(422, { fieldErrors: { 'rig.heightIn': 'Enter a height from 6 to 15 ft.' } });
    },
  });

  await expect(sendPublicRequest({ method: 'POST', url: '/route' })).rejects.toThrow('Enter a height from 6 to 15 ft.');
});

test.each([
  ['a captive portal page', () => '<html>Campground Wi-Fi</html>'],
  ['the 502 page of a proxy', () => rejectWithPage(502, '<html>Bad Gateway</html>')],
  ['an empty 503 response', () => rejectWithPage(503, '')],
])('%s counts as offline', async (_name, handler) => {
  installFakeApi({ 'GET /health': handler });

  await expect(sendPublicRequest({ url: '/health' })).rejects.toBeInstanceOf(OfflineError);

  expect(getIsOffline()).toBe(true);
});

test('a 503 from the server keeps its message', async () => {
  installFakeApi({ 'GET /health': () => Promise.reject(buildHttpError(503, { message: 'Try again in a minute.' })) });

  await expect(sendPublicRequest({ url: '/health' })).rejects.toThrow('Try again in a minute.');
});

test('the 4xx page of a proxy is not shown to the driver', async () => {
  installFakeApi({ 'GET /health': () => rejectWithPage(403, '<html>Forbidden</html>') });

  await expect(sendPublicRequest({ url: '/health' })).rejects.toThrow('Something went wrong on our side.');
});
