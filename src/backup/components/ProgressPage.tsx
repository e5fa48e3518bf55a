import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { ProgressBar } from '../../components/ProgressBar';
import { HeaderBar } from '../../components/screen/HeaderBar';
import { accent, colors, spacing } from '../../constants/theme';
import type { ProgressContent } from '../models/dataPage';

export function ProgressPage({
  title,
  percent,
}: ProgressContent): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <>
      <HeaderBar title={title} />
      <Card style={[styles.card, { marginBottom }]}>
        <View style={styles.row}>
          <Figure value={percent} unit="%" color={accent.color} size="large" />
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
        </View>
        <ProgressBar label={title} percent={percent} />
        <Caption variant="callout">
          Keep Repertoire open until this finishes.
        </Caption>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screenMargin },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
