// Usage: npm run illustrations:sheet -- --output FILE slug…
import { writeContactSheet } from '../output/contactSheet';
import { PICTURE_DIRECTORY, readPictures } from '../output/pictureFiles';
import { parseSheetArguments } from './sheetArguments';

const { outputPath, slugs } = parseSheetArguments();
const cards = slugs.map(slug => ({
  slug,
  failedChecks: [],
  ...readPictures(PICTURE_DIRECTORY, slug),
}));
void writeContactSheet(cards, outputPath);
