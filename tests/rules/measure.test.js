import { blankForm, setShapes } from '../../rules/form/estimateChanges.js';
import { measure, measuredNote, newShape } from '../../rules/pricing/measure.js';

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
])('%s', (_name, shapes, areaSqft) => {
  expect(measure(shapes).areaSqft).toBe(areaSqft);
});

test('an unfinished list never leaves a stale measured area, and never wipes a typed one', () => {
  const measured = setShapes(blankForm(), [wall]);
  expect(measured.area).toBe('400');
  expect(setShapes(measured, [wall, newShape('pipe')]).area).toBe('');
  expect(setShapes({ ...blankForm(), area: '120' }, [newShape('pipe')]).area).toBe('120');
});

test('an area typed over a measured one says so', () => {
  expect(measuredNote([wall], '420')).toBe('Typed by hand. Measure gives 400 sq ft.');
});
