import { createNodeSqlConnection } from '../../../dev/fakes/nodeSqlConnection';
import { prepareLogOperations } from '../../../scripts/benchmarks/logOperations';
import { openTestDatabase } from '../../support/testDatabase';

/** `latest` is an alias of set_logs or personal_records. */
const HISTORY_SCAN =
  /^SCAN (set_logs|sessions|personal_records|latest)|AUTOMATIC/;
const ALL_COMPLETED_SESSIONS = /sessions_by_date \(state=\?\)/;

let connection;
let executeStatement;
let operations;

beforeEach(async () => {
  connection = createNodeSqlConnection();
  executeStatement = jest.fn(connection.executeStatement);
  const database = await openTestDatabase({ ...connection, executeStatement });
  operations = await prepareLogOperations(database, 300);
});

/** Runs an operation, and returns the plan steps of all its statements. */
async function explainOperation(name) {
  executeStatement.mockClear();
  await operations[name](0);
  const steps = [];
  for (const [sql, parameters] of executeStatement.mock.calls) {
    const rows = await connection.executeStatement(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    const isSorted = rows.some(
      ([, parentId, , detail]) =>
        parentId === 0 && detail.includes('TEMP B-TREE'),
    );
    const stopsEarly = /limit \?( offset \?)?$/.test(sql) && !isSorted;
    steps.push(...rows.map(([, , , detail]) => ({ detail, stopsEarly })));
  }
  return steps;
}

function readsWholeHistory({ detail, stopsEarly }) {
  return (
    HISTORY_SCAN.test(detail) ||
    (ALL_COMPLETED_SESSIONS.test(detail) && !stopsEarly)
  );
}

test.each([
  'first page of Logs',
  'calendar month',
  'PR tab',
  'PR tab suggestions',
  'exercise detail',
  '3M chart',
  'All chart',
  'recomputation',
  'finishing a session',
])('%s scans neither all set logs nor all sessions', async name => {
  const steps = await explainOperation(name);
  expect(steps).not.toEqual([]);
  expect(steps.filter(readsWholeHistory)).toEqual([]);
});

test.each(['PR tab', 'exercise detail', 'finishing a session'])(
  '%s does not read all sets of an exercise',
  async name => {
    const steps = await explainOperation(name);
    expect(steps.map(step => step.detail)).not.toContainEqual(
      expect.stringMatching(/^SEARCH set_logs .*set_logs_by_exercise/),
    );
  },
);
