// A line that the owner prices directly: primer, wheels by the piece, or a discount.
import { Big } from 'big.js';
import * as v from 'valibot';
import {
  exactly,
  flag,
  id,
  limited,
  name,
  optionalText,
  listOf,
  signedAmount,
} from '../schemas.js';
import { formatMoney, formatNumber, yesOrNo } from '../text/format.js';
import { LEAD_ITEMS } from '../trade.js';
import { fieldsWith, schemaOf, schemasOf } from './fieldTable.js';
import { toCents } from './money.js';

export const leadItems = listOf(exactly(LEAD_ITEMS), Object.keys(LEAD_ITEMS).length);

/** Its columns are those of SURFACE_FIELDS. */
export const EXTRA_FIELDS = {
  id: { schema: id },
  description: { schema: name, label: 'Extra', prints: true },
  quantity: {
    schema: limited('extraQuantity'),
    label: 'Quantity',
    write: formatNumber,
    prints: true,
  },
  unit: { schema: optionalText('unit'), label: 'Unit', prints: true },
  unitPrice: { schema: limited('unitPrice'), label: 'Price', write: formatMoney, prints: true },
  taxable: { schema: flag(true), label: 'Taxed', write: yesOrNo, prints: true },
  optional: { schema: flag(false), label: 'Optional', write: (is) => is && 'yes' },
  // What this line covers on a lead job.
  leadItems: {
    schema: leadItems,
    label: 'Covers',
    write: (items) => items.map((item) => LEAD_ITEMS[item]).join(' and '),
    prints: true,
  },
};

export const PRINTED_EXTRA = fieldsWith(EXTRA_FIELDS, 'prints');

export const extraSchema = schemaOf(EXTRA_FIELDS);

/** An extra on a frozen document also holds what the bill said of it. */
export const printedExtraSchema = v.looseObject({
  ...schemasOf(EXTRA_FIELDS, PRINTED_EXTRA),
  amount: signedAmount,
  added: flag(false),
});

export const extraAmount = ({ quantity, unitPrice }) => toCents(Big(quantity).times(unitPrice));
