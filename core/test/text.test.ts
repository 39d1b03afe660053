import { describe, expect, test } from 'vitest';
import {
  cleanLine,
  cleanText,
  digitsOnly,
  foldForSearch,
  isolated,
  listInWords,
  profileSchema,
} from '../src';

test.each([
  ['Ana', 'Ana'],
  ['美', '美'],
  ['ليلى', '\u200E\u2068ليلى\u2069'],
  ['נועה', '\u200E\u2068נועה\u2069'],
])('%s opens a sentence without turning it round', (name, opening) => {
  expect(isolated(name)).toBe(opening);
});

describe('typed text', () => {
  test.each([
    ['  Ana   Lima\n', 'Ana Lima'],
    ['Jose\u0301', 'José'],
    ['An\u0000a', 'Ana'],
    ['\u202EAna\u200B', 'Ana'],
    ['Ana\uD800', 'Ana\uFFFD'],
    ['👩‍👩‍👧 Ana', '👩‍👩‍👧 Ana'],
  ])('the line %j is stored as %j', (typed, stored) => expect(cleanLine(typed)).toBe(stored));

  test('a paragraph keeps its line breaks', () => {
    expect(cleanText(' one\r\ntwo\rthree\n')).toBe('one\ntwo\nthree');
  });

  test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '১২৩৪৫৬', '１２３ ４５６', '𝟏𝟐𝟑-𝟜𝟝𝟞', '๑๒๓๔๕๖'])(
    '%s reads as 123456',
    (typed) => expect(digitsOnly(typed)).toBe('123456'),
  );

  test.each([
    ['Musée Océanographique', 'musee oceanographique'],
    ['İSTANBUL', 'istanbul'],
    ['Łódź', 'lodz'],
    ['Große Straße 7', 'grosse strasse 7'],
    ['서울', '서울'],
  ])('%s is searched as %s', (typed, folded) => expect(foldForSearch(typed)).toBe(folded));

  test('lists read as a sentence', () => {
    expect(listInWords(['a'], 'or')).toBe('a');
    expect(listInWords(['a', 'b', 'c'], 'or')).toBe('a, b or c');
  });
});

describe('a display name', () => {
  const problem = (name) =>
    profileSchema.shape.displayName.safeParse(name).error?.issues[0].message;

  test('is counted in characters, after cleaning', () => {
    expect(problem('😀'.repeat(40))).toBeUndefined();
    expect(problem('😀')).toBe('The name needs at least 2 characters.');
    expect(problem(' A ')).toBe('The name needs at least 2 characters.');
    expect(problem('a'.repeat(41))).toBe('The name can have at most 40 characters.');
  });

  test('cannot be invisible', () => expect(problem('\u3164\u200D\u2800')).toBe('Enter the name.'));
});
