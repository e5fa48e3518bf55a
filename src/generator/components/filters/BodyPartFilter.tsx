import type { ReactElement } from 'react';
import { Caption } from '../../../components/Caption';
import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';
import {
  BODY_PARTS,
  type BodyPart,
} from '../../../exercises/models/categories';
import { BODY_PART_LABELS } from '../../../exercises/models/categoryLabels';
import { BODY_PART_SHORTCUTS } from '../../models/bodyRegions';
import { summarizeBodyParts } from '../../utils/criteriaSummaries';
import { toggleBodyPart } from '../../utils/editCriteria';
import type { FilterProps } from './filterProps';

const BODY_PARTS_BY_SHORTCUT: Record<string, BodyPart[]> = {
  [BODY_PART_LABELS['full-body']]: ['full-body'],
  ...BODY_PART_SHORTCUTS,
};
const SINGLE_BODY_PARTS = BODY_PARTS.filter(part => part !== 'full-body');

export function BodyPartFilter({
  criteria,
  onChange,
}: FilterProps): ReactElement {
  const summary = summarizeBodyParts(criteria);
  return (
    <>
      <Caption variant="callout">
        Each body part you choose gets an exercise, as far as time allows.
      </Caption>
      <Section title="Shortcuts">
        <ChipGroup
          options={Object.keys(BODY_PARTS_BY_SHORTCUT)}
          getLabel={String}
          selectedOptions={[summary]}
          onPress={label =>
            onChange({
              bodyParts: label === summary ? [] : BODY_PARTS_BY_SHORTCUT[label],
            })
          }
        />
      </Section>
      <Section title="Choose your own">
        <ChipGroup
          options={SINGLE_BODY_PARTS}
          getLabel={bodyPart => BODY_PART_LABELS[bodyPart]}
          selectedOptions={criteria.bodyParts}
          onPress={bodyPart =>
            onChange({
              bodyParts: toggleBodyPart(criteria.bodyParts, bodyPart),
            })
          }
        />
      </Section>
    </>
  );
}
