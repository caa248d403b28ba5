import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, isErrorBody, OfflineError } from './ApiError';
import { useConnectionStore } from './connection';

const REQUEST_TIMEOUT_MS = 10_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  // A success status with a body that is not JSON must reject instead of resolving with text.
  transitional: { silentJSONParsing: false },
});

/** True for a captive portal's page, and for a proxy's 5xx while the server is down. A proxy's 4xx concerns one request. */
function isConnectionFailure({ status, data }: AxiosResponse): boolean {
  return !isErrorBody(data) && (status < 400 || status >= 500);
}

/** Sends a request without a session token. Rejects with `ApiError` or `OfflineError`. */
export async function sendPublicRequest<ResponseBody>(config: AxiosRequestConfig): Promise<ResponseBody> {
  try {
    const response = await httpClient.request<ResponseBody>(config);
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    const failure = isAxiosError(error) ? error : null;
    if (failure === null || isCancel(error)) {
      throw error;
    }
    const { response } = failure;
    const isServerReachable = response !== undefined && !isConnectionFailure(response);
    useConnectionStore.setState({ isServerReachable });
    throw isServerReachable ? new ApiError(response.status, response.data) : new OfflineError();
  }
}
