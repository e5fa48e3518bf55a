import { formatNumber, pluralizeNoun } from './formatNumber';

/** A value and its unit, kept apart so that each can have its own text style. */
export interface Quantity {
  value: string;
  unit: string;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`.trim();
}

/** (2, "set") → 2 sets */
export function toCountQuantity(count: number, noun: string): Quantity {
  return { value: formatNumber(count), unit: pluralizeNoun(count, noun) };
}
