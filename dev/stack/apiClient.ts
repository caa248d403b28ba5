import { type AxiosInstance, create } from 'axios';

/** Returns a client that sends the token of a new guest session. */
export async function createGuestClient(serverUrl: string): Promise<AxiosInstance> {
  const client = create({ baseURL: serverUrl, proxy: false });
  const { data } = await client.post<{ token: string }>('/auth/guest');
  client.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return client;
}
