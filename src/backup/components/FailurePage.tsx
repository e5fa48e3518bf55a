import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetPage } from '../../components/overlays/SheetPage';
import type { FailureContent } from '../models/dataPage';

export function FailurePage({
  title,
  message,
  retryLabel,
  onRetry,
  onClose,
}: FailureContent & { onClose: () => void }): ReactElement {
  return (
    <SheetPage
      title={title}
      onClose={onClose}
      footer={<Button label={retryLabel} onPress={onRetry} />}
    >
      <Notice severity="error" message={message} />
    </SheetPage>
  );
}
