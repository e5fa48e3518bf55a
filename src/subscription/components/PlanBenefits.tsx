import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import {
  accent,
  colors,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';

const BENEFITS = [
  {
    icon: 'infinity',
    colorPair: palette.pink,
    title: 'Unlimited generated workouts',
    detail: 'Six styles, from HIIT to weights to yoga',
  },
  {
    icon: 'timer-outline',
    colorPair: palette.yellow,
    title: 'Fitted to your day',
    detail: 'Your time, your equipment, your level',
  },
  {
    icon: 'dumbbell',
    colorPair: palette.purple,
    title: 'Built on your history',
    detail: 'Your last weights and your favourites',
  },
] as const;

export function PlanBenefits(): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.planIcon}>
          <Icon
            name="star-four-points"
            size={sizes.iconLarge}
            color={colors.onColor}
          />
        </View>
        <AppText role="heading" variant="title" isCentered>
          A new workout in one tap
        </AppText>
        <Caption variant="callout" isCentered>
          Everything else in Repertoire stays free.
        </Caption>
      </View>
      {BENEFITS.map(({ icon, colorPair, title, detail }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={detail}
          leading={
            <View
              style={[styles.benefitIcon, { backgroundColor: colorPair.tint }]}
            >
              <Icon name={icon} color={colorPair.color} />
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  planIcon: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: accent.color,
  },
  benefitIcon: { padding: spacing.md, borderRadius: radii.field },
});
