import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SheetPage } from '../../components/overlays/SheetPage';
import { DurationCard } from './DurationCard';
import {
  FILTER_DEFINITIONS,
  type FilterDefinition,
} from './filters/filterDefinitions';
import type { FilterProps } from './filters/filterProps';
import { StylePicker } from './StylePicker';

interface CriteriaPageProps extends FilterProps {
  footer: ReactNode;
  onOpenFilter: (filter: FilterDefinition) => void;
  onClose: () => void;
}

export function CriteriaPage({
  criteria,
  footer,
  onChange,
  onOpenFilter,
  onClose,
}: CriteriaPageProps): ReactElement {
  return (
    <SheetPage title="Generate workout" onClose={onClose} footer={footer}>
      <StylePicker
        selectedStyle={criteria.style}
        onSelect={style => onChange({ style })}
      />
      <DurationCard
        minutes={criteria.durationMinutes}
        onChange={durationMinutes => onChange({ durationMinutes })}
      />
      <ListCard>
        {FILTER_DEFINITIONS.map(filter => (
          <ListRow
            key={filter.title}
            title={filter.title}
            value={filter.summarizeCriteria(criteria)}
            onPress={() => onOpenFilter(filter)}
          />
        ))}
      </ListCard>
    </SheetPage>
  );
}
