import { AxiosError, type AxiosResponse } from 'axios';

export function buildHttpError(status: number, body: object = {}): AxiosError {
  const data = { code: 'test_error', message: `Status ${status}`, fieldErrors: {}, ...body };
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, { status, data } as AxiosResponse);
}

export function buildNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
