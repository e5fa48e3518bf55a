import { toggleItem } from '../../utils/collections';
import type { BodyPart, Equipment, ExerciseType } from '../models/categories';
import type { ExerciseDraft } from '../models/exerciseDraft';
import { METRICS, type Metric } from '../models/metrics';
import { DEFAULTS_BY_TYPE, fitDefaultTarget } from './exerciseDefaults';

type DraftChanges = Partial<ExerciseDraft>;

/** A value that still equals its old default takes the new default. */
function followDefault<Value>(
  value: Value,
  oldDefault: Value,
  newDefault: Value,
): Value {
  return JSON.stringify(value) === JSON.stringify(oldDefault)
    ? newDefault
    : value;
}

/** The default target follows the first tracked metric. */
function changeMetrics(
  draft: ExerciseDraft,
  targetMetrics: Metric[],
  restSec = draft.defaultTarget.restSec,
): DraftChanges {
  const hasSameFirstMetric = targetMetrics[0] === draft.targetMetrics[0];
  const values = hasSameFirstMetric ? draft.defaultTarget : {};
  return {
    targetMetrics,
    defaultTarget: fitDefaultTarget({ ...values, restSec }, targetMetrics),
  };
}

/** Also updates the fields that the user has left at the old type's defaults. */
export function changeType(
  draft: ExerciseDraft,
  type: ExerciseType,
): DraftChanges {
  const old = DEFAULTS_BY_TYPE[draft.type];
  const next = DEFAULTS_BY_TYPE[type];
  return {
    type,
    generatorStyles: followDefault(
      draft.generatorStyles,
      old.generatorStyles,
      next.generatorStyles,
    ),
    isHighImpact: followDefault(
      draft.isHighImpact,
      old.isHighImpact,
      next.isHighImpact,
    ),
    ...changeMetrics(
      draft,
      followDefault(draft.targetMetrics, old.targetMetrics, next.targetMetrics),
      followDefault(draft.defaultTarget.restSec, old.restSec, next.restSec),
    ),
  };
}

export function toggleMetric(
  draft: ExerciseDraft,
  metric: Metric,
): DraftChanges {
  const toggled = toggleItem(draft.targetMetrics, metric);
  return changeMetrics(
    draft,
    METRICS.filter(other => toggled.includes(other)),
  );
}

/** Bodyweight means no equipment, so it excludes the rest and replaces none. */
export function toggleEquipment(
  draft: ExerciseDraft,
  item: Equipment,
): DraftChanges {
  const others = toggleItem(draft.equipment, item).filter(
    other => other !== 'bodyweight',
  );
  const isBodyweight = item === 'bodyweight' || others.length === 0;
  return { equipment: isBodyweight ? ['bodyweight'] : others };
}

/** A body part is primary or secondary, never both. */
export function toggleBodyPart(
  draft: ExerciseDraft,
  field: 'bodyParts' | 'secondaryBodyParts',
  bodyPart: BodyPart,
): DraftChanges {
  const otherField = field === 'bodyParts' ? 'secondaryBodyParts' : 'bodyParts';
  return {
    [field]: toggleItem(draft[field], bodyPart),
    [otherField]: draft[otherField].filter(other => other !== bodyPart),
  };
}
