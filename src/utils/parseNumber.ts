/** `value` is null for blank text. `error` is shown to the user. */
export type ParseResult = { value: number | null } | { error: string };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const CLOCK = /^\d*(:[0-5]\d){1,2}$/;

/** Trims `text` and converts full-width digits and punctuation to ASCII. */
function cleanInput(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Accepts a point or a comma as the decimal separator. */
export function parseDecimal(text: string): ParseResult {
  const input = cleanInput(text);
  if (input === '') {
    return { value: null };
  }
  if (input.startsWith('-')) {
    return { error: 'Enter 0 or more' };
  }
  if (!DECIMAL.test(input)) {
    return { error: 'Enter a number' };
  }
  const value = Number(input.replace(',', '.'));
  if (AMBIGUOUS_COMMA.test(input)) {
    return {
      error: `The comma is unclear: enter ${input.replace(',', '')} or ${value}`,
    };
  }
  return { value };
}

export function parseInteger(text: string): ParseResult {
  const result = parseDecimal(text);
  if ('value' in result && !Number.isInteger(result.value ?? 0)) {
    return { error: 'Enter a whole number' };
  }
  return result;
}

/** Parses "90", "1:30" or "1:02:05" to seconds. */
export function parseDuration(text: string): ParseResult {
  const input = cleanInput(text);
  if (input === '') {
    return { value: null };
  }
  if (!/^\d+$/.test(input) && !CLOCK.test(input)) {
    return { error: 'Enter seconds (90) or minutes and seconds (1:30)' };
  }
  const parts = input.split(':').map(Number);
  return { value: parts.reduce((total, part) => total * 60 + part) };
}
