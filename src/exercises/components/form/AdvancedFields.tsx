import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import {
  BODY_POSITIONS,
  DIFFICULTY_LEVELS,
  DISCIPLINES,
} from '../../models/categories';
import {
  DIFFICULTY_LEVEL_LABELS,
  DISCIPLINE_LABELS,
} from '../../models/categoryLabels';
import {
  BODY_POSITION_LABELS,
  MOVEMENT_PATTERN_LABELS,
} from '../../models/movementLabels';
import { MOVEMENT_PATTERNS } from '../../models/movementPattern';
import { OptionsRow } from './OptionsRow';

export function AdvancedFields({
  form: { draft, errors, updateDraft },
}: {
  form: ExerciseFormState;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <Button
        variant="plain"
        icon="chevron-down"
        label="More details"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Section title="More details">
      <TextField
        label="Other names"
        placeholder="For search, separated by commas"
        value={draft.aliases}
        error={errors.aliases}
        returnKeyType="done"
        onChangeText={aliases => updateDraft({ aliases })}
      />
      <ListCard>
        <OptionsRow
          isSingleChoice
          title="Level"
          description="The skill or strength that a first good rep needs."
          options={DIFFICULTY_LEVELS}
          labelByOption={DIFFICULTY_LEVEL_LABELS}
          selectedOptions={[draft.difficultyLevel]}
          onPress={difficultyLevel => updateDraft({ difficultyLevel })}
        />
        <OptionsRow
          isSingleChoice
          title="Discipline"
          description="The kind of training it belongs to."
          options={['none', ...DISCIPLINES]}
          labelByOption={{ none: 'None', ...DISCIPLINE_LABELS }}
          selectedOptions={[draft.discipline ?? 'none']}
          onPress={option =>
            updateDraft({ discipline: option === 'none' ? null : option })
          }
        />
        <OptionsRow
          isSingleChoice
          title="Movement"
          description="Helps to find similar exercises and to balance generated workouts."
          options={['none', ...MOVEMENT_PATTERNS]}
          labelByOption={{ none: 'None', ...MOVEMENT_PATTERN_LABELS }}
          selectedOptions={[draft.movementPattern ?? 'none']}
          onPress={option =>
            updateDraft({ movementPattern: option === 'none' ? null : option })
          }
        />
        <OptionsRow
          isSingleChoice
          title="Position"
          description="Generated stretch routines go from standing to lying down."
          options={BODY_POSITIONS}
          labelByOption={BODY_POSITION_LABELS}
          selectedOptions={[draft.bodyPosition]}
          onPress={bodyPosition => updateDraft({ bodyPosition })}
        />
        <SwitchRow
          title="Compound"
          subtitle="Several joints move the load."
          isOn={draft.isCompound}
          onChange={isCompound => updateDraft({ isCompound })}
        />
        <SwitchRow
          title="High impact"
          subtitle="It involves jumping or running."
          isOn={draft.isHighImpact}
          onChange={isHighImpact => updateDraft({ isHighImpact })}
        />
      </ListCard>
    </Section>
  );
}
