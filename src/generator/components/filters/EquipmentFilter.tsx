import type { ReactElement } from 'react';
import { Caption } from '../../../components/Caption';
import { ChipGroup } from '../../../components/ChipGroup';
import { EQUIPMENT } from '../../../exercises/models/categories';
import { EQUIPMENT_LABELS } from '../../../exercises/models/categoryLabels';
import { toggleEquipment } from '../../utils/editCriteria';
import type { FilterProps } from './filterProps';

export function EquipmentFilter({
  criteria: { equipment },
  onChange,
}: FilterProps): ReactElement {
  return (
    <>
      <Caption variant="callout">
        Choose everything you have, and you’ll get only exercises you can do
        with it. Choose nothing for a full gym.
      </Caption>
      <ChipGroup
        options={EQUIPMENT}
        getLabel={kind => EQUIPMENT_LABELS[kind]}
        selectedOptions={equipment}
        onPress={kind =>
          onChange({ equipment: toggleEquipment(equipment, kind) })
        }
      />
    </>
  );
}
