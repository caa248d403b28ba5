import type { Stack } from '.';
import { type Environment, type ProcessService, startProcessService } from './processes';
import { LOOPBACK_HOST } from './service';

interface MetroOptions {
  port: number;
  stack: Stack;
  /** Which data the app labels as invented. */
  sampleData: string[];
  environment?: Environment;
}

/** Returns the server's `CORS_ALLOWED_ORIGIN` for a preview on `port`. */
export function formatPreviewOrigins(port: number): string {
  return `http://localhost:${port},http://${LOOPBACK_HOST}:${port}`;
}

/** Starts the Metro server that serves the browser preview and debug builds of the app. */
export function startMetro({ port, stack, sampleData, environment }: MetroOptions): Promise<ProcessService> {
  return startProcessService({
    command: 'npm',
    args: ['run', '--silent', 'dev:app', '--', '--port', String(port)],
    environment: {
      EXPO_PUBLIC_API_URL: stack.server.url,
      EXPO_PUBLIC_TILE_URL: stack.router.url,
      EXPO_PUBLIC_SAMPLE_DATA: sampleData.join(),
      ...environment,
    },
    url: `http://localhost:${port}`,
    readinessPath: '/status',
  });
}
