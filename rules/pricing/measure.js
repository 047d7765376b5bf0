import { Big } from 'big.js';
import { readFields, requiredNumber } from '../form/fieldReaders.js';
import { countOf, joinWithDots, formatArea, formatNumber } from '../text/format.js';
import { isEmpty, mapValues } from '../objects.js';

const PI = Big('3.14159265358979323846');
// A hull's wetted surface is about this share of the rectangle around it.
const HULL_FACTOR = 0.85;

const feet = (label) => ({ label, limit: 'feet', unit: 'ft' });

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
    sizes: {
      outside: { label: 'Outside diameter', limit: 'inches', unit: 'in' },
      length: feet('Length'),
    },
    area: ({ outside, length }) => PI.times(outside).times(length).div(12),
  },
  boat: {
    label: 'Boat bottom',
    sizes: { length: feet('Length'), beam: feet('Beam') },
    area: ({ length, beam }) => length.times(beam).times(HULL_FACTOR),
  },
};

export const sizesOf = (kind) => ({
  ...SHAPES[kind].sizes,
  quantity: { label: 'Quantity', limit: 'quantity' },
});

export const newShape = (kind) => ({ kind, sizes: { quantity: '1' }, ends: 0, takeAway: false });

const rounded = (area) => area.round(2, Big.roundHalfUp).toNumber();

function measureShape({ kind, sizes, ends, takeAway }) {
  const fields = sizesOf(kind);
  const { values: numbers, errors } = readFields(
    mapValues(fields, ({ limit }) => requiredNumber(limit)),
    mapValues(fields, (_, key) => sizes[key] ?? ''),
  );
  if (!isEmpty(errors)) return { errors, areaSqft: null };
  const values = mapValues(numbers, (number) => Big(number));
  const area = SHAPES[kind].area(values, ends).times(values.quantity);
  const sides = Object.entries(SHAPES[kind].sizes).map(
    ([key, { unit }]) => `${formatNumber(values[key])} ${unit}`,
  );
  return {
    errors,
    exact: takeAway ? area.neg() : area,
    areaSqft: rounded(area),
    working: joinWithDots(
      sides.join(' × '),
      kind === 'tank' && ['no ends', '1 end', '2 ends'][ends],
      values.quantity.gt(1) && `${formatNumber(values.quantity)} of them`,
    ),
  };
}

/** Each shape's area or errors, and the sum: null while the list is empty or unfinished. */
export function measure(shapes) {
  const parts = shapes.map(measureShape);
  const finished = parts.length > 0 && parts.every((part) => part.exact);
  const areaSqft = finished
    ? rounded(parts.reduce((sum, part) => sum.plus(part.exact), Big(0)))
    : null;
  return { parts, areaSqft };
}

/** How the list of shapes bears on the area as typed, or null if there is no list. */
export function measuredNote(shapes, areaText) {
  if (shapes.length === 0) return null;
  const { areaSqft } = measure(shapes);
  if (areaSqft === null) return 'A shape in Measure is unfinished.';
  if (String(areaSqft) === areaText) return `Measured from ${countOf(shapes.length, 'shape')}.`;
  return `Typed by hand. Measure gives ${formatArea(areaSqft)}.`;
}
