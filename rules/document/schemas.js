// What a document freezes, as a record stores it.
import * as v from 'valibot';
import { printedExtraSchema } from '../pricing/extra.js';
import { printedSurfaceSchema } from '../pricing/surface.js';
import {
  amount,
  counting,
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
  signedAmount,
} from '../schemas.js';
import { JOB_TYPES, LEAD_ITEMS } from '../trade.js';

/** A document keeps the wording that it was frozen in. Raise this to reword what new ones say. */
export const WORDING = 2;

/** The business and the customer, as a document froze them. */
export const parties = {
  wording: orElse(counting, 1),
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

const surfacesWith = (fields) =>
  v.array(v.looseObject({ ...printedSurfaceSchema.entries, ...fields }));

/** What workOf gives. */
export const work = v.looseObject({
  jobType: oneOf(JOB_TYPES),
  title: optionalText('name'),
  reference: optionalText('name'),
  siteAddress: optionalText('address'),
  description: optionalText('paragraph'),
  surfaces: surfacesWith({ amount: orNull(signedAmount), isReplaced: flag(false) }),
  takenSurfaces: orElse(
    surfacesWith({ amount: signedAmount, isReplacement: flag(false) }),
    () => [],
  ),
  extras: v.array(printedExtraSchema),
  notIncluded: listOf(exactly(LEAD_ITEMS), Object.keys(LEAD_ITEMS).length),
  topUp: orElse(amount, 0),
  taxPct: limited('taxPct'),
  taxAmt: amount,
  taxExempt: flag(false),
});

/** The copy of an invoice that was last emailed or shared. rules/document/delivery.js reads it. */
export const lastSent = orNull(v.looseObject({ digest: amount, isRevised: flag(false) }));
