import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Stoppable {
  stop(): Promise<void>;
}

export interface Service extends Stoppable {
  url: string;
}

/** An error whose one-line message tells the developer what to do. It is printed without a stack trace. */
export class SetupError extends Error {}

/** Resources that stop together, in the reverse order of their start. */
export class ServiceGroup implements Stoppable {
  private readonly members: Stoppable[] = [];

  add<Member extends Stoppable>(member: Member): Member {
    this.members.push(member);
    return member;
  }

  async stop(): Promise<void> {
    for (const member of this.members.splice(0).reverse()) {
      await member.stop();
    }
  }
}

/** Runs `start` with a new group. If `start` rejects, the members added so far are stopped. */
export async function startGroup<Result>(start: (group: ServiceGroup) => Promise<Result>): Promise<Result & Stoppable> {
  const group = new ServiceGroup();
  try {
    return { ...(await start(group)), stop: () => group.stop() };
  } catch (error) {
    await group.stop();
    throw error;
  }
}

/** Listens on `port` of the loopback interface, or on a free port if `port` is 0, and returns `host:port`. */
export async function listenOnLoopback(server: Server, port: number): Promise<string> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

export async function startHttpService(app: Hono, port = 0): Promise<Service> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  // Idle connections stay open: closing one races with a client that is about to reuse it.
  server.keepAliveTimeout = 0;
  return {
    url: `http://${await listenOnLoopback(server, port)}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
