import * as v from 'valibot';
import { RATE_LIMIT } from '../../limits.js';
import { keptRateId } from '../../pricing/settings.js';
import { COMPLEXITIES, CONDITIONS, mediaName } from '../../trade.js';
import { exactly, id, orNull } from '../../schemas.js';
import { rateValueProblem } from './rateTable.js';

export const keptRate = {
  schema: v.looseObject({
    kind: exactly(RATE_LIMIT),
    mediaTypeId: id,
    condition: exactly(CONDITIONS),
    complexity: orNull(exactly(COMPLEXITIES)),
    value: v.number(),
  }),
  problem: (rate, recordId) =>
    recordId === keptRateId(rate.kind, rate)
      ? rateValueProblem(rate)
      : 'id: does not match the rate',
  title: ({ kind, mediaTypeId }, { names }) =>
    `Your ${kind} rate for ${mediaName(mediaTypeId, names[mediaTypeId]).toLowerCase()}`,
  labels: { value: ['Rate'] },
};
