import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Separator } from '../../../components/Separator';
import { sizes, textStyles } from '../../../constants/theme';
import { MetricField } from '../../../exercises/components/MetricField';
import { useDraft } from '../../hooks/draftStore';

interface RestRowProps {
  blockId: string;
  label: string;
  restSec: number | null;
  onChange: (restSec: number) => void;
}

export function RestRow({
  blockId,
  label,
  restSec,
  onChange,
}: RestRowProps): ReactElement {
  const blockIndex = useDraft(draft =>
    draft.workout.blocks.findIndex(block => block.id === blockId),
  );
  return (
    <>
      <Separator />
      <FieldRow>
        <AppText variant="callout" style={styles.label}>
          {label}
        </AppText>
        <MetricField
          label={`Block ${blockIndex + 1} ${label.toLowerCase()}`}
          metric="rest"
          unit="s"
          value={restSec}
          onChange={value => onChange(value ?? 0)}
          style={styles.input}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  input: { width: 2 * sizes.chip, fontSize: textStyles.label.fontSize },
});
