import { removeDuplicates } from '../../utils/collections';
import { UserFacingError } from '../../utils/UserFacingError';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '../models/apiContract';
import { SHARE_CODE_LENGTH, shareCodeSchema } from '../models/shareCode';
import { IMPORT_LINK_PREFIX } from './shareMessage';

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const SEPARATORS = /[\s\p{P}]/gu;
const SHARE_CODE_GROUP = `([A-Z0-9]{${SHARE_CODE_LENGTH}})\\b`;

/** Where a message has its code, most reliable first. */
const SHARE_CODE_PATTERNS = [
  new RegExp(IMPORT_LINK_PREFIX + SHARE_CODE_GROUP, 'gi'),
  new RegExp(`code:\\s*${SHARE_CODE_GROUP}`, 'gi'),
  new RegExp(`\\b${SHARE_CODE_GROUP}`, 'g'),
  // In lower case, only a digit distinguishes a code from a word.
  new RegExp(`\\b(?=[A-Z]*\\d)${SHARE_CODE_GROUP}`, 'gi'),
];

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Folds full-width characters, and drops the invisible ones of pasted text. */
function normalizeInput(input: string): string {
  return input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}

function findShareCodes(message: string): string[] {
  const codesByPattern = SHARE_CODE_PATTERNS.map(pattern =>
    [...message.matchAll(pattern)].flatMap(
      match => shareCodeSchema.safeParse(match[1]).data ?? [],
    ),
  );
  return removeDuplicates(codesByPattern.find(codes => codes.length > 0) ?? []);
}

/** Reduces a link or message with one code to that code. Other text is unchanged. */
export function extractShareCode(input: string): string {
  const codes =
    input.length > SHARE_CODE_LENGTH
      ? findShareCodes(normalizeInput(input))
      : [];
  return codes.length === 1 ? codes[0] : input;
}

/** Accepts a code in any case and spacing, a link or a whole message. */
export function parseShareCode(input: string): string {
  const text = normalizeInput(input);
  const compactText = text.replace(SEPARATORS, '');
  if (compactText.length === SHARE_CODE_LENGTH) {
    const { data: code } = shareCodeSchema.safeParse(compactText);
    if (!code) {
      throw new UserFacingError(
        'Check the code. Codes use A–Z and 2–9, and never 0, O, 1, I or L.',
      );
    }
    return code;
  }
  const codes = findShareCodes(text);
  if (codes.length === 0) {
    throw new UserFacingError(
      `Enter a code of ${SHARE_CODE_LENGTH} letters and digits, or paste the whole message.`,
    );
  }
  if (codes.length > 1) {
    throw new UserFacingError('This has more than one code. Enter just one.');
  }
  return codes[0];
}

/** Accepts the digits with any spacing, or the whole email. Null if absent. */
export function findSignInCode(input: string): string | null {
  const text = normalizeInput(input);
  const match =
    text.match(SIGN_IN_CODE_PATTERN) ??
    text.replace(SEPARATORS, '').match(SIGN_IN_CODE_PATTERN);
  return match?.[0] ?? null;
}

export function parseEmail(input: string): string {
  const { data: email } = emailSchema.safeParse(normalizeInput(input));
  if (!email) {
    throw new UserFacingError(
      'Enter an email address such as name@example.com',
    );
  }
  return email;
}
