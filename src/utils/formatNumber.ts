const numberFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 2,
});

/** 7420.456 → "7,420.46" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** (1, "set") → "set"; (2, "set") → "sets" */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** (2, "set") → "2 sets" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
}
