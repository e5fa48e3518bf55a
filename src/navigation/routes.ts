import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ExerciseDraft } from '../exercises/models/exerciseDraft';
import type { Metric } from '../exercises/models/metrics';
import type { LocalDate } from '../utils/localDate';
import type { Workout } from '../workouts/models/workout';

/** Identifies the screen that receives the exercises chosen on another. */
export interface ExerciseRequester {
  routeKey: string;
  navigatorKey: string;
}

export type WorkoutsStackParams = { Workouts: undefined };
export type ExercisesStackParams = { Exercises: undefined };
export type CalendarStackParams = { Calendar: undefined };
export type LogsStackParams = {
  Logs: { tab: 'sessions' | 'records' } | undefined;
};
export type SettingsStackParams = {
  Settings: undefined;
  Privacy: undefined;
  PublishedCodes: undefined;
};

export type TabParams = {
  WorkoutsTab: NavigatorScreenParams<WorkoutsStackParams> | undefined;
  ExercisesTab: NavigatorScreenParams<ExercisesStackParams> | undefined;
  CalendarTab: NavigatorScreenParams<CalendarStackParams> | undefined;
  LogsTab: NavigatorScreenParams<LogsStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** Every screen but Tabs covers the tab bar, and can be opened from any tab. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** The initial state of the draft. Open it with useWorkoutEditorNavigation. */
  WorkoutEditor: { workout: Workout; hasUnsavedChanges: boolean };
  /** Open it with useExercisePicker. */
  ExercisePicker: {
    title: string;
    selectionMode: 'single' | 'multiple';
    /** Lists the exercises most similar to this one first. */
    similarToExerciseId?: string;
    requester: ExerciseRequester;
  };
  ExerciseDetail: {
    exerciseId: string;
    /** Hides the actions that lead away from an open editor, picker or player. */
    isReadOnly?: boolean;
  };
  ExerciseForm: {
    exerciseId?: string;
    duplicateOfId?: string;
    initialName?: string;
    recoveredDraft?: ExerciseDraft;
    requester?: ExerciseRequester;
  };
  /** Runs the current session. Open it with useStartWorkout. */
  Player: undefined;
  Summary: { sessionId: string };
  SessionDetail: { sessionId: string };
  /** Without `sessionId`, logs a past workout. */
  SessionEditor: {
    sessionId?: string;
    workoutId?: string;
    localDate?: LocalDate;
  };
  ExerciseChart: { exerciseId: string; metric?: Metric };
  ScheduleEditor: {
    scheduleId?: string;
    workoutId?: string;
    startDate?: LocalDate;
  };
  ShareWorkout: { workoutId: string };
  ImportWorkout: { code?: string };
  SignIn: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  StackScreenProps<RootStackParams, Name>;
