import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/fields/SearchField';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ScreenList } from '../components/screen/ScreenList';
import { accent, spacing } from '../constants/theme';
import { EXERCISE_LIBRARY_QUERY } from '../exercises/hooks/useExerciseLibrary';
import { EXERCISE_PREFERENCES_QUERY } from '../exercises/hooks/useExercisePreferences';
import { GenerateSheet } from '../generator/components/GenerateSheet';
import { useQueryPreload } from '../hooks/useDatabaseQuery';
import { useSheet } from '../hooks/useSheet';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import { useWorkoutEditorNavigation } from '../navigation/hooks/useWorkoutEditorNavigation';
import { DraftNotices } from '../workouts/components/DraftNotices';
import { useWorkoutSummaries } from '../workouts/hooks/useWorkouts';
import { WorkoutListItem } from './components/WorkoutListItem';

export function WorkoutsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { openNewWorkout, openDraft } = useWorkoutEditorNavigation();
  const [searchText, setSearchText] = useState('');
  const { items, loadNextPage } = useWorkoutSummaries({ searchText });
  const generateSheet = useSheet();
  // The editor and the player need these. The list loads first, for the launch.
  useQueryPreload(EXERCISE_LIBRARY_QUERY, items !== undefined);
  useQueryPreload(EXERCISE_PREFERENCES_QUERY, items !== undefined);

  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      title="No workouts match"
      message="Check the spelling, or clear the search."
    />
  ) : (
    <EmptyState
      icon="lightning-bolt"
      title="No workouts yet"
      message="Build your own from the exercise library, or have one generated to fit your time and equipment."
    >
      <Button icon="plus" label="New" onPress={() => openNewWorkout()} />
      <Button
        variant="tinted"
        icon="star-four-points"
        label="Generate"
        onPress={generateSheet.openSheet}
      />
    </EmptyState>
  );

  return (
    <Screen
      title="Workouts"
      titleMode="large"
      actions={
        <>
          <IconButton
            icon="tray-arrow-down"
            label="Import code"
            onPress={() => navigation.navigate('ImportWorkout', {})}
          />
          <IconButton
            icon="star-four-points"
            iconColor={accent.color}
            label="Generate workout"
            onPress={generateSheet.openSheet}
          />
          <IconButton
            variant="accent"
            icon="plus"
            label="New workout"
            onPress={() => openNewWorkout()}
          />
        </>
      }
    >
      <ScreenList
        data={items}
        keyExtractor={workout => workout.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <WorkoutListItem workout={item} />
          </View>
        )}
        onEndReached={loadNextPage}
        header={
          <>
            <SearchField
              label="Search workouts"
              text={searchText}
              onChangeText={setSearchText}
            />
            <DraftNotices onContinue={openDraft} />
          </>
        }
        ListEmptyComponent={items ? emptyState : <LoadingState />}
      />
      <GenerateSheet {...generateSheet.sheetProps} onGenerated={openDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
