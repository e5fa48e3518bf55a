// Lays out labelled cards in rows, on the app's dark background.
import sharp, { type OverlayOptions } from 'sharp';
import type { Pictures } from './pictureFiles';

const SHEET_WIDTH_PX = 1800;
const CARD_INSET_PX = 4;
const CARD_RADIUS_PX = 14;
const FOOTER_HEIGHT_PX = 60;
const FOOTER_PADDING_PX = 16;
const THUMBNAIL_SIZE_PX = 56;
const SHEET_COLOR = '#000000';
const CARD_COLOR = '#1c1c1e';
const LABEL_STYLE =
  'font: bold 15px Liberation Sans, Arial, sans-serif; fill: #ffffff';

const FINDING_STYLE =
  'font: 12px Liberation Sans, Arial, sans-serif; fill: #ff6b60';
const LINE_HEIGHT_PX = 18;
const COLUMN_COUNT = 6;

export interface Card extends Pictures {
  /** Names of the checks that failed. */
  failedChecks: string[];
  slug: string;
}

interface CardLayout extends Card {
  left: number;
  top: number;
  width: number;
  height: number;
}

export async function writeContactSheet(
  cards: Card[],
  outputPath: string,
): Promise<void> {
  const cellSizePx = Math.floor(SHEET_WIDTH_PX / COLUMN_COUNT);
  const layouts = layOutCards(cards, cellSizePx);
  const overlays: OverlayOptions[] = [];
  for (const layout of layouts) {
    overlays.push(...(await createOverlays(layout, cellSizePx)));
  }
  await sharp(createBackground(layouts)).composite(overlays).toFile(outputPath);
}

/** First-fit packing, so that single-pose cards fill the ends of rows. */
function layOutCards(cards: Card[], cellSizePx: number): CardLayout[] {
  const height = cellSizePx + FOOTER_HEIGHT_PX;
  const rowWidthsPx = cards.map(() => 0);
  return cards.map(card => {
    const width = card.poses.length * cellSizePx;
    const row = rowWidthsPx.findIndex(used => used + width <= SHEET_WIDTH_PX);
    const left = rowWidthsPx[row];
    rowWidthsPx[row] += width;
    return { ...card, left, top: row * height, width, height };
  });
}

async function createOverlays(
  card: CardLayout,
  cellSizePx: number,
): Promise<OverlayOptions[]> {
  const overlays: OverlayOptions[] = [];
  for (const [index, image] of card.poses.entries()) {
    overlays.push({
      input: await resizeImage(image, cellSizePx - 2 * CARD_INSET_PX),
      left: card.left + index * cellSizePx + CARD_INSET_PX,
      top: card.top + CARD_INSET_PX,
    });
  }
  overlays.push({
    input: await resizeImage(card.thumbnail, THUMBNAIL_SIZE_PX),
    left: card.left + card.width - THUMBNAIL_SIZE_PX - FOOTER_PADDING_PX,
    top: card.top + cellSizePx - CARD_INSET_PX,
  });
  return overlays;
}

function resizeImage(image: Buffer, sizePx: number): Promise<Buffer> {
  return sharp(image).resize(sizePx).png().toBuffer();
}

function createBackground(cards: CardLayout[]): Buffer {
  const heightPx = Math.max(...cards.map(card => card.top + card.height));
  return Buffer.from(`<svg width="${SHEET_WIDTH_PX}" height="${heightPx}">
    <rect width="100%" height="100%" fill="${SHEET_COLOR}"/>
    ${cards.map(createCardMarkup).join('')}
  </svg>`);
}

function createCardMarkup(card: CardLayout): string {
  const baselinePx = card.height - CARD_INSET_PX - FOOTER_PADDING_PX;
  return `<g transform="translate(${card.left} ${card.top})">
    <rect x="${CARD_INSET_PX}" y="${CARD_INSET_PX}" rx="${CARD_RADIUS_PX}"
      width="${card.width - 2 * CARD_INSET_PX}"
      height="${card.height - 2 * CARD_INSET_PX}" fill="${CARD_COLOR}"/>
    <text x="${FOOTER_PADDING_PX}" y="${baselinePx}"
      style="${LABEL_STYLE}">${card.slug}</text>
    <text x="${FOOTER_PADDING_PX}" y="${baselinePx - LINE_HEIGHT_PX}"
      style="${FINDING_STYLE}">${card.failedChecks.join(', ')}</text>
  </g>`;
}
