import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { palette, spacing } from '../../constants/theme';
import { toRoundedDurationQuantity } from '../../utils/formatDuration';
import { pluralizeNoun } from '../../utils/formatNumber';
import { estimateDurationSec } from '../../workouts/utils/estimateDuration';
import type { SharePayload } from '../models/sharePayload';

/** The name and totals of a shared workout, in its colour. */
export function PayloadCard({
  payload: { name, color: colorTag, blocks, exercises },
  children,
}: PropsWithChildren<{ payload: SharePayload }>): ReactElement {
  const { color, tint } = palette[colorTag];
  return (
    <Card tint={tint}>
      <View>
        <AppText role="heading" variant="section">
          {name}
        </AppText>
        <View style={styles.totals}>
          <Figure
            color={color}
            {...toRoundedDurationQuantity(estimateDurationSec(blocks))}
          />
          <Figure
            color={color}
            value={exercises.length}
            unit={pluralizeNoun(exercises.length, 'exercise')}
          />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
