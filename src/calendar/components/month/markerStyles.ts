import { StyleSheet } from 'react-native';
import { accent, metricColors, radii } from '../../../constants/theme';

const DOT_SIZE = 6;

/** A dot marks a trained day, and a ring a scheduled one. */
export const markerStyles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: accent.color,
  },
  ring: {
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: metricColors.schedule.color,
  },
});
