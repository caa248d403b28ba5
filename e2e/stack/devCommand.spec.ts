import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { expect, test } from '@playwright/test';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { findFreePort } from '../../dev/stack/ports';
import { startProcess, waitForExit } from '../../dev/stack/processes';
import { listenOnLoopback, ServiceGroup } from '../../dev/stack/service';
import { STACK_START_TIMEOUT_MS } from '../support/fixtures';

const resources = new ServiceGroup();

test.afterEach(() => resources.stop());

async function startDevCommand(settings) {
  const environment = {
    BIND_ADDRESS: `127.0.0.1:${await findFreePort()}`,
    METRO_PORT: String(await findFreePort()),
    ...settings,
  };
  const child = await startProcess('npm', ['run', '--silent', 'dev'], {
    environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const command = resources.add({
    child,
    output: '',
    stop: () => {
      child.kill('SIGINT');
      return waitForExit(child);
    },
  });
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (command.output += chunk)));
  return command;
}

async function expectOneLineFailure(settings, expectedText) {
  const command = await startDevCommand(settings);

  await new Promise((resolve) => command.child.on('close', resolve));

  expect(command.output.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(command.child.exitCode).toBe(1);
}

test('a missing Rust toolchain is reported in one line', async () => {
  writeFileSync(test.info().outputPath('cargo'), '#!/bin/sh\nexit 127\n', { mode: 0o755 });

  await expectOneLineFailure({ PATH: `${test.info().outputPath()}:${process.env.PATH}` }, 'install Rust');
});

test('an unreachable database is reported in one line', async () => {
  await expectOneLineFailure(
    { DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/absent` },
    'set DATABASE_URL',
  );
});

test('a missing extract is reported in one line', async () => {
  await expectOneLineFailure({ OSM_EXTRACT_PATH: 'absent.osm.pbf' }, 'absent.osm.pbf is not a file');
});

test('a malformed address is reported in one line', async () => {
  await expectOneLineFailure({ BIND_ADDRESS: '8080' }, 'correct BIND_ADDRESS');
});

test('a busy port is reported in one line', async () => {
  const server = createServer();
  resources.add({ stop: async () => void server.close() });
  const address = await listenOnLoopback(server, 0);

  await expectOneLineFailure({ BIND_ADDRESS: address }, `Cannot listen on ${address}`);
});

test('an interrupt stops every service whose address was printed', async () => {
  test.setTimeout(STACK_START_TIMEOUT_MS);
  const command = await startDevCommand({ DATABASE_URL: resources.add(await createTemporaryDatabase()).url });
  const isStartFinished = () => command.child.exitCode !== null || command.output.includes('sample region (');
  await expect.poll(isStartFinished, { timeout: STACK_START_TIMEOUT_MS }).toBe(true);
  const urls = [...new Set(command.output.split('Pullthru is running')[1]?.match(/http:\/\/[\w.]+:\d+/g))];
  const countListeners = async () =>
    (await Promise.allSettled(urls.map((url) => fetch(url)))).filter(({ value }) => value).length;
  expect(await countListeners(), command.output).toBe(5);

  await command.stop();

  await expect.poll(countListeners).toBe(0);
});
