import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Figure, type FigureProps } from './Figure';

interface StatisticProps extends FigureProps {
  label: string;
}

/** A labelled figure. Its accessible name is "label: value unit". */
export function Statistic({
  label,
  size = 'large',
  ...figureProps
}: StatisticProps): ReactElement {
  const { value, unit = '' } = figureProps;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
    >
      <AppText variant="callout">{label}</AppText>
      <Figure size={size} {...figureProps} />
    </View>
  );
}
