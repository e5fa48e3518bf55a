import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SheetPage } from '../../components/overlays/SheetPage';
import { accent, sizes } from '../../constants/theme';
import type { ExportResultContent } from '../models/dataPage';
import { CountTable } from './CountTable';
import { MissingPhotosNotice } from './MissingPhotosNotice';

export function ExportResultPage({
  fileName,
  counts,
  missingPhotoCount,
  onShare,
  onDone,
  onClose,
}: ExportResultContent & { onClose: () => void }): ReactElement {
  const { color, tint } = accent;
  return (
    <SheetPage
      title="Export ready"
      onClose={onClose}
      footer={
        <EqualColumns>
          <Button label="Share again" variant="secondary" onPress={onShare} />
          <Button label="Done" onPress={onDone} />
        </EqualColumns>
      }
    >
      <ListCard tint={tint}>
        <ListRow
          title={fileName}
          subtitle="Save it somewhere other than this phone, such as a cloud drive."
          leading={
            <Icon
              name="folder-zip-outline"
              size={sizes.iconLarge}
              color={color}
            />
          }
        />
      </ListCard>
      <MissingPhotosNotice photoCount={missingPhotoCount} />
      <CountTable columns={[{ heading: 'In backup', counts, color }]} />
    </SheetPage>
  );
}
