import type { Criteria } from '../../models/criteria';

export interface FilterProps {
  criteria: Criteria;
  onChange: (changes: Partial<Criteria>) => void;
}
