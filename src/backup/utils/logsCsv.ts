import Papa from 'papaparse';
import type { Exercise } from '../../exercises/models/exercise';
import type { UnitSettings } from '../../settings/models/settings';
import {
  toDisplayValue,
  type MeasurementUnit,
} from '../../settings/utils/units';
import { formatTimeOfDay } from '../../utils/formatDate';
import {
  toCompletedSet,
  type Backup,
  type BackupSession,
} from '../models/backup';
import { encodeText } from './encodeText';
import type { ProgressReporter } from './progress';

/** Numbers, and strings that need no further escaping. */
type Row = (string | number | null | undefined)[];

const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Names such as "5/3/1" and "21-15-9". */
const NUMBER_OR_DATE_PATTERN = /^[\d\s.,:/%-]+$/;
const ROUNDING_FACTOR = 10_000;

/**
 * An apostrophe stops a spreadsheet from evaluating or converting `text`. The
 * quotes also keep it in one cell where semicolons and tabs are delimiters.
 */
function escapeText(text: string): string {
  const isConvertible =
    FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text);
  return Papa.unparse([[isConvertible ? `'${text}` : text]], { quotes: true });
}

function convertValue(
  storedValue: number | null,
  unit: MeasurementUnit,
): number | null {
  if (storedValue === null) {
    return null;
  }
  const value = toDisplayValue(storedValue, unit);
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

function createHeaderRow({ weightUnit, distanceUnit }: UnitSettings): Row {
  return [
    'Date',
    'Start time',
    'Workout',
    'Exercise',
    'Set',
    'Reps',
    `Weight (${weightUnit})`,
    'Time (s)',
    `Distance (${distanceUnit})`,
    'Session duration (s)',
    'Session notes',
  ];
}

const EMPTY_SET_CELLS: Row = [null, null, null, null, null, null];

/** One row per set, or one in all if the session has no sets. */
function createSessionRows(
  session: BackupSession,
  namesByExerciseId: Map<Exercise['id'], string>,
  { weightUnit, distanceUnit }: UnitSettings,
): Row[] {
  const setCountsByExerciseId = new Map<string, number>();
  const setRows = session.sets.map(toCompletedSet).map(set => {
    const setNumber = (setCountsByExerciseId.get(set.exerciseId) ?? 0) + 1;
    setCountsByExerciseId.set(set.exerciseId, setNumber);
    return [
      namesByExerciseId.get(set.exerciseId),
      setNumber,
      set.reps,
      convertValue(set.weight, weightUnit),
      set.timeSec,
      convertValue(set.distance, distanceUnit),
    ];
  });
  const leadingCells: Row = [
    session.localDate,
    formatTimeOfDay(session.startedAt),
    escapeText(session.workoutName),
  ];
  // Only on the first row, so that the sum of the duration column is right.
  const totalCells = [
    session.activeDurationSec,
    session.notes && escapeText(session.notes),
  ];
  return (setRows.length > 0 ? setRows : [EMPTY_SET_CELLS]).map(
    (setCells, index) =>
      leadingCells.concat(setCells, index === 0 ? totalCells : [null, null]),
  );
}

function formatRows(rows: Row[]): string {
  return rows.map(row => `${row.join(',')}\r\n`).join('');
}

export function encodeLogsCsv(
  { exercises, sessions, settings }: Backup,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const namesByExerciseId = new Map(
    exercises.map(({ id, name }) => [id, escapeText(name)]),
  );
  return encodeText(
    {
      // Without the byte-order mark, Excel does not read the file as UTF-8.
      header: Papa.BYTE_ORDER_MARK + formatRows([createHeaderRow(settings)]),
      items: sessions,
      formatChunk: chunk =>
        formatRows(
          chunk.flatMap(session =>
            createSessionRows(session, namesByExerciseId, settings),
          ),
        ),
    },
    reportProgress,
  );
}
