import { buildHttpError, installFakeApi } from '../../testing/fakeApi';
import { resetState } from '../../testing/resetState';
import { ApiError, OfflineError } from './ApiError';
import { getIsOffline } from './connection';
import { sendPublicRequest } from './httpClient';

afterEach(resetState);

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

test('a proxy error page is not shown to the driver', () => {
  expect(new ApiError(502, '<html>Bad Gateway</html>').message).toBe(
    'Something went wrong on our side. Try again in a moment.',
  );
});
