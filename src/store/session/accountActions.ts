import { sendPublicRequest } from '../../shared/api/httpClient';
import { queryClient } from '../../shared/api/queryClient';
import type { AccountSession, CodeRequest, VerifyRequest } from '../../shared/api/types';
import { resetPersistedStores } from '../persistedStore';
import { eraseRecords } from '../storage';
import { useTripStore } from '../trips/tripStore';
import { runWithSessionLock } from './acquireCredentials';
import { queueRevocation } from './revocations';
import { runWithToken, sendWithToken } from './sendRequest';
import { removeCredentials, saveSession, useAccountStore, useSessionStore } from './sessionStore';

/** The owner is cleared last. An interrupted erasure leaves an expired session, whose data no other account gets. */
async function eraseAccountData(): Promise<void> {
  useSessionStore.setState(({ generation }) => ({ generation: generation + 1, isErasing: true }));
  try {
    await removeCredentials();
    resetPersistedStores('account/');
    useTripStore.setState(useTripStore.getInitialState());
    await eraseRecords('account/');
    useAccountStore.setState(useAccountStore.getInitialState());
  } finally {
    queryClient.clear();
    useSessionStore.setState({ isErasing: false });
  }
}

/** True when signing in as the normalized `email` erases another account's data from this phone. */
export function isOtherAccount(email: string): boolean {
  const currentEmail = useAccountStore.getState().email;
  return currentEmail !== null && currentEmail !== email;
}

export async function requestSignInCode(data: CodeRequest): Promise<void> {
  await sendPublicRequest({ method: 'POST', url: '/auth/code', data });
}

/** The request carries the guest's token, which makes the server move the guest's data into the account. */
export function signIn(data: VerifyRequest): Promise<void> {
  return runWithSessionLock(async () => {
    const { credentials, guidanceToken } = useSessionStore.getState();
    const session = await sendWithToken<AccountSession>(
      { method: 'POST', url: '/auth/verify', data },
      credentials?.token ?? guidanceToken,
    );
    if (useAccountStore.getState().email !== null) {
      await queueRevocation();
    }
    if (isOtherAccount(session.email)) {
      await eraseAccountData();
    }
    await saveSession(session, session.email);
  });
}

/** Also works offline. The next sync revokes the server's session. */
export function signOut(): Promise<void> {
  return runWithSessionLock(() => queueRevocation().then(eraseAccountData));
}

/** Erases nothing on the phone unless the server confirms the deletion. */
export function deleteAccount(): Promise<void> {
  const config = { method: 'DELETE', url: '/account' };
  return runWithToken(config, (token) =>
    // Without the lock, a deleted guest could be renewed and upload its data before the response arrives.
    runWithSessionLock(() => sendWithToken(config, token).then(eraseAccountData)),
  );
}
