import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { useLastResults } from '../../logs/hooks/useExerciseHistory';
import { listExerciseIds } from '../../workouts/utils/blockIds';
import {
  findPendingSet,
  getCurrentStep,
  getDisplayedSet,
} from '../utils/stepQueries';
import { InstructionsSheet } from './InstructionsSheet';
import type { PlayerProps } from './playerProps';
import { SaveFailureNotice } from './SaveFailureNotice';
import { SetDetails } from './SetDetails';
import { StepDial } from './StepDial';

/** Takes the height that the controls leave, and scrolls if that is too little. */
export function StepDisplay({
  player,
  getExercise,
}: PlayerProps): ReactElement {
  const instructionsSheet = useSheet();
  const lastResults = useLastResults(listExerciseIds(player.blocks));
  const set = getDisplayedSet(player);
  const exercise = getExercise(set.exerciseId);
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <SaveFailureNotice />
        <StepDial player={player} exercise={exercise} />
        {findPendingSet(player) ? (
          <SetDetails
            exercise={exercise}
            values={set.values}
            isUpcoming={set !== getCurrentStep(player)}
            lastSets={lastResults?.get(exercise.id)}
            onShowInstructions={instructionsSheet.openSheet}
          />
        ) : (
          <AppText variant="section" isCentered>
            That was the last set
          </AppText>
        )}
      </ScrollView>
      <InstructionsSheet
        exercise={exercise}
        {...instructionsSheet.sheetProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.md,
  },
});
