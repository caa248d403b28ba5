import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  EMAIL,
  expireSession,
  listServerTitles,
  OTHER_EMAIL,
  renameTrip,
  renderSignedIn,
  runSync,
  TRIP,
  writeFromOtherPhone,
} from '../../../testing/accountSteps';
import { buildRig } from '../../../testing/builders';
import { SIGN_IN_CODE } from '../../../testing/fakeAccountServer';
import { buildHttpError, buildNetworkError } from '../../../testing/fakeApi';
import { renderApp, type RenderedApp } from '../../../testing/renderApp';

const SIGNED_IN_TEXT = `Signed in as ${EMAIL}`;

function renderSignIn() {
  return renderApp({ trips: [TRIP], stack: [{ name: 'SignIn' }] });
}

async function submitEmail({ user }: RenderedApp, email = EMAIL) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function typeCode({ user }: RenderedApp, code = SIGN_IN_CODE) {
  await user.type(await screen.findByLabelText('6-digit code'), code.slice(0, -1), { skipBlur: true });
  // The last digit can remove the input, which user.type does not allow for.
  await act(async () => fireEvent.changeText(screen.getByLabelText('6-digit code'), code));
}

test('capitals and stray spaces in the address are normalized', async () => {
  const app = await renderSignIn();

  await submitEmail(app, ' Driver@Example.COM\u00a0');

  expect(app.api.getRequests('POST /auth/code')).toMatchObject([{ body: { email: EMAIL } }]);
});

test('a malformed address gets a field message', async () => {
  await submitEmail(await renderSignIn(), 'driver@example');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email address like name@example.com.');
});

test('a rate limit shows the message of the server', async () => {
  const app = await renderSignIn();
  const message = 'Too many sign-in attempts. Try again in 5 minutes.';
  app.api.setHandler('POST /auth/code', () => Promise.reject(buildHttpError(429, { message })));

  await submitEmail(app);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a code that arrives despite a lost response can be entered', async () => {
  const app = await renderSignIn();
  app.api.setHandler('POST /auth/code', () => Promise.reject(buildNetworkError()));
  await submitEmail(app);

  await app.user.press(await screen.findByRole('button', { name: 'I already have a code' }));
  await typeCode(app);

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeOnTheScreen();
});

test('the sixth digit signs in and moves the trips of the guest into the account', async () => {
  const app = await renderSignIn();
  await runSync();
  await submitEmail(app);

  await typeCode(app);

  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
  expect(listServerTitles()).toEqual(['Canyon week']);
  expect(app.api.getRequests('PUT /trips')).toHaveLength(1);
});

test('a wrong code shows its message and clears the field', async () => {
  const app = await renderSignIn();
  await submitEmail(app);

  await typeCode(app, '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code typed without a signal can be submitted again', async () => {
  const app = await renderSignIn();
  await submitEmail(app);
  app.api.setReachable(false);
  await typeCode(app);
  await screen.findByText('We couldn’t sign you in');
  app.api.setReachable(true);

  await app.user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeOnTheScreen();
});

test('Resend requests another code for the same address', async () => {
  const app = await renderSignIn();
  await submitEmail(app);

  await app.user.press(await screen.findByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText(/New code sent/)).toBeOnTheScreen();
  expect(app.api.getRequests('POST /auth/code').map(({ body }) => body.email)).toEqual([EMAIL, EMAIL]);
});

test('Change returns to the typed address', async () => {
  const app = await renderSignIn();
  await submitEmail(app);

  await app.user.press(await screen.findByRole('button', { name: 'Change email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('signing in from onboarding opens the trips of the account', async () => {
  writeFromOtherPhone('rigs', 'rig-1', buildRig());
  writeFromOtherPhone('trips', TRIP.id, TRIP);
  const app = await renderApp({ rig: null });
  await app.user.press(screen.getByRole('link', { name: /Sign in/ }));
  await submitEmail(app);

  await typeCode(app);

  expect(await screen.findByText('Canyon week')).toBeOnTheScreen();
});

test('onboarding names an account that has no rig yet', async () => {
  await renderSignedIn({ rig: null, trips: [] });

  expect(screen.getByRole('link', { name: `Your account is ${EMAIL}. Change` })).toBeOnTheScreen();
});

test('another address after an expired session asks before unsent changes are lost', async () => {
  const app = await renderSignedIn();
  await expireSession();
  await renameTrip('Unsent edit');

  await submitEmail(app, OTHER_EMAIL);

  expect(screen.getByText('1 change hasn’t synced yet and will be lost.')).toBeOnTheScreen();
  expect(app.api.getRequests('POST /auth/code')).toEqual([]);
});

test('another address asks before synced trips are removed from the phone', async () => {
  const app = await renderSignedIn();
  await expireSession();

  await submitEmail(app, OTHER_EMAIL);

  expect(screen.getByText(`The rig and trips of ${EMAIL} will be removed from this phone.`)).toBeOnTheScreen();
});
