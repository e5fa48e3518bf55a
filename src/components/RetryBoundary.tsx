import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorState } from './ErrorState';

/** Catches render errors and failed queries, and offers Retry. */
export function RetryBoundary({ children }: PropsWithChildren): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={reset}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorState
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you’ve saved is still on your phone."
          onRetry={resetErrorBoundary}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
