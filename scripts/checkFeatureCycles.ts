// Fails if the directories under src/features/ import each other in a cycle.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { preProcessFile } from 'typescript';

const FEATURES_DIRECTORY = path.resolve(__dirname, '../src/features');

function isSourceFile(filePath: string): boolean {
  return /\.tsx?$/.test(filePath) && !/\.test\.|\btesting\//.test(filePath);
}

function listImportedFeatures(feature: string): string[] {
  const importedPaths = readdirSync(path.join(FEATURES_DIRECTORY, feature), { recursive: true, encoding: 'utf8' })
    .filter(isSourceFile)
    .flatMap((filePath) =>
      preProcessFile(readFileSync(path.join(FEATURES_DIRECTORY, feature, filePath), 'utf8'))
        .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
        .map(({ fileName }) => path.join(feature, path.dirname(filePath), fileName)),
    );
  const directoryNames = new Set(importedPaths.map((importedPath) => importedPath.split(path.sep)[0]));
  return [...directoryNames].filter((name) => name !== feature && name !== '..');
}

const importsByFeature = new Map(
  readdirSync(FEATURES_DIRECTORY).map((feature) => [feature, listImportedFeatures(feature)]),
);

function checkForCycle(feature: string, importers: string[]): void {
  const chain = [...importers, feature];
  if (importers.includes(feature)) {
    console.error(`Features import each other in a cycle: ${chain.slice(importers.indexOf(feature)).join(' -> ')}`);
    process.exit(1);
  }
  importsByFeature.get(feature)?.forEach((importedFeature) => checkForCycle(importedFeature, chain));
}

for (const feature of importsByFeature.keys()) {
  checkForCycle(feature, []);
}
console.log(`${importsByFeature.size} features, no import cycle`);
