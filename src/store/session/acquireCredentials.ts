import pLimit from 'p-limit';
import { t } from '../../i18n';
import { UserFacingError } from '../../shared/api/ApiError';
import { sendPublicRequest } from '../../shared/api/httpClient';
import type { GuestSession } from '../../shared/api/types';
import { getIsSessionExpired, saveSession, useSessionStore, type Credentials } from './sessionStore';

/** Runs session changes one at a time, so that a guest's renewal cannot overwrite a concurrent sign-in. */
export const runWithSessionLock = pLimit(1);

function createGuest(): Promise<GuestSession> {
  return sendPublicRequest({ method: 'POST', url: '/auth/guest' });
}

async function startGuestSession(): Promise<Credentials> {
  if (getIsSessionExpired()) {
    throw new UserFacingError(t('account.sessionExpiredError'));
  }
  const credentials = await createGuest();
  await saveSession(credentials, null);
  return credentials;
}

/** Shared by concurrent callers, so that all of them fail within one request timeout. */
let pendingCredentials: Promise<Credentials> | null = null;

/** Creates a guest session if there is none. Rejects while a signed-in driver's session is expired. */
export async function acquireCredentials(): Promise<Credentials> {
  const { credentials } = useSessionStore.getState();
  if (credentials !== null) {
    return credentials;
  }
  pendingCredentials ??= runWithSessionLock(
    () => useSessionStore.getState().credentials ?? startGuestSession(),
  ).finally(() => {
    pendingCredentials = null;
  });
  return pendingCredentials;
}

export async function acquireGuidanceToken(): Promise<string> {
  const guidanceToken = useSessionStore.getState().guidanceToken ?? (await createGuest()).token;
  useSessionStore.setState({ guidanceToken });
  return guidanceToken;
}
