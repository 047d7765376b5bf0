// One extra as it is typed, on an estimate or as work added to a job.
import { omit, pick } from '../objects.js';
import { readLimited } from '../text/numbers.js';
import { asSwitched, asTyped, optionalText, requiredName, requiredNumber } from './fieldReaders.js';

const MINUS = /^\s*(\$?)\s*[-−–]/;

// A phone's number pad has no minus key, so a switch makes a discount. A typed minus does too.
function readUnitPrice(text, { discount }) {
  if (!text.trim()) return { error: discount ? 'Enter the amount to take off.' : 'Enter a price.' };
  const { value, error } = readLimited('unitPrice', text.replace(MINUS, '$1'));
  if (error) return { error };
  return { value: discount || MINUS.test(text) ? 0 - value : value };
}

export const EXTRA_FORM = {
  description: requiredName('Say what this is for.'),
  quantity: requiredNumber('extraQuantity'),
  unit: optionalText('unit'),
  unitPrice: readUnitPrice,
  discount: asSwitched,
  taxable: asSwitched,
};

export const BLANK_EXTRA = {
  description: '',
  quantity: '1',
  unit: '',
  unitPrice: '',
  discount: false,
  taxable: true,
};

/** What a job stores of the values that EXTRA_FORM read. */
export const extraFrom = (values) =>
  pick(values, ['description', 'quantity', 'unit', 'unitPrice', 'taxable']);

/** A stored extra as its fields show it. */
export const typedExtra = ({ description, quantity, unit, unitPrice, taxable }) => ({
  description,
  quantity: asTyped(quantity),
  unit: asTyped(unit),
  unitPrice: asTyped(Math.abs(unitPrice)),
  discount: unitPrice < 0,
  taxable,
});

/** The fields that an earlier job's line fills in. The quantity stays as typed, unless it counted another `unit`. */
export function reusedExtra(line, unit) {
  const typed = typedExtra(line);
  return unit.trim() && unit.trim() !== typed.unit ? typed : omit(typed, ['quantity']);
}
