import * as v from 'valibot';
import { schemasOf } from '../../pricing/fieldTable.js';
import { keptRateId } from '../../pricing/settings.js';
import { CHOICES, SURFACE_FIELDS } from '../../pricing/surface.js';
import { mediaName } from '../../trade.js';
import { id, orNull } from '../../schemas.js';
import { rateValueProblem } from './rateTable.js';

export const keptRate = {
  schema: v.looseObject({
    kind: v.picklist(['consumption', 'production']),
    // Null on a rate that applies under every preset.
    presetId: orNull(id),
    ...schemasOf(SURFACE_FIELDS, CHOICES),
    // Consumption does not depend on it.
    complexity: orNull(SURFACE_FIELDS.complexity.schema),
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
