import type { ReactElement } from 'react';
import { Caption } from '../../../components/Caption';
import { ChipGroup } from '../../../components/ChipGroup';
import { EXERCISE_TYPES } from '../../../exercises/models/categories';
import { EXERCISE_TYPE_LABELS } from '../../../exercises/models/categoryLabels';
import { toggleItem } from '../../../utils/collections';
import type { FilterProps } from './filterProps';

export function TypeFilter({
  criteria: { exerciseTypes },
  onChange,
}: FilterProps): ReactElement {
  return (
    <>
      <Caption variant="callout">
        Choose nothing to get every type that suits the style.
      </Caption>
      <ChipGroup
        options={EXERCISE_TYPES}
        getLabel={type => EXERCISE_TYPE_LABELS[type]}
        selectedOptions={exerciseTypes}
        onPress={type =>
          onChange({ exerciseTypes: toggleItem(exerciseTypes, type) })
        }
      />
    </>
  );
}
