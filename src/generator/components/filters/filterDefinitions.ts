import type { ComponentType } from 'react';
import type { Criteria } from '../../models/criteria';
import {
  summarizeBodyParts,
  summarizeEquipment,
  summarizeOptions,
  summarizeTypes,
} from '../../utils/criteriaSummaries';
import { BodyPartFilter } from './BodyPartFilter';
import { EquipmentFilter } from './EquipmentFilter';
import type { FilterProps } from './filterProps';
import { OptionsFilter } from './OptionsFilter';
import { TypeFilter } from './TypeFilter';

/** One row of the Generate sheet, and the page that it opens. */
export interface FilterDefinition {
  title: string;
  summarizeCriteria: (criteria: Criteria) => string;
  Controls: ComponentType<FilterProps>;
  defaults: Partial<Criteria>;
}

export const FILTER_DEFINITIONS: FilterDefinition[] = [
  {
    title: 'Body parts',
    summarizeCriteria: summarizeBodyParts,
    Controls: BodyPartFilter,
    defaults: { bodyParts: [] },
  },
  {
    title: 'Equipment I have',
    summarizeCriteria: summarizeEquipment,
    Controls: EquipmentFilter,
    defaults: { equipment: [] },
  },
  {
    title: 'Type',
    summarizeCriteria: summarizeTypes,
    Controls: TypeFilter,
    defaults: { exerciseTypes: [] },
  },
  {
    title: 'Level and options',
    summarizeCriteria: summarizeOptions,
    Controls: OptionsFilter,
    defaults: {
      maxLevel: undefined,
      discipline: undefined,
      excludesJumping: false,
      includesWarmUp: false,
      includesCoolDown: false,
    },
  },
];
