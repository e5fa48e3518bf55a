import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { accent, colors, sizes, spacing } from '../../../constants/theme';
import { BODY_PART_LABELS } from '../../models/categoryLabels';
import type { Exercise } from '../../models/exercise';
import { listMuscleGroups } from '../../utils/muscleGroups';
import { listMuscleRegions } from '../../utils/muscleRegions';

const BODY_SCALE = 0.62;

/** The secondary colour is the accent at 45% opacity. */
const COLOR_BY_ROLE = { Primary: accent.color, Secondary: `${accent.color}73` };

/** The library colours these itself unless told otherwise. */
const NEUTRAL_REGIONS = (['head', 'hair'] as const).map(slug => ({
  slug,
  color: colors.control,
}));

export const MuscleMap = memo(function MuscleMap({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement | null {
  const groups = listMuscleGroups(exercise);
  if (groups.length === 0) {
    return null;
  }
  // A region takes the colour of its last entry, so the primary group goes last.
  const highlights = [...groups]
    .reverse()
    .flatMap(({ role, bodyParts }) =>
      bodyParts
        .flatMap(bodyPart => listMuscleRegions(exercise, bodyPart))
        .map(slug => ({ slug, color: COLOR_BY_ROLE[role] })),
    );
  const regions = [...NEUTRAL_REGIONS, ...highlights];
  return (
    <Section title="Muscles">
      <Card>
        <View aria-hidden style={styles.figures}>
          <Body side="front" data={regions} scale={BODY_SCALE} border="none" />
          <Body side="back" data={regions} scale={BODY_SCALE} border="none" />
        </View>
        {groups.map(({ role, bodyParts }) => (
          <View key={role} style={styles.legend}>
            <Icon
              name="circle"
              size={sizes.iconSmall}
              color={COLOR_BY_ROLE[role]}
            />
            <AppText variant="callout" style={styles.legendText}>
              <Caption variant="callout">{role}: </Caption>
              {bodyParts.map(bodyPart => BODY_PART_LABELS[bodyPart]).join(', ')}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    pointerEvents: 'none',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});
