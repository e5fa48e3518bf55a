import { spacing } from '../../constants/theme';

export const MIN_DIAL_HEIGHT = 112;
export const DIAL_LABEL_HEIGHT = 32;
const MIN_STACKED_HEIGHT = 240;
const MAX_RING_SIZE = 300;
const MAX_CLOCK_FONT_SIZE = 112;
const CLOCK_TO_HEIGHT_RATIO = 0.3;
const RING_TO_WIDTH_RATIO = 0.46;

interface DialLayout {
  /** The ring is above the clock, not beside it. */
  isStacked: boolean;
  /** An integer, since Svg truncates its size and would clip the ring. */
  ringSize: number;
  clockWidth: number;
  clockFontSize: number;
}

/** Fits the ring, the label and the clock into an area. All sizes are in points. */
export function getDialLayout(width: number, height: number): DialLayout {
  const freeHeight = height - DIAL_LABEL_HEIGHT;
  if (height >= MIN_STACKED_HEIGHT) {
    const clockFontSize = Math.min(
      MAX_CLOCK_FONT_SIZE,
      height * CLOCK_TO_HEIGHT_RATIO,
    );
    const ringSize = Math.floor(
      Math.min(width, freeHeight - clockFontSize, MAX_RING_SIZE),
    );
    return { isStacked: true, ringSize, clockWidth: width, clockFontSize };
  }
  const ringSize = Math.floor(Math.min(height, width * RING_TO_WIDTH_RATIO));
  return {
    isStacked: false,
    ringSize,
    clockWidth: width - ringSize - spacing.lg,
    clockFontSize: Math.min(MAX_CLOCK_FONT_SIZE, freeHeight),
  };
}
