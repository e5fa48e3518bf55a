import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetPage } from '../../components/overlays/SheetPage';
import { accent, colors, sizes } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDayAndTime } from '../../utils/formatDate';
import type { RestorePreviewContent } from '../models/dataPage';
import { CountTable } from './CountTable';
import { MissingPhotosNotice } from './MissingPhotosNotice';

export function RestorePreviewPage({
  exportedAt,
  backupCounts,
  deviceCounts,
  missingPhotoCount,
  onRestore,
  onClose,
}: RestorePreviewContent & { onClose: () => void }): ReactElement {
  const exportTime = formatDayAndTime(exportedAt, 'medium', useToday());
  const { color, tint } = accent;
  return (
    <SheetPage
      title="Restore backup"
      onClose={onClose}
      footer={
        <EqualColumns>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Restore" onPress={onRestore} />
        </EqualColumns>
      }
    >
      <ListCard tint={tint}>
        <ListRow
          title={`Exported ${exportTime}`}
          subtitle="Checked and ready to restore"
          leading={
            <Icon
              name="file-check-outline"
              size={sizes.iconLarge}
              color={color}
            />
          }
        />
      </ListCard>
      <Notice
        severity="warning"
        message="It replaces all Repertoire data and settings on this phone. This can’t be undone."
      />
      <MissingPhotosNotice photoCount={missingPhotoCount} />
      <CountTable
        columns={[
          {
            heading: 'On phone',
            counts: deviceCounts,
            color: colors.secondaryText,
          },
          { heading: 'In backup', counts: backupCounts, color },
        ]}
      />
    </SheetPage>
  );
}
