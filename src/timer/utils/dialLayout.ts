import { figureSizes, spacing } from '../../constants/theme';

export const MIN_DIAL_HEIGHT = 112;
export const DIAL_LABEL_HEIGHT = 32;
const MIN_STACKED_HEIGHT = 240;
const MAX_RING_SIZE = 300;
const CLOCK_TO_HEIGHT_RATIO = 0.3;
const RING_TO_WIDTH_RATIO = 0.46;

interface DialLayout {
  /** The ring is above the clock, not beside it. */
  isStacked: boolean;
  ringSize: number;
  clockWidth: number;
  clockFontSize: number;
}

/** Fits the ring, the label and the clock into an area. All sizes are in points. */
export function getDialLayout(width: number, height: number): DialLayout {
  const maxFontSize = figureSizes.hero.value;
  const freeHeight = height - DIAL_LABEL_HEIGHT;
  if (height >= MIN_STACKED_HEIGHT) {
    const clockFontSize = Math.min(maxFontSize, height * CLOCK_TO_HEIGHT_RATIO);
    const ringSize = Math.min(width, freeHeight - clockFontSize, MAX_RING_SIZE);
    return { isStacked: true, ringSize, clockWidth: width, clockFontSize };
  }
  const ringSize = Math.min(height, width * RING_TO_WIDTH_RATIO);
  return {
    isStacked: false,
    ringSize,
    clockWidth: width - ringSize - spacing.lg,
    clockFontSize: Math.min(maxFontSize, freeHeight),
  };
}
