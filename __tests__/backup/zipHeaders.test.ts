import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readZipDirectory } from '../../src/backup/utils/zipHeaders';

test('reads the directory of a ZIP64 file', () => {
  // Made with `zip -fz`, since JSZip cannot write ZIP64.
  const zipBytes = readFileSync(path.join(__dirname, '../fixtures/zip64.zip'));

  expect(readZipDirectory(zipBytes)).toEqual([
    { path: 'a.txt', unpackedSize: 5, isEncrypted: false },
    { path: 'b.bin', unpackedSize: 1000, isEncrypted: false },
  ]);
});
