import { create } from 'zustand';
import { sendPublicRequest } from '../../shared/api/httpClient';
import type { SecureStorageService } from '../../shared/services/device';

const SECURE_STORAGE_KEY = 'session';

export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

let tokenStorage: SecureStorageService | null = null;
let pendingGuestToken: Promise<string> | null = null;

export async function hydrateSession(secureStorage: SecureStorageService): Promise<void> {
  tokenStorage = secureStorage;
  useSessionStore.setState({ token: await secureStorage.getItem(SECURE_STORAGE_KEY) });
}

async function createGuestSession(): Promise<string> {
  const { token } = await sendPublicRequest<{ token: string }>({ method: 'POST', url: '/auth/guest' });
  await tokenStorage?.setItem(SECURE_STORAGE_KEY, token);
  useSessionStore.setState({ token });
  return token;
}

/** Returns the session's token, creating a guest session if there is none. */
export async function acquireToken(): Promise<string> {
  const { token } = useSessionStore.getState();
  if (token !== null) {
    return token;
  }
  pendingGuestToken ??= createGuestSession().finally(() => {
    pendingGuestToken = null;
  });
  return pendingGuestToken;
}

export function discardToken(token: string): void {
  if (useSessionStore.getState().token === token) {
    useSessionStore.setState({ token: null });
  }
}
