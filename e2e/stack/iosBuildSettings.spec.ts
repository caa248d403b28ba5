import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/stack/cache';

const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');

function runBuildPhase(settings) {
  const env = {
    PATH: process.env.PATH,
    SRCROOT: IOS_DIRECTORY,
    TARGET_BUILD_DIR: test.info().outputPath(),
    UNLOCALIZED_RESOURCES_FOLDER_PATH: '.',
    CONFIGURATION: 'Release',
    GOOGLE_MAPS_API_KEY: 'test-key',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    ...settings,
  };
  return spawnSync(path.join(IOS_DIRECTORY, 'prepare-build.sh'), { env, encoding: 'utf8' });
}

for (const [name, value] of [
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  // An xcconfig file reads the rest of an unescaped address as a comment.
  ['EXPO_PUBLIC_API_URL', 'https:'],
  ['GOOGLE_MAPS_API_KEY', ''],
]) {
  test(`a release build fails with ${name}="${value}"`, () => {
    expect(runBuildPhase({ [name]: value })).toMatchObject({ status: 1, stderr: expect.stringContaining(name) });
  });
}

test('a debug build needs no API address', () => {
  expect(runBuildPhase({ CONFIGURATION: 'Debug', EXPO_PUBLIC_API_URL: '' }).status).toBe(0);
});

test("a release build contains the car display's icon font", () => {
  runBuildPhase({});

  expect(existsSync(test.info().outputPath('car_icons.ttf'))).toBe(true);
});
