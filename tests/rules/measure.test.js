import { measuredNote } from '../../rules/form/summaries.js';
import {
  areaOf,
  followShapes,
  newSurface,
  typeArea,
  withArea,
} from '../../rules/form/surfaceForm.js';
import { measure, newShape } from '../../rules/pricing/measure.js';

const shape = (kind, sizes, more) => ({
  ...newShape(kind),
  sizes: { quantity: '1', ...sizes },
  ...more,
});
const wall = shape('wall', { length: '40', height: '10' });

test.each([
  [
    'a wall less a door',
    [wall, shape('wall', { length: '6', height: '6' }, { takeAway: true })],
    364,
  ],
  ['a tank with no ends', [shape('tank', { diameter: '50', height: '100' })], 15707.96],
  [
    'a tank with both ends',
    [shape('tank', { diameter: '50', height: '100' }, { ends: 2 })],
    19634.95,
  ],
  ['a pipe', [shape('pipe', { outside: '12', length: '100' })], 314.16],
  [
    'three pipes, rounded once',
    [shape('pipe', { outside: '1', length: '1', quantity: '3' })],
    0.79,
  ],
  ['a boat bottom', [shape('boat', { length: '30', beam: '10' })], 255],
  ['12 ft 6 in by 8 ft', [shape('wall', { length: '12', lengthIn: '6', height: '8' })], 100],
  ['feet and inches in one box', [shape('wall', { length: `12' 6"`, height: '96 in' })], 100],
  ['inches alone', [shape('wall', { length: '0', lengthIn: '4', heightIn: '108' })], 3],
  [
    'twenty beams',
    [shape('beam', { depth: '12.2', flange: '6.5', length: '30', quantity: '20' })],
    2520,
  ],
  ['a keel sailboat', [shape('sailboat', { waterline: '30', beam: '10', draft: '6' })], 360],
])('%s', (_name, shapes, areaSqft) => {
  expect(measure(shapes).soFar).toBe(areaSqft);
});

test.each([
  [{ length: '0', lengthIn: '0' }, 'Enter 0.001 to 100,000 ft.'],
  [{ length: '12', lengthIn: '-6' }, 'Enter 0.001 to 1,000 in.'],
  [{ length: `12' 6"`, lengthIn: '3' }, 'Enter one number of feet, such as 12.5.'],
])('a length of %j says what is wrong', (sizes, length) => {
  expect(measure([shape('wall', { height: '8', ...sizes })]).parts[0].errors).toEqual({ length });
});

describe('the area of a surface', () => {
  const withShapes = (surface, ...shapes) => ({ ...surface, shapes });
  const measured = withShapes(newSurface('a'), wall);

  test('follows its shapes, and is never a stale or partial sum', () => {
    expect(areaOf(measured)).toBe('400');
    expect(areaOf(withShapes(measured, wall, newShape('pipe')))).toBe('');
  });

  test('typed over a measured one, it outlasts adding and removing a shape', () => {
    const typed = typeArea(measured, '700');
    expect(measuredNote(typed)).toBe('Typed by hand. Measure gives 400 sq ft.');
    expect(
      [[wall], [wall, newShape('pipe')], [wall, wall], [wall], []].map((shapes) =>
        areaOf(withShapes(typed, ...shapes)),
      ),
    ).toEqual(['700', '700', '800', '700', '700']);
    expect(areaOf(followShapes(typed))).toBe('400');
  });

  test('typed or measured, it opens again as it was saved', () => {
    expect(areaOf(withArea(newSurface('a'), '700', [wall]))).toBe('700');
    expect(measuredNote(withArea(newSurface('a'), '400', [wall]))).toBe('Measured from 1 shape.');
  });

  test('is never below zero', () => {
    const less = withShapes(
      measured,
      wall,
      shape('wall', { length: '70', height: '10' }, { takeAway: true }),
    );
    expect([areaOf(less), measuredNote(less)]).toEqual(['', 'More is taken away than was added.']);
  });
});
