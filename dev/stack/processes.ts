import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_DIRECTORY } from './cache';
import { type Service, SetupError } from './service';

export type Environment = Record<string, string | undefined>;

interface ProcessOptions extends Omit<SpawnOptions, 'env'> {
  /** Added to this process's environment. An undefined value removes the variable. */
  environment?: Environment;
}

export interface ProcessService extends Service {
  childProcess: ChildProcess;
}

interface ProcessServiceOptions extends ProcessOptions {
  command: string;
  args: string[];
  url: string;
  /** Path under `url` that answers with a success status once the service is ready. */
  readinessPath: string;
}

const STOP_TIMEOUT_MS = 10_000;
const READY_TIMEOUT_MS = 300_000;
const READY_POLL_INTERVAL_MS = 50;

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill()));

/** Starts a child process that is terminated, at the latest, when this process exits. */
export async function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<ChildProcess> {
  const { environment, ...spawnOptions } = options;
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...environment },
    ...spawnOptions,
  });
  await once(child, 'spawn');
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

export function describeExit(child: ChildProcess): string {
  return `${path.basename(child.spawnfile)} exited with ${child.signalCode ?? `code ${child.exitCode}`}`;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (runningProcesses.has(child)) {
    await once(child, 'exit');
  }
}

/** Rejects with `failureMessage` unless `child` exits with code 0. */
export async function waitForSuccess(child: ChildProcess, failureMessage: string): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw new SetupError(`${failureMessage} (${describeExit(child)})`);
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill();
  await waitForExit(child);
  clearTimeout(killTimer);
}

/** Polls `url` until it answers with a success status. Rejects if `child` exits first. */
async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  const signal = AbortSignal.timeout(READY_TIMEOUT_MS);
  while (runningProcesses.has(child) && !signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(READY_POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new SetupError(`${url} did not become ready: see the output above (${describeExit(child)})`);
}

export async function startProcessService(options: ProcessServiceOptions): Promise<ProcessService> {
  const { command, args, url, readinessPath, ...processOptions } = options;
  const childProcess = await startProcess(command, args, processOptions);
  await waitUntilReady(childProcess, url + readinessPath);
  return { url, childProcess, stop: () => stopProcess(childProcess) };
}
