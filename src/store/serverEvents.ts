import { z } from 'zod';
import { getIsOffline, useConnectionStore } from '../shared/api/connection';
import type { ServerEvent } from '../shared/api/types';
import type { Unsubscribe } from '../shared/services/device';
import { useSessionStore } from './session/sessionStore';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;

const serverEventSchema: z.ZodType<ServerEvent> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stops_changed'), routeId: z.string() }),
  z.object({ kind: z.literal('account_changed') }),
  z.object({ kind: z.literal('resync') }),
]);

const listeners = new Set<(event: ServerEvent) => void>();

/** Events only prompt a refetch: callers must also work when none arrives. */
export function subscribeToServerEvents(listener: (event: ServerEvent) => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function notifyListeners(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}

function handleMessage({ data }: { data?: unknown }): void {
  const event = serverEventSchema.safeParse(JSON.parse(String(data))).data;
  if (event !== undefined) {
    notifyListeners(event);
  }
}

/** Keeps one WebSocket open for `token`, reconnecting with exponential backoff. */
function connectWithToken(apiUrl: string, token: string): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  const openSocket = (): void => {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`, ['bearer', token]);
    socket.onmessage = handleMessage;
    socket.onopen = (): void => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      notifyListeners({ kind: 'resync' });
    };
    socket.onclose = ({ code }): void => {
      if (code === SESSION_REVOKED_CLOSE_CODE) {
        // The refetch gets a 401, which ends the session on this phone.
        notifyListeners({ kind: 'resync' });
      }
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  };

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** Listens for the current session's events whenever the app is online. */
export function startServerEvents(apiUrl: string): Unsubscribe {
  let connectedToken: string | null = null;
  let disconnect: Unsubscribe | undefined;

  const updateConnection = (): void => {
    const token = getIsOffline() ? null : (useSessionStore.getState().credentials?.token ?? null);
    if (token !== connectedToken) {
      disconnect?.();
      connectedToken = token;
      disconnect = token === null ? undefined : connectWithToken(apiUrl, token);
    }
  };

  const unsubscribeSession = useSessionStore.subscribe(updateConnection);
  const unsubscribeConnection = useConnectionStore.subscribe(updateConnection);
  updateConnection();
  return () => {
    unsubscribeSession();
    unsubscribeConnection();
    disconnect?.();
  };
}
