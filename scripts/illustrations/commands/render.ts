// Usage: npm run illustrations [slug…]
import { writeAssetIndex } from '../output/assetIndex';
import { PICTURE_DIRECTORY, writePictures } from '../output/pictureFiles';
import { CATALOG_SLUGS } from '../poses/library';
import { renderCards } from './renderCards';

// The ray marcher has no anti-aliasing, so images are supersampled.
const RENDER_SIZE_PX = 1120;

async function renderPictures(slugs: string[]): Promise<void> {
  for await (const card of renderCards(slugs, RENDER_SIZE_PX)) {
    writePictures(PICTURE_DIRECTORY, card.slug, card);
  }
  await writeAssetIndex();
}

const requestedSlugs = process.argv.slice(2);
void renderPictures(requestedSlugs.length > 0 ? requestedSlugs : CATALOG_SLUGS);
