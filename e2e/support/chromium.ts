import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath.split(path.delimiter).map((directory) => path.join(directory, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    console.error('chromium is not on PATH: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable');
    process.exit(1);
  }
  return executablePath;
}

export function buildLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', ...extraArgs],
  };
}
