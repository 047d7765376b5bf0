// What a document freezes, as a record stores it.
import * as v from 'valibot';
import { printedExtraSchema } from '../pricing/extra.js';
import { printedSurfaceSchema } from '../pricing/surface.js';
import {
  amount,
  exactly,
  flag,
  id,
  limited,
  listOf,
  name,
  oneOf,
  optionalText,
  orElse,
  orNull,
} from '../schemas.js';
import { JOB_TYPES, LEAD_ITEMS } from '../trade.js';

/** The business and the customer, as a document froze them. */
export const parties = {
  business: v.looseObject({
    name,
    email: optionalText('address'),
    phone: optionalText('phone'),
    address: optionalText('address'),
    terms: optionalText('page'),
    logoId: orNull(id),
  }),
  customer: v.looseObject({
    name,
    email: optionalText('address'),
    phone: optionalText('phone'),
    billingAddress: optionalText('address'),
  }),
};

/** What workOf gives. */
export const work = v.looseObject({
  jobType: oneOf(JOB_TYPES),
  siteAddress: optionalText('address'),
  description: optionalText('paragraph'),
  surfaces: v.array(printedSurfaceSchema),
  extras: v.array(printedExtraSchema),
  notIncluded: listOf(exactly(LEAD_ITEMS), Object.keys(LEAD_ITEMS).length),
  topUp: orElse(amount, 0),
  taxPct: limited('taxPct'),
  taxAmt: amount,
  taxExempt: flag(false),
});
