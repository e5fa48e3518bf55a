import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  useDatabaseWrite,
  type BoundWrite,
} from '../../hooks/useDatabaseWrite';
import {
  usePagedDatabaseQuery,
  type PagedResult,
} from '../../hooks/usePagedDatabaseQuery';
import { SESSION_PAGE_SIZE } from '../models/pageSizes';
import type { SessionDetail, SessionSummary } from '../models/session';
import {
  completeSession,
  deleteSession,
  findSessionDetail,
  updateSessionNotes,
} from '../repositories/sessionRepository';
import { listSessionSummaries } from '../repositories/sessionSummaryRepository';

export function useSessionSummaries(): PagedResult<SessionSummary> {
  return usePagedDatabaseQuery({
    key: ['sessionSummaries'],
    entities: ['sessions', 'exercises'],
    pageSize: SESSION_PAGE_SIZE,
    readPage: listSessionSummaries,
  });
}

/** Returns null unless the session exists and is completed. */
export function useSessionDetail(
  sessionId: string,
): SessionDetail | null | undefined {
  return useDatabaseQuery({
    key: ['sessionDetail', sessionId],
    entities: ['sessions', 'sessionNotes', 'exercises', 'workouts'],
    read: database => findSessionDetail(database, sessionId),
  });
}

export function useCompleteSession(): BoundWrite<typeof completeSession> {
  return useDatabaseWrite(['sessions'], completeSession);
}

export function useDeleteSession(): BoundWrite<typeof deleteSession> {
  return useDatabaseWrite(['sessions'], deleteSession);
}

export function useUpdateSessionNotes(): BoundWrite<typeof updateSessionNotes> {
  return useDatabaseWrite(['sessionNotes'], updateSessionNotes);
}
