import * as fc from 'fast-check';
import { mergeLines } from '../../rules/records/mergeLines.js';

test.each([
  ['each adds a line', 'a', 'a b', 'a c', 'a b c'],
  ['both add the same line', 'a', 'a b', 'a b c', 'a b c'],
  ['one rewords the line that the other adds after', 'a b', 'a B', 'a b c', 'a B c'],
  ['the same, the other way round', 'a b', 'a b c', 'a B', 'a B c'],
  ['one rewords the line that the other adds before', 'b', 'B', 'a b', 'a B'],
  ['both reword one line', 'a b c', 'a x c', 'a y c', 'a x y c'],
  ['one removes a line that the other rewords', 'a b', 'a', 'a B', 'a B'],
  ['one clears it as the other adds', 'a', '', 'a b', 'b'],
  ['a new line repeats one that was reworded', 'bags', 'sacks', 'bags Tue bags', 'sacks Tue bags'],
  ['there is no base', null, 'a b', 'a c', 'a b c'],
])('%s', (_name, ...texts) => {
  const [base, first, second, merged] = texts.map((text) => text?.replaceAll(' ', '\n'));
  expect(mergeLines(base, first, second)).toBe(merged);
});

test('thousands of repeated lines merge, and lose neither edit', () => {
  const blank = '\n'.repeat(9000);
  expect(mergeLines(blank, `a${blank}`, `${blank}b`)).toBe(`a${blank}b`);
});

test('a line is in the result, once, unless one side took it out', () => {
  const old = ['o1', 'o2', 'o3', 'o4'];
  const edit = (side) =>
    fc.subarray([`${side}0`, ...old.flatMap((line) => [line, `${side}${line}`])]);
  fc.assert(
    fc.property(edit('a'), edit('b'), (a, b) => {
      const wanted = [...new Set([...a, ...b])].filter(
        (line) => !old.includes(line) || (a.includes(line) && b.includes(line)),
      );
      const merged = mergeLines(...[old, a, b].map((lines) => lines.join('\n')));
      expect(merged.split('\n').filter(Boolean).sort()).toEqual(wanted.sort());
    }),
    { seed: 1, numRuns: 500 },
  );
});
