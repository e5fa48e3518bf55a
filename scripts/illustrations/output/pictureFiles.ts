// A picture's file is <slug>-<pose index>.webp or <slug>-thumbnail.webp.
import { readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const PICTURE_DIRECTORY = 'src/assets/exercises/pictures';
const THUMBNAIL_SUFFIX = '-thumbnail.webp';
const POSE_SUFFIX_PATTERN = /-\d\.webp$/;

export interface Pictures {
  poses: Buffer[];
  thumbnail: Buffer;
}

export function getThumbnailFileName(slug: string): string {
  return slug + THUMBNAIL_SUFFIX;
}

export function listPoseFileNames(directory: string, slug: string): string[] {
  return readdirSync(directory)
    .filter(fileName => fileName.replace(POSE_SUFFIX_PATTERN, '') === slug)
    .sort();
}

export function listRenderedSlugs(directory: string): string[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(THUMBNAIL_SUFFIX))
    .map(fileName => path.basename(fileName, THUMBNAIL_SUFFIX))
    .sort();
}

export function readPictures(directory: string, slug: string): Pictures {
  return {
    poses: listPoseFileNames(directory, slug).map(fileName =>
      readFileSync(path.join(directory, fileName)),
    ),
    thumbnail: readFileSync(path.join(directory, getThumbnailFileName(slug))),
  };
}

/** Replaces every picture of slug, so that no stale pose remains. */
export function writePictures(
  directory: string,
  slug: string,
  { poses, thumbnail }: Pictures,
): void {
  for (const fileName of listPoseFileNames(directory, slug)) {
    rmSync(path.join(directory, fileName));
  }
  for (const [index, pose] of poses.entries()) {
    writeFileSync(path.join(directory, `${slug}-${index}.webp`), pose);
  }
  writeFileSync(path.join(directory, getThumbnailFileName(slug)), thumbnail);
}
