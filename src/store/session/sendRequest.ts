import type { AxiosRequestConfig } from 'axios';
import { t } from '../../i18n';
import { ApiError, UserFacingError } from '../../shared/api/ApiError';
import { sendPublicRequest } from '../../shared/api/httpClient';
import { getIsGuidanceRunning } from '../guidance/guidedTrip';
import { acquireCredentials, acquireGuidanceToken, runWithSessionLock } from './acquireCredentials';
import { getIsSessionExpired, removeCredentials, useSessionStore } from './sessionStore';

export function sendWithToken<ResponseBody>(config: AxiosRequestConfig, token: string | null): Promise<ResponseBody> {
  return sendPublicRequest({ ...config, headers: token === null ? {} : { Authorization: `Bearer ${token}` } });
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

async function acquireToken({ url }: AxiosRequestConfig): Promise<string> {
  // A driver cannot sign in while driving, and still needs a new route after a missed turn.
  if (url === '/route' && getIsSessionExpired() && getIsGuidanceRunning()) {
    return acquireGuidanceToken();
  }
  return (await acquireCredentials()).token;
}

function discardToken(token: string): Promise<void> {
  return runWithSessionLock(async () => {
    const { credentials, guidanceToken } = useSessionStore.getState();
    if (token === (credentials?.token ?? guidanceToken)) {
      await removeCredentials();
    }
  });
}

/** Calls `send` with the token for `config`. After a 401 it repeats the call once, with a guest's renewed token. */
export async function runWithToken<Result>(
  config: AxiosRequestConfig,
  send: (token: string) => Promise<Result>,
): Promise<Result> {
  const token = await acquireToken(config);
  try {
    return await send(token);
  } catch (error) {
    if (!isUnauthorized(error)) {
      throw error;
    }
    await discardToken(token);
    return send(await acquireToken(config));
  }
}

/**
 * Sends a request with the session's bearer token.
 * Rejects with a `UserFacingError`, also when the account's data was erased during the request.
 */
export async function sendRequest<ResponseBody>(config: AxiosRequestConfig): Promise<ResponseBody> {
  const { generation } = useSessionStore.getState();

  const assertSameGeneration = (): void => {
    const session = useSessionStore.getState();
    if (session.isErasing || session.generation !== generation) {
      throw new UserFacingError(t('account.signOut.done'));
    }
  };
  const sendInGeneration = (token: string): Promise<ResponseBody> => {
    assertSameGeneration();
    return sendWithToken<ResponseBody>(config, token).finally(assertSameGeneration);
  };

  assertSameGeneration();
  return runWithToken(config, sendInGeneration);
}
