import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { toggleItem } from '../../../utils/collections';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import {
  BODY_PARTS,
  EQUIPMENT,
  GENERATOR_STYLES,
} from '../../models/categories';
import {
  BODY_PART_LABELS,
  EQUIPMENT_LABELS,
  GENERATOR_STYLE_LABELS,
} from '../../models/categoryLabels';
import { toggleBodyPart, toggleEquipment } from '../../utils/draftEdits';
import { OptionsRow } from './OptionsRow';

export function CategoryFields({
  form: { draft, updateDraft },
}: {
  form: ExerciseFormState;
}): ReactElement {
  return (
    <ListCard>
      <OptionsRow
        title="Body parts"
        description="The muscles that do most of the work."
        options={BODY_PARTS}
        labelByOption={BODY_PART_LABELS}
        selectedOptions={draft.bodyParts}
        onPress={part => updateDraft(toggleBodyPart(draft, 'bodyParts', part))}
      />
      <OptionsRow
        title="Also works"
        description="The muscles that assist."
        options={BODY_PARTS}
        labelByOption={BODY_PART_LABELS}
        selectedOptions={draft.secondaryBodyParts}
        onPress={part =>
          updateDraft(toggleBodyPart(draft, 'secondaryBodyParts', part))
        }
      />
      <OptionsRow
        title="Equipment"
        description="Everything this exercise needs."
        options={EQUIPMENT}
        labelByOption={EQUIPMENT_LABELS}
        selectedOptions={draft.equipment}
        onPress={item => updateDraft(toggleEquipment(draft, item))}
      />
      <OptionsRow
        title="Generator styles"
        description="Generated workouts in these styles can include this exercise."
        options={GENERATOR_STYLES}
        labelByOption={GENERATOR_STYLE_LABELS}
        selectedOptions={draft.generatorStyles}
        onPress={style =>
          updateDraft({
            generatorStyles: toggleItem(draft.generatorStyles, style),
          })
        }
      />
    </ListCard>
  );
}
