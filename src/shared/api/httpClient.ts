import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError, OfflineError } from './ApiError';
import { useConnectionStore } from './connection';

const REQUEST_TIMEOUT_MS = 10_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  // A success status with a body that is not JSON must reject instead of resolving with text.
  transitional: { silentJSONParsing: false },
});

/** Sends a request without a session token. Rejects with `ApiError` or `OfflineError`. */
export async function sendPublicRequest<ResponseBody>(config: AxiosRequestConfig): Promise<ResponseBody> {
  try {
    const response = await httpClient.request<ResponseBody>(config);
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const { response } = error;
    if (isCancel(error)) {
      throw error;
    }
    useConnectionStore.setState({ isServerReachable: response !== undefined });
    throw response === undefined ? new OfflineError() : new ApiError(response.status, response.data);
  }
}
