import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../../shared/api/ApiError';
import { sendPublicRequest } from '../../shared/api/httpClient';
import { acquireToken, discardToken } from './sessionStore';

function sendWithToken<ResponseBody>(config: AxiosRequestConfig, token: string): Promise<ResponseBody> {
  return sendPublicRequest({ ...config, headers: { Authorization: `Bearer ${token}` } });
}

/** Sends a request with the session's bearer token. Rejects with `ApiError` or `OfflineError`. */
export async function sendRequest<ResponseBody>(config: AxiosRequestConfig): Promise<ResponseBody> {
  const token = await acquireToken();
  try {
    return await sendWithToken(config, token);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error;
    }
    discardToken(token);
    return sendWithToken(config, await acquireToken());
  }
}
