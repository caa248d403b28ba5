import type { ServerEvent } from '../shared/api/types';

const openSockets = new Set<FakeWebSocket>();

export class FakeWebSocket {
  onmessage: ((message: { data: string }) => void) | null = null;

  constructor() {
    openSockets.add(this);
  }

  close(): void {
    openSockets.delete(this);
  }
}

export function emitServerEvent(event: ServerEvent): void {
  openSockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) }));
}
