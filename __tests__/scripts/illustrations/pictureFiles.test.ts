import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writePictures } from '../../../scripts/illustrations/output/pictureFiles';

const IMAGE = Buffer.from('image');

describe('writePictures', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'pictures-'));
  });

  afterEach(() => {
    rmSync(directory, { recursive: true });
  });

  it('removes a pose that the exercise no longer has', () => {
    writePictures(directory, 'plank', {
      poses: [IMAGE, IMAGE],
      thumbnail: IMAGE,
    });

    writePictures(directory, 'plank', { poses: [IMAGE], thumbnail: IMAGE });

    expect(readdirSync(directory).sort()).toEqual([
      'plank-0.webp',
      'plank-thumbnail.webp',
    ]);
  });

  it('keeps the pictures of a slug that has the same prefix', () => {
    writePictures(directory, 'plank-jack', {
      poses: [IMAGE],
      thumbnail: IMAGE,
    });

    writePictures(directory, 'plank', { poses: [IMAGE], thumbnail: IMAGE });

    expect(readdirSync(directory)).toContain('plank-jack-0.webp');
  });
});
