import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../utils/formatNumber';

export function MissingPhotosNotice({
  photoCount,
}: {
  photoCount: number;
}): ReactElement | null {
  if (photoCount === 0) {
    return null;
  }
  return (
    <Notice
      severity="warning"
      message={`${formatCount(photoCount, 'photo')} couldn’t be found. Everything else is in the backup.`}
    />
  );
}
