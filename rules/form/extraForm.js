// One extra as it is typed, on an estimate or as work added to a job.
import { mapValues, omit, pick } from '../objects.js';
import { EXTRA_FIELDS } from '../pricing/extra.js';
import { readLimited } from '../text/numbers.js';
import {
  asSwitched,
  asTyped,
  defaultsOf,
  optionalText,
  requiredName,
  requiredNumber,
} from './fieldReaders.js';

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

const TYPED_FIELDS = Object.keys(EXTRA_FIELDS).filter((key) => key in EXTRA_FORM);

const DEFAULTS = defaultsOf(EXTRA_FIELDS);

/** What a job stores of the values that EXTRA_FORM read. */
export const extraFrom = (values) => pick(values, TYPED_FIELDS);

/** A stored extra as its fields show it. */
const typedFields = (stored) => ({
  ...mapValues(extraFrom(stored), asTyped),
  unitPrice: asTyped(stored.unitPrice && Math.abs(stored.unitPrice)),
  discount: stored.unitPrice < 0,
});

export const BLANK_EXTRA = typedFields({ ...DEFAULTS, quantity: 1 });

/** The fields that pass between an estimate's form and its job as they are. */
export const PLAIN_EXTRA = Object.keys(omit(EXTRA_FIELDS, TYPED_FIELDS));

export const newExtra = (id) => ({ ...DEFAULTS, ...BLANK_EXTRA, id });

/** A preset's extra may have no quantity, and then follows the tons of media. */
export const typedExtra = (stored) => ({
  ...pick(stored, PLAIN_EXTRA),
  ...typedFields(stored),
  ...(stored.quantity === null && { quantity: null }),
});

/** The fields that an earlier job's line fills in. The quantity stays as typed, unless it counted another `unit`. */
export function reusedExtra(line, unit) {
  const typed = typedFields(line);
  return unit.trim() && unit.trim() !== typed.unit ? typed : omit(typed, ['quantity']);
}

export const extraTitle = ({ description }, index) => description.trim() || `Extra ${index + 1}`;
