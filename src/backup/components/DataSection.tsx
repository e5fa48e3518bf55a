import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Section } from '../../components/Section';
import { colors, palette, spacing } from '../../constants/theme';
import { useDataSheet } from '../hooks/useDataSheet';
import { useDeletionFlow } from '../hooks/useDeletionFlow';
import { useExportFlow } from '../hooks/useExportFlow';
import { useRestoreFlow } from '../hooks/useRestoreFlow';
import { DataSheetPage } from './DataSheetPage';

export function DataSection(): ReactElement {
  const sheet = useDataSheet();
  const startExport = useExportFlow(sheet);
  const pickBackup = useRestoreFlow(sheet);
  const showDeletionPage = useDeletionFlow(sheet);
  const { onClose } = sheet.sheetProps;

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Export data"
          leading={<Icon name="export-variant" color={palette.teal.color} />}
          onPress={() => startExport(onClose)}
        />
        <ListRow
          title="Restore from backup"
          leading={<Icon name="backup-restore" color={palette.orange.color} />}
          onPress={pickBackup}
        />
        <ListRow
          title="Delete all data"
          titleColor={colors.destructive}
          leading={<Icon name="trash-can-outline" color={colors.destructive} />}
          onPress={showDeletionPage}
        />
      </ListCard>
      <Caption style={styles.footnote}>
        An export is one ZIP file with a full backup, your photos and a
        spreadsheet of your logs.
      </Caption>
      <Sheet {...sheet.sheetProps}>
        {sheet.page && <DataSheetPage page={sheet.page} onClose={onClose} />}
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
});
