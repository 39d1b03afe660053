// Which words count as a mention of a person.
import { expect, test } from 'vitest';
import { striker } from '../../src/features/safety/mentions';

const PHONE = '+12025550177';

test.each([
  ['Al', 'Alpine walk with Al, et al.', 'Alpine walk with •••, et al.'],
  ['Al', 'Alès, Alí and Al’s dog', 'Alès, Alí and •••’s dog'],
  ['May', 'May may come, MAY!', '••• may come, •••!'],
  ['alex', 'Alex or alex', '••• or •••'],
  ['Ян', 'Январь: идём, Ян!', 'Январь: идём, •••!'],
  ['Наталья', 'Привет, НАТАЛЬЯ', 'Привет, •••'],
  ['علي', 'السلام عليكم يا علي', 'السلام عليكم يا •••'],
  ['राम', 'रामायण और राम', 'रामायण और •••'],
  ['李明', '和李明喝茶 with李明', '和•••喝茶 with•••'],
  ['민수', '민수와 산책', '•••와 산책'],
  ['Jo-Ann 🌸', 'Tea with jo-ann 🌸today', 'Tea with •••today'],
  ['A.* (x) \\1', 'Tea with A.* (x) \\1 and Abe', 'Tea with ••• and Abe'],
  ['%_ $&/[', '100% of %_ $&/[', '100% of •••'],
])('the name %s is struck, and nothing else is', (name, text, left) => {
  expect(striker(PHONE, [name])(text)).toBe(left);
});

test('a name that holds another is struck whole', () => {
  expect(striker(PHONE, ['Zoë', null, 'Zoë Quill'])('Zoë Quill, or Zoë')).toBe('•••, or •••');
});

test('the number is struck however it is spaced, and other numbers stay', () => {
  const text = 'Call (202) 555-0177, +1 202.555.0177 or 5550177, not 555-0178 or 55501779.';
  expect(striker(PHONE, [])(text)).toBe('Call •••, ••• or •••, not 555-0178 or 55501779.');
});
