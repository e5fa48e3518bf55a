import { useState, type ReactElement } from 'react';
import { Button } from '../../src/components/Button';
import { Caption } from '../../src/components/Caption';
import { Section } from '../../src/components/Section';
import { openDatabase, type Queryable } from '../../src/database/database';
import { insertLargeDataSet } from '../sampleData/insertLargeDataSet';
import { insertSampleData } from '../sampleData/insertSampleData';
import { insertSampleSchedules } from '../sampleData/insertSampleSchedules';
import type { PanelProps } from './panelProps';

const SAMPLE_SIZE = { workoutCount: 4, setLogCount: 1628 };

interface LoadButtonProps extends PanelProps {
  label: string;
  insertData: (transaction: Queryable, now: number) => Promise<unknown>;
}

function LoadButton({
  label,
  insertData,
  services,
  onRestartApp,
}: LoadButtonProps): ReactElement {
  const [isLoading, setIsLoading] = useState(false);

  async function loadData(): Promise<void> {
    setIsLoading(true);
    try {
      const database = await openDatabase(await services.openSqlConnection());
      await database.runTransaction(transaction =>
        insertData(transaction, services.clock.now()),
      );
      onRestartApp();
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      isBusy={isLoading}
      onPress={loadData}
    />
  );
}

export function SampleDataSection(props: PanelProps): ReactElement {
  const { random } = props.services;

  async function insertSampleHistory(
    transaction: Queryable,
    now: number,
  ): Promise<void> {
    const options = { ...SAMPLE_SIZE, now, seed: random.createSeed() };
    const workouts = await insertSampleData(transaction, options);
    await insertSampleSchedules(transaction, workouts, now, random.createId);
  }

  return (
    <Section title="Sample data">
      <Caption>
        Adds four workouts, two schedules and four months of sessions.
      </Caption>
      <LoadButton
        {...props}
        label="Load sample history"
        insertData={insertSampleHistory}
      />
      <Caption>
        Adds 500 workouts and 200,000 sets, and fills the library up to 3,400
        exercises. It can be loaded only once.
      </Caption>
      <LoadButton
        {...props}
        label="Load large data set"
        insertData={insertLargeDataSet}
      />
    </Section>
  );
}
