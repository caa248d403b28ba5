import { isUnauthorized, sendWithToken } from './sendRequest';
import { saveUnrevokedTokens, useSessionStore } from './sessionStore';

/** Stores the current token until the server confirms its revocation, so that signing out works offline. */
export async function queueRevocation(): Promise<void> {
  const { credentials, unrevokedTokens } = useSessionStore.getState();
  if (credentials !== null) {
    await saveUnrevokedTokens([...unrevokedTokens, credentials.token]);
  }
}

async function revokeToken(token: string): Promise<void> {
  try {
    await sendWithToken({ method: 'POST', url: '/auth/sign-out' }, token);
  } catch (error) {
    if (!isUnauthorized(error)) {
      throw error;
    }
  }
  await saveUnrevokedTokens(useSessionStore.getState().unrevokedTokens.filter((other) => other !== token));
}

/** Never rejects: a token whose request fails stays queued. */
export async function sendRevocations(): Promise<void> {
  await Promise.allSettled(useSessionStore.getState().unrevokedTokens.map(revokeToken));
}
