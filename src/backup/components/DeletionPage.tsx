import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { EqualColumns } from '../../components/EqualColumns';
import { Notice } from '../../components/Notice';
import { SheetPage } from '../../components/overlays/SheetPage';
import { colors } from '../../constants/theme';
import type { DeletionContent } from '../models/dataPage';
import { CountTable } from './CountTable';

export function DeletionPage({
  counts,
  onExport,
  onDelete,
  onClose,
}: DeletionContent & { onClose: () => void }): ReactElement {
  return (
    <SheetPage
      title="Delete all data"
      onClose={onClose}
      footer={
        <EqualColumns>
          <Button label="Delete all" variant="destructive" onPress={onDelete} />
          <Button label="Export first" onPress={onExport} />
        </EqualColumns>
      }
    >
      <Caption variant="callout" isCentered>
        This erases your data and settings from this phone, cancels your
        reminders and signs you out. The built-in exercises and any subscription
        stay.
      </Caption>
      <Notice
        severity="info"
        message="Codes you published keep working. To stop them, sign in and revoke them, or delete your account."
      />
      <CountTable
        columns={[{ heading: 'To delete', counts, color: colors.destructive }]}
      />
    </SheetPage>
  );
}
