import type { GeneratorStyle } from '../../exercises/models/categories';
import type { StyleTemplate } from '../models/styleTemplate';
import { CROSSFIT_TEMPLATE } from './templates/crossFit';
import {
  CIRCUIT_TRAINING_TEMPLATE,
  HIIT_TEMPLATE,
  TABATA_TEMPLATE,
} from './templates/intervals';
import { STRETCH_YOGA_TEMPLATE } from './templates/stretchYoga';
import { WEIGHT_TRAINING_TEMPLATE } from './templates/weightTraining';

export const STYLE_TEMPLATES: Record<GeneratorStyle, StyleTemplate> = {
  hiit: HIIT_TEMPLATE,
  tabata: TABATA_TEMPLATE,
  weightTraining: WEIGHT_TRAINING_TEMPLATE,
  circuitTraining: CIRCUIT_TRAINING_TEMPLATE,
  crossFit: CROSSFIT_TEMPLATE,
  stretchYoga: STRETCH_YOGA_TEMPLATE,
};
