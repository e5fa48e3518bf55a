import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { SheetPage } from '../../components/overlays/SheetPage';
import type { FilterDefinition } from './filters/filterDefinitions';
import type { FilterProps } from './filters/filterProps';

interface FilterPageProps extends FilterProps {
  filter: FilterDefinition;
  matchStatus: ReactNode;
  onClose: () => void;
}

export function FilterPage({
  filter: { title, Controls, defaults },
  criteria,
  matchStatus,
  onChange,
  onClose,
}: FilterPageProps): ReactElement {
  return (
    <SheetPage
      isSubpage
      title={title}
      onClose={onClose}
      actions={
        <Button
          variant="plain"
          isCompact
          label="Reset"
          onPress={() => onChange(defaults)}
        />
      }
      footer={
        <>
          {matchStatus}
          <Button variant="secondary" label="Done" onPress={onClose} />
        </>
      }
    >
      <Controls criteria={criteria} onChange={onChange} />
    </SheetPage>
  );
}
