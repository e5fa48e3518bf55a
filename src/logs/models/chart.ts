import type { Metric } from '../../exercises/models/metrics';
import type { LocalDate } from '../../utils/localDate';
import type {
  DatedRecord,
  LoggedExercise,
  RecordRules,
} from './personalRecord';

export const CHART_RANGES = ['1M', '3M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

/** What the chart screen shows of an exercise, whatever the metric and range. */
export interface ExerciseProgress {
  exercise: LoggedExercise;
  /** Baselines and records in all metrics, newest first. */
  records: DatedRecord[];
  trackedMetrics: Metric[];
  /** The earlier day of the latest two sessions. Null without a session. */
  previousSessionDate: LocalDate | null;
}

export interface ChartPoint {
  /** The start of the session that holds the result. */
  startedAt: number;
  localDate: LocalDate;
  /** In reps, kg, s or km. */
  value: number;
  isRecord: boolean;
}

/** The points of one exercise and metric, oldest first. */
export interface ChartSeries {
  rules: RecordRules;
  metric: Metric;
  points: ChartPoint[];
}

/** Positions run from 0 to 1: `x` from the left and `y` from the bottom. */
export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

export interface TimeLabel {
  text: string;
  /** From 0 at the left to 1 at the right. */
  x: number;
}
