import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { LocalDate } from '../../utils/localDate';
import type { SessionSummary } from '../models/session';
import {
  findFirstLoggedDay,
  listDaySessions,
  listTrainedDays,
} from '../repositories/sessionSummaryRepository';

/** Both bounds are inclusive. */
export function useTrainedDays(
  firstDate: LocalDate,
  lastDate: LocalDate,
): LocalDate[] | undefined {
  return useDatabaseQuery({
    key: ['trainedDays', firstDate, lastDate],
    entities: ['sessions'],
    read: database => listTrainedDays(database, firstDate, lastDate),
  });
}

/** Returns null before the first log. */
export function useFirstLoggedDay(): LocalDate | null | undefined {
  return useDatabaseQuery({
    key: ['firstLoggedDay'],
    entities: ['sessions'],
    read: findFirstLoggedDay,
  });
}

export function useDaySessions(
  localDate: LocalDate,
): SessionSummary[] | undefined {
  return useDatabaseQuery({
    key: ['daySessions', localDate],
    entities: ['sessions', 'exercises'],
    read: database => listDaySessions(database, localDate),
  });
}
