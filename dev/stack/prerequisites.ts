import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { isIP } from 'node:net';
import { findFreePort } from './ports';
import { SetupError } from './service';

const ROUTER_PLATFORMS = ['linux-x64', 'linux-arm64', 'darwin-arm64'];
const MAX_PORT = 65_535;
const REQUIRED_COMMANDS = {
  cargo: 'install Rust from https://rustup.rs',
  cc: "install a C compiler (Debian's build-essential, or Apple's command line tools)",
};

export function checkToolchain(): void {
  const platform = `${process.platform}-${process.arch}`;
  if (!ROUTER_PLATFORMS.includes(platform)) {
    throw new SetupError(`The router has no build for ${platform}: use Linux, WSL or a Mac with Apple silicon`);
  }
  for (const [command, instruction] of Object.entries(REQUIRED_COMMANDS)) {
    if (spawnSync(command, ['--version']).status !== 0) {
      throw new SetupError(`Cannot run ${command}: ${instruction}`);
    }
  }
}

export function checkExtractPath(extractPath: string): void {
  if (!statSync(extractPath, { throwIfNoEntry: false })?.isFile()) {
    throw new SetupError(`${extractPath} is not a file: set OSM_EXTRACT_PATH to an .osm.pbf file, or unset it`);
  }
}

/** Rejects unless `address`, an IP address and a port that `settingName` configures, can be listened on. */
export async function checkAddressIsFree(address: string, settingName: string): Promise<void> {
  const [, host = '', portText] = /^\[?(.*?)\]?:(\d+)$/.exec(address) ?? [];
  const port = Number(portText);
  if (!isIP(host) || port < 1 || port > MAX_PORT) {
    throw new SetupError(`${address} is not an IP address with a port from 1 to ${MAX_PORT}: correct ${settingName}`);
  }
  if ((await findFreePort(port, host).catch(() => null)) !== port) {
    throw new SetupError(`Cannot listen on ${address}: stop the program that uses it, or change ${settingName}`);
  }
}
