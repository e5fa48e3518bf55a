import { groupSessionsByMonth } from '../../../src/logs/utils/sessionListItems';

const SESSIONS = ['2027-01-06', '2027-01-04', '2026-01-31'].map(localDate => ({
  id: localDate,
  localDate,
}));

function listMonths(hasNextPage) {
  return groupSessionsByMonth(SESSIONS, hasNextPage).filter(
    item => item.kind === 'month',
  );
}

test('the same month of two years has two headers, each with its total', () => {
  expect(listMonths(false)).toMatchObject([
    { title: 'January 2027', total: '2 sessions' },
    { title: 'January 2026', total: '1 session' },
  ]);
});

test('the last month has no total until all its pages are loaded', () => {
  expect(listMonths(true).map(month => month.total)).toEqual([
    '2 sessions',
    null,
  ]);
});
