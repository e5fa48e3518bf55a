import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { accent, radii, spacing } from '../../constants/theme';
import { ExercisePicture } from '../../exercises/components/ExercisePicture';
import { formatTimeOfDay } from '../../utils/formatDate';
import type { SessionDetail } from '../models/session';

const PICTURE_SIZE = 88;
/** A longer name is set in a smaller style. */
const MAX_TITLE_LENGTH = 24;

export function SessionHeader({
  session,
}: {
  session: SessionDetail;
}): ReactElement {
  const [firstLog] = session.exerciseLogs;
  const isNameLong = session.workoutName.length > MAX_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      {firstLog && (
        <View aria-hidden style={styles.picture}>
          <ExercisePicture
            exercise={firstLog.exercise}
            illustrationMargin={spacing.sm}
          />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant={isNameLong ? 'section' : 'title'}>
          {session.workoutName}
        </AppText>
        <Caption variant="body">
          {formatTimeOfDay(session.startedAt)} –{' '}
          {formatTimeOfDay(session.endedAt)}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: accent.tint,
  },
  text: { flex: 1 },
});
