import {
  extractShareCode,
  findSignInCode,
  parseEmail,
  parseShareCode,
} from '../../src/sharing/utils/codeInput';
import { formatShareMessage } from '../../src/sharing/utils/shareMessage';

describe('parseShareCode', () => {
  test.each([
    'K7P2QX',
    'k7p2qx',
    'K7P 2QX',
    'k7p-2qx',
    ' K7P2QX\r\n',
    '“K7P2QX”.',
    'K7P\u00a02QX',
    '\ufeffK7P2QX\u200b',
    'Ｋ７Ｐ２ＱＸ',
    'repertoire://import/K7P2QX',
    'Repertoire://import/k7p2qx/?source=chat',
    'Import code: k7p2qx',
    'Thanks! Use K7P2QX for squats',
    'thanks, the squats are k7p2qx',
    formatShareMessage('Leg day', 'K7P2QX'),
    formatShareMessage('CHEST2 code: ABCDEF', 'K7P2QX'),
  ])('reads %j', input => {
    expect(parseShareCode(input)).toBe('K7P2QX');
  });

  test.each([
    ['', 'Enter a code of 6'],
    ['K7P2Q', 'Enter a code of 6'],
    ['K7P2QXA', 'Enter a code of 6'],
    ['repertoire://import/K7P2QXA', 'Enter a code of 6'],
    ['thanks for the squats', 'Enter a code of 6'],
    ['K7P2OX', 'never 0, O, 1, I or L'],
    ['K7P2QX or A2B3C4', 'more than one code'],
  ])('explains why %j is not a code', (input, expectedMessage) => {
    expect(() => parseShareCode(input)).toThrow(expectedMessage);
  });
});

test.each([
  [formatShareMessage('Leg day', 'K7P2QX'), 'K7P2QX'],
  ['Your exercises are under K7P2QX, Sam', 'K7P2QX'],
  ['K7P2QX or A2B3C4', 'K7P2QX or A2B3C4'],
  ['k7p2qx', 'k7p2qx'],
  ['k7p 2qx', 'k7p 2qx'],
])('extractShareCode turns %j into %j', (input, expected) => {
  expect(extractShareCode(input)).toBe(expected);
});

test.each([
  ['012345', '012345'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  [
    'Your Repertoire sign-in code is 012345. It works for 10 minutes.',
    '012345',
  ],
  ['01234', null],
  ['0123456', null],
])('findSignInCode reads %j as %j', (input, expected) => {
  expect(findSignInCode(input)).toBe(expected);
});

test('parseEmail drops padding, case and invisible characters', () => {
  expect(parseEmail(' Ada@Example.com\u200b\n')).toBe('ada@example.com');
});
