import type { ReactElement } from 'react';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  DIFFICULTY_LEVELS,
  DISCIPLINES,
} from '../../../exercises/models/categories';
import {
  DIFFICULTY_LEVEL_LABELS,
  DISCIPLINE_LABELS,
} from '../../../exercises/models/categoryLabels';
import { DEFAULT_MAX_LEVEL } from '../../models/criteria';
import type { FilterProps } from './filterProps';

const SWITCHES = [
  {
    option: 'includesWarmUp',
    title: 'Warm-up',
    subtitle: 'Counts towards the duration',
  },
  {
    option: 'includesCoolDown',
    title: 'Cool-down',
    subtitle: 'Stretches for what you trained',
  },
  {
    option: 'excludesJumping',
    title: 'No jumping',
    subtitle: 'Quiet and easy on the joints',
  },
] as const;

export function OptionsFilter({
  criteria,
  onChange,
}: FilterProps): ReactElement {
  return (
    <>
      <Section title="Highest level">
        <ChipGroup
          role="radio"
          options={DIFFICULTY_LEVELS}
          getLabel={level => DIFFICULTY_LEVEL_LABELS[level]}
          selectedOptions={[criteria.maxLevel ?? DEFAULT_MAX_LEVEL]}
          onPress={maxLevel => onChange({ maxLevel })}
        />
      </Section>
      <Section title="Options">
        <ListCard>
          {SWITCHES.map(({ option, ...text }) => (
            <SwitchRow
              key={option}
              {...text}
              isOn={criteria[option] ?? false}
              onChange={isOn => onChange({ [option]: isOn })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Discipline">
        <ChipGroup
          role="radio"
          options={['any', ...DISCIPLINES]}
          getLabel={option =>
            option === 'any' ? 'Any' : DISCIPLINE_LABELS[option]
          }
          selectedOptions={[criteria.discipline ?? 'any']}
          onPress={option =>
            onChange({ discipline: option === 'any' ? undefined : option })
          }
        />
      </Section>
    </>
  );
}
