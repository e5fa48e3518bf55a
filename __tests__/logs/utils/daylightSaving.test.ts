/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {
  createEmptyDraft,
  moveDraft,
} from '../../../src/logs/utils/sessionDraft';

test.each([
  ['America/Los_Angeles', '2026-03-08', '2026-03-08T18:00-07:00'],
  ['America/Los_Angeles', '2026-11-01', '2026-11-01T18:00-08:00'],
  ['Pacific/Auckland', '2026-04-05', '2026-04-05T18:00+12:00'],
  ['Pacific/Auckland', '2026-09-27', '2026-09-27T18:00+13:00'],
])(
  'in %s, a session moved to %s keeps its time of day',
  (timeZone, localDate, expected) => {
    setTimeZone(timeZone);
    const startedAt = Date.parse('2027-01-04T18:00');
    const draft = { ...createEmptyDraft('id', startedAt), startedAt };

    expect(moveDraft(draft, { localDate }).startedAt).toBe(
      Date.parse(expected),
    );
  },
);
