// Usage: npm run illustrations:preview -- --output FILE slug…
import { writeContactSheet, type Card } from '../output/contactSheet';
import { renderCards } from './renderCards';
import { parseSheetArguments } from './sheetArguments';

const RENDER_SIZE_PX = 320;

async function writePreview(): Promise<void> {
  const { outputPath, slugs } = parseSheetArguments();
  const cards: Card[] = [];
  for await (const card of renderCards(slugs, RENDER_SIZE_PX)) {
    cards.push(card);
  }
  if (cards.length > 0) {
    await writeContactSheet(cards, outputPath);
  }
}

void writePreview();
