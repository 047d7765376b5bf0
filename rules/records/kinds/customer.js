import * as v from 'valibot';
import { yesOrNo } from '../../text/format.js';
import { flag, name, optionalText } from '../../schemas.js';

export const customer = {
  schema: v.looseObject({
    name,
    email: optionalText('address'),
    phone: optionalText('phone'),
    billingAddress: optionalText('address'),
    taxExempt: flag(false),
    notes: optionalText('page'),
  }),
  title: (record) => `Customer ${record.name}`,
  labels: {
    name: ['Name'],
    email: ['Email'],
    phone: ['Phone'],
    billingAddress: ['Billing address'],
    taxExempt: ['Tax exempt', yesOrNo],
    notes: ['Notes'],
  },
};
