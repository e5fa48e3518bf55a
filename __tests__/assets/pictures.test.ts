import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  PICTURE_DIRECTORY,
  getThumbnailFileName,
  listPoseFileNames,
} from '../../scripts/illustrations/output/pictureFiles';
import catalog from '../../src/assets/exercises/catalog.json';

const slugs = catalog.map(exercise => exercise.slug);
const fileNames = readdirSync(PICTURE_DIRECTORY).sort();

function readPicture(fileName) {
  return readFileSync(path.join(PICTURE_DIRECTORY, fileName));
}

describe('exercise pictures', () => {
  it('include a thumbnail for each catalog exercise', () => {
    const missingSlugs = slugs.filter(
      slug => !fileNames.includes(getThumbnailFileName(slug)),
    );

    expect(missingSlugs).toEqual([]);
  });

  it('include one to four poses for each catalog exercise', () => {
    const invalidSlugs = slugs.filter(slug => {
      const poseCount = listPoseFileNames(PICTURE_DIRECTORY, slug).length;
      return poseCount < 1 || poseCount > 4;
    });

    expect(invalidSlugs).toEqual([]);
  });

  it('include no two identical files', () => {
    const hashes = fileNames.map(fileName =>
      createHash('sha256').update(readPicture(fileName)).digest('hex'),
    );

    const duplicates = fileNames.filter(
      (_, index) =>
        hashes.indexOf(hashes[index]) !== hashes.lastIndexOf(hashes[index]),
    );

    expect(duplicates).toEqual([]);
  });

  it('include no file that belongs to no catalog exercise', () => {
    const orphans = fileNames.filter(
      fileName =>
        !slugs.includes(fileName.replace(/-(\d|thumbnail)\.webp$/, '')),
    );

    expect(orphans).toEqual([]);
  });

  it('are exactly the files that the asset index requires', () => {
    const source = readFileSync(
      'src/assets/exercises/illustrations.ts',
      'utf8',
    );

    expect(source.match(/[\w-]+\.webp/g).sort()).toEqual(fileNames);
  });

  it('total at most 22 MB', () => {
    const totalBytes = fileNames.reduce(
      (sum, fileName) => sum + readPicture(fileName).length,
      0,
    );

    expect(totalBytes).toBeLessThanOrEqual(22_000_000);
  });
});
