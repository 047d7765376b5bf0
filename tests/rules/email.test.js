import * as fc from 'fast-check';
import { readEmail } from '../../rules/text/email.js';

test.each([
  ['Front Office office@example.com', null],
  ['Dr. office@example.com', null],
  ['john smith@example.com', null],
  ['office@example.com Front Office', null],
  ['office@example.com. Thanks', null],
  ['office@gulf coast.com', null],
  ['office\n@example.com', null],
  ['Office @ Example. com\n', 'office@example.com'],
  ['\u00a0office\u00a0@mail.example.co.uk', 'office@mail.example.co.uk'],
])('reads the email %p as %p', (text, email) => {
  expect(readEmail(text)).toBe(email);
});

test('a word before or after an address is never joined to it', () => {
  const word = fc.stringMatching(/^\.?[a-z]{1,6}\.?$/);
  fc.assert(
    fc.property(word, fc.constantFrom(' ', '\t', '\u00a0', '\n'), (typed, gap) => {
      expect(readEmail(`${typed}${gap}office@example.com`)).toBeNull();
      expect(readEmail(`office@example.com${gap}${typed}`)).toBeNull();
    }),
    { seed: 1 },
  );
});
