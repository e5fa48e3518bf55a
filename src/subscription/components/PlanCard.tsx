import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { accent, colors, spacing } from '../../constants/theme';
import type { MonthlyPlan } from '../../services/billing';
import { TRIAL_DURATION_DAYS } from '../models/entitlement';

const TRIAL_BADGE_COLORS = { color: colors.onColor, tint: accent.color };

function describeTerms({
  localizedPrice,
  isTrialEligible,
}: MonthlyPlan): string {
  const firstCharge = isTrialEligible
    ? `after your ${TRIAL_DURATION_DAYS} free days`
    : 'today';
  return (
    `Your store account is charged ${localizedPrice} ${firstCharge}, then every month until you cancel. ` +
    'Cancel in your store settings at least 24 hours before a charge. Workouts you’ve saved stay yours.'
  );
}

export function PlanCard({ plan }: { plan: MonthlyPlan }): ReactElement {
  return (
    <Card tint={accent.tint} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="headline">Monthly plan</AppText>
        {plan.isTrialEligible && (
          <Badge
            label={`${TRIAL_DURATION_DAYS}-day free trial`}
            colorPair={TRIAL_BADGE_COLORS}
          />
        )}
      </View>
      <Figure
        size="large"
        value={plan.localizedPrice}
        unit="a month"
        color={accent.color}
      />
      <AppText variant="caption">{describeTerms(plan)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 1, borderColor: accent.color },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
