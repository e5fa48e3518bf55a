import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { figureSizes, fonts, MAX_FONT_SCALE } from '../constants/theme';

export interface FigureProps {
  value: string | number;
  unit?: string;
  color: string;
  size?: keyof typeof figureSizes;
}

/** A large number with a smaller unit. Its digits have equal widths. */
export function Figure({
  value,
  unit,
  color,
  size = 'small',
}: FigureProps): ReactElement {
  const { value: valueSize, unit: unitSize } = figureSizes[size];
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.figure, { color, fontSize: valueSize }]}
    >
      {value}
      {unit ? <Text style={{ fontSize: unitSize }}> {unit}</Text> : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: fonts.figure, fontVariant: ['tabular-nums'] },
});
