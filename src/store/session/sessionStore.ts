import { create } from 'zustand';
import type { SecureStorageService } from '../../shared/services/device';
import { createPersistedStore } from '../persistedStore';

const CREDENTIALS_KEY = 'credentials';
const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';

export interface Credentials {
  accountId: string;
  token: string;
}

interface Account {
  accountId: string | null;
  /** Null for a guest. */
  email: string | null;
}

interface SessionState {
  /** Null before the first session and after a 401. */
  credentials: Credentials | null;
  /** A guest's token that plans routes during guidance while the account's session is expired. */
  guidanceToken: string | null;
  /** Tokens of signed-out sessions that the server may still accept. */
  unrevokedTokens: string[];
  /** Incremented when the account's data is erased. Work that began in an earlier generation must store nothing. */
  generation: number;
  isErasing: boolean;
}

/** The owner of the `account/` keys. It outlives an expired session. */
export const useAccountStore = createPersistedStore<Account>('device/account', { accountId: null, email: null });

export const useSessionStore = create<SessionState>(() => ({
  credentials: null,
  guidanceToken: null,
  unrevokedTokens: [],
  generation: 0,
  isErasing: false,
}));

let credentialStorage: SecureStorageService;

async function readSecureItem<Value>(key: string): Promise<Value | null> {
  const json = await credentialStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

/** Requires a hydrated `useAccountStore`. */
export async function hydrateSession(secureStorage: SecureStorageService): Promise<void> {
  credentialStorage = secureStorage;
  useSessionStore.setState({ unrevokedTokens: (await readSecureItem<string[]>(UNREVOKED_TOKENS_KEY)) ?? [] });
  const credentials = await readSecureItem<Credentials>(CREDENTIALS_KEY);
  // The iOS keychain keeps the credentials of an earlier installation.
  if (credentials?.accountId === useAccountStore.getState().accountId) {
    useSessionStore.setState({ credentials });
  }
}

export async function saveSession({ accountId, token }: Credentials, email: string | null): Promise<void> {
  const credentials = { accountId, token };
  await credentialStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  useSessionStore.setState({ credentials, guidanceToken: null });
  useAccountStore.setState({ accountId, email });
}

export async function removeCredentials(): Promise<void> {
  useSessionStore.setState({ credentials: null, guidanceToken: null });
  await credentialStorage.removeItem(CREDENTIALS_KEY);
}

export async function saveUnrevokedTokens(unrevokedTokens: string[]): Promise<void> {
  useSessionStore.setState({ unrevokedTokens });
  await credentialStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(unrevokedTokens));
}

/** The signed-in driver's address, also while the session is expired. Null for a guest. */
export function useAccountEmail(): string | null {
  return useAccountStore((account) => account.email);
}

function isSessionExpired({ credentials, isErasing }: SessionState, email: string | null): boolean {
  return email !== null && credentials === null && !isErasing;
}

/** True from a signed-in driver's 401 until the next sign-in or sign-out. */
export function getIsSessionExpired(): boolean {
  return isSessionExpired(useSessionStore.getState(), useAccountStore.getState().email);
}

export function useIsSessionExpired(): boolean {
  const email = useAccountEmail();
  return useSessionStore((session) => isSessionExpired(session, email));
}
