import * as v from 'valibot';
import { keptRateId } from '../../pricing/settings.js';
import { COMPLEXITIES, CONDITIONS, FINISHES, mediaName } from '../../trade.js';
import { exactly, id, orNull } from '../../schemas.js';
import { rateValueProblem } from './rateTable.js';

export const keptRate = {
  schema: v.looseObject({
    kind: v.picklist(['consumption', 'production']),
    // Null on a rate that applies under every preset.
    presetId: orNull(id),
    mediaTypeId: id,
    condition: exactly(CONDITIONS),
    complexity: orNull(exactly(COMPLEXITIES)),
    finish: orNull(exactly(FINISHES)),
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
