import type { ReactElement } from 'react';
import { useImportLookup } from '../hooks/useImportLookup';
import { ImportCodeForm } from './ImportCodeForm';
import { ImportPreview } from './ImportPreview';

interface ImportFlowProps {
  /** From a link. It is looked up at once. */
  initialCode?: string;
  onSaved: () => void;
  onBack: () => void;
}

/** Asks for a code, then previews its workout. */
export function ImportFlow({
  initialCode,
  onSaved,
  onBack,
}: ImportFlowProps): ReactElement {
  const lookup = useImportLookup(initialCode);
  return lookup.plan ? (
    <ImportPreview
      plan={lookup.plan}
      isRetrying={lookup.isLoading}
      onRetry={lookup.retryPhotos}
      onSaved={onSaved}
      onBack={onBack}
    />
  ) : (
    <ImportCodeForm
      initialInput={initialCode ?? ''}
      lookup={lookup}
      onBack={onBack}
    />
  );
}
