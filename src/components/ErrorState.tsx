import type { ReactElement } from 'react';
import { palette } from '../constants/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  onRetry,
  ...text
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-outline" colorPair={palette.orange} {...text}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
