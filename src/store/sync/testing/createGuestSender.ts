import { sendPublicRequest } from '../../../shared/api/httpClient';
import type { RequestSender } from '../remoteCollections';

/** Returns a sender for a new, empty account on the server that `httpClient` reaches with `baseConfig`. */
export async function createGuestSender(baseConfig: Parameters<RequestSender>[0] = {}): Promise<RequestSender> {
  const { token } = await sendPublicRequest<{ token: string }>({ ...baseConfig, method: 'POST', url: '/auth/guest' });
  return (config) => sendPublicRequest({ ...baseConfig, ...config, headers: { Authorization: `Bearer ${token}` } });
}
