export const PLOT_HEIGHT = 160;
/** Keeps the dots at the plot's edges from being clipped. */
export const PLOT_INSET = 10;
export const VALUE_LABEL_WIDTH = 36;
/** The space above the chart for the label of a touched point. */
export const MARKER_LABEL_HEIGHT = 24;
export const PLOT_TOP = MARKER_LABEL_HEIGHT + PLOT_INSET;
