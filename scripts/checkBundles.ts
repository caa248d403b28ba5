// Fails if a production bundle in dist/ contains development, test or browser code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(bench|dev|e2e)\//,
  /^\/src\/(.*\/)?testing\//,
  /^\/node_modules\/(maplibre-gl|react-native-web)\//,
];

function readBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(sourceMapName, `${directory} has no source map`);
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  assert(sources.includes('/index.ts'), `The ${platform} bundle lacks index.ts`);
  assert.deepEqual(forbiddenSources, []);
  console.log(`${platform}: ${sources.length} modules, none for development only`);
}
