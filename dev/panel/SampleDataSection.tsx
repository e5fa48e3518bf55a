import { useState, type ReactElement } from 'react';
import { Button } from '../../src/components/Button';
import { Caption } from '../../src/components/Caption';
import { Section } from '../../src/components/Section';
import { openDatabase } from '../../src/database/database';
import { insertSampleData } from '../sampleData/insertSampleData';
import type { PanelProps } from './panelProps';

const SAMPLE_SIZE = { workoutCount: 4, setLogCount: 1628 };

export function SampleDataSection({
  services,
  onRestartApp,
}: PanelProps): ReactElement {
  const [isLoading, setIsLoading] = useState(false);

  async function loadSampleData(): Promise<void> {
    setIsLoading(true);
    try {
      const database = await openDatabase(await services.openSqlConnection());
      await database.runTransaction(transaction =>
        insertSampleData(transaction, {
          ...SAMPLE_SIZE,
          now: services.clock.now(),
          seed: services.random.createSeed(),
        }),
      );
      onRestartApp();
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <Section title="Sample data">
      <Caption>Adds four workouts and four months of sessions.</Caption>
      <Button
        isCompact
        variant="secondary"
        label="Load sample history"
        isBusy={isLoading}
        onPress={loadSampleData}
      />
    </Section>
  );
}
