import * as v from 'valibot';
import { formatDay } from '../../text/days.js';
import { formatMoney } from '../../text/format.js';
import { PAYMENT_METHODS } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { day, id, instant, limited, oneOf, orNull } from '../../schemas.js';

export const payment = {
  schema: v.looseObject({
    jobId: id,
    amount: limited('payment'),
    method: oneOf(PAYMENT_METHODS),
    paidDate: day,
    recordedAt: orNull(instant),
  }),
  belongsToJob: true,
  title: (_payment, { thread }) => `Payment on ${thread}`,
  labels: {
    amount: ['Amount', formatMoney],
    method: ['Paid by', labelFrom(PAYMENT_METHODS)],
    paidDate: ['Paid', formatDay],
  },
};
