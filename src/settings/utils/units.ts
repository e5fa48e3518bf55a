import type { UnitSettings } from '../models/settings';

/** The size of each display unit in its storage unit: kg or km. */
const STORED_VALUE_PER_UNIT = {
  kg: 1,
  lb: 0.45359237,
  km: 1,
  m: 0.001,
  mi: 1.609344,
  yd: 0.0009144,
};
export type MeasurementUnit = keyof typeof STORED_VALUE_PER_UNIT;

export const SHORT_DISTANCE_UNITS = { km: 'm', mi: 'yd' } as const;

export function toStoredValue(value: number, unit: MeasurementUnit): number {
  // Drops floating-point noise, so that 700 m and 0.7 km store the same value.
  return Number((value * STORED_VALUE_PER_UNIT[unit]).toPrecision(15));
}

export function toDisplayValue(
  storedValue: number,
  unit: MeasurementUnit,
): number {
  return storedValue / STORED_VALUE_PER_UNIT[unit];
}

/** Returns m or yd for a distance below 1 km or 1 mi. */
export function selectDistanceUnit(
  distanceKm: number,
  longUnit: UnitSettings['distanceUnit'],
): MeasurementUnit {
  return toDisplayValue(distanceKm, longUnit) < 1
    ? SHORT_DISTANCE_UNITS[longUnit]
    : longUnit;
}
