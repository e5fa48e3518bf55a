// Usage: tsx scripts/checkExports.ts EXPORT_DIRECTORY…
// Fails if a production export contains a file from dev/ or is too large.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '../src/utils/collections';

const MAX_EXPORT_SIZE_MB = 35;

function checkExport(exportDirectory: string): void {
  const filePaths = readdirSync(exportDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
  const sourceMapPaths = filePaths.filter(filePath =>
    filePath.endsWith('.map'),
  );
  const shippedPaths = filePaths.filter(filePath => !filePath.endsWith('.map'));

  const sourcePaths: string[] = sourceMapPaths.flatMap(
    filePath => JSON.parse(readFileSync(filePath, 'utf8')).sources,
  );
  assert(
    sourcePaths.includes('/App.tsx'),
    `${exportDirectory}: the source maps do not list /App.tsx`,
  );
  const devPaths = sourcePaths.filter(source => source.startsWith('/dev/'));
  assert(devPaths.length === 0, `${exportDirectory} contains ${devPaths}`);

  const sizeMb = sumBy(shippedPaths, filePath => statSync(filePath).size) / 1e6;
  const summary = `${exportDirectory}: ${sizeMb.toFixed(1)} MB`;
  assert(
    sizeMb <= MAX_EXPORT_SIZE_MB,
    `${summary} exceeds ${MAX_EXPORT_SIZE_MB} MB`,
  );
  console.log(`${summary}, no file from dev/`);
}

process.argv.slice(2).forEach(checkExport);
