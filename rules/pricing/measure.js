import { Big } from 'big.js';
import { limitProblem, LIMITS } from '../limits.js';
import { memoize } from '../memoize.js';
import { isEmpty, mapValues } from '../objects.js';
import { formatArea, formatNumber, joinWithDots } from '../text/format.js';
import { readLimited, readTape } from '../text/numbers.js';
import { sum } from './money.js';

const PI = Big('3.14159265358979323846');
// A hull's wetted surface is about this share of the rectangle around it.
const HULL_FACTOR = 0.85;
const KEEL_HULL_FACTOR = 0.75;

const feet = (label) => ({ label, limit: 'feet', unit: 'ft' });
const inches = (label) => ({ label, limit: 'inches', unit: 'in' });

export const SHAPES = {
  wall: {
    label: 'Wall, floor or panel',
    sizes: { length: feet('Length'), height: feet('Height') },
    area: ({ length, height }) => length.times(height),
  },
  tank: {
    label: 'Tank',
    sizes: { diameter: feet('Diameter'), height: feet('Height') },
    area: ({ diameter, height }, ends) =>
      PI.times(diameter).times(height.plus(diameter.times(ends).div(4))),
  },
  pipe: {
    label: 'Pipe',
    sizes: { outside: inches('Outside diameter'), length: feet('Length') },
    area: ({ outside, length }) => PI.times(outside).times(length).div(12),
  },
  beam: {
    label: 'I-beam or channel',
    sizes: { depth: inches('Depth'), flange: inches('Flange width'), length: feet('Length') },
    area: ({ depth, flange, length }) => depth.times(2).plus(flange.times(4)).times(length).div(12),
  },
  boat: {
    label: 'Boat bottom',
    sizes: { length: feet('Length'), beam: feet('Beam') },
    area: ({ length, beam }) => length.times(beam).times(HULL_FACTOR),
  },
  sailboat: {
    label: 'Keel sailboat',
    sizes: { waterline: feet('Waterline'), beam: feet('Beam'), draft: feet('Draft') },
    area: ({ waterline, beam, draft }) => waterline.times(beam.plus(draft)).times(KEEL_HULL_FACTOR),
  },
};

export const sizesOf = (kind) => ({
  ...SHAPES[kind].sizes,
  quantity: { label: 'Quantity', limit: 'quantity' },
});

/** Where a shape's sizes keep the inches that go with a size in feet. */
export const inchesKey = (key) => `${key}In`;

export const newShape = (kind, id) => ({
  id,
  kind,
  sizes: { quantity: '1' },
  ends: 0,
  takeAway: false,
});

const rounded = (area) => area.round(2, Big.roundHalfUp).toNumber();

const inUnit = (number, unit) => number > 0 && `${formatNumber(number)} ${unit}`;

function readSize(sizes, key, { limit, unit }) {
  if (limit !== 'feet') {
    const { value, error } = readLimited(limit, sizes[key] ?? '');
    return error ? { error } : { value: Big(value), words: inUnit(value, unit) };
  }
  const { value: tape, error } = readTape(sizes[key] ?? '', sizes[inchesKey(key)] ?? '');
  if (error) return { error };
  return {
    value: Big(tape.inches).div(12).plus(tape.feet),
    words: [inUnit(tape.feet, 'ft'), inUnit(tape.inches, 'in')].filter(Boolean).join(' '),
  };
}

const measureShape = memoize(({ kind, sizes, ends, takeAway }) => {
  const read = mapValues(sizesOf(kind), (size, key) => readSize(sizes, key, size));
  const errors = Object.fromEntries(
    Object.entries(read).flatMap(([key, { error }]) => (error ? [[key, error]] : [])),
  );
  if (!isEmpty(errors)) return { errors, areaSqft: null };
  const values = mapValues(read, ({ value }) => value);
  const area = SHAPES[kind].area(values, ends).times(values.quantity);
  return {
    errors,
    exact: takeAway ? area.neg() : area,
    areaSqft: rounded(area),
    working: joinWithDots(
      Object.keys(SHAPES[kind].sizes)
        .map((key) => read[key].words)
        .join(' × '),
      kind === 'tank' && ['no ends', '1 end', '2 ends'][ends],
      values.quantity.gt(1) && `${formatNumber(values.quantity)} of them`,
    ),
  };
});

function problemWith(soFar) {
  if (soFar < 0) return 'More is taken away than was added.';
  return limitProblem('areaSqft', soFar)
    ? `The shapes come to ${formatArea(soFar)}. A surface takes ${LIMITS.areaSqft.range}.`
    : null;
}

/**
 * Each shape's area or errors in `parts`, and what the finished ones come to `soFar`. `areaSqft` is
 * null while the list is empty or has a `problem`.
 */
export const measure = memoize((shapes) => {
  const parts = shapes.map((shape) => measureShape(shape));
  const finished = parts.filter(({ exact }) => exact);
  const soFar = finished.length > 0 ? rounded(sum(finished.map(({ exact }) => exact))) : null;
  const isFinished = finished.length === parts.length;
  const problem = isFinished
    ? soFar !== null && problemWith(soFar)
    : 'A shape in Measure is unfinished.';
  return { parts, soFar, isFinished, problem: problem || null, areaSqft: problem ? null : soFar };
});
