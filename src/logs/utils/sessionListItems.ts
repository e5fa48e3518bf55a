import { groupItems } from '../../utils/collections';
import { formatMonth } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import type { SessionSummary } from '../models/session';

export type SessionListItem =
  | { kind: 'month'; key: string; title: string; total: string | null }
  | {
      kind: 'session';
      key: string;
      session: SessionSummary;
      index: number;
      count: number;
    };

/**
 * Puts a header before each month's sessions. While `hasNextPage`, the last
 * month may be incomplete and has no total.
 */
export function groupSessionsByMonth(
  sessions: readonly SessionSummary[],
  hasNextPage: boolean,
): SessionListItem[] {
  const months = [
    ...groupItems(sessions, session =>
      session.localDate.slice(0, 'yyyy-MM'.length),
    ),
  ];
  return months.flatMap<SessionListItem>(([month, group], monthIndex) => {
    const isComplete = !hasNextPage || monthIndex < months.length - 1;
    return [
      {
        kind: 'month',
        key: month,
        title: formatMonth(group[0].localDate),
        total: isComplete ? formatCount(group.length, 'session') : null,
      },
      ...group.map((session, index) => ({
        kind: 'session' as const,
        key: session.id,
        session,
        index,
        count: group.length,
      })),
    ];
  });
}
