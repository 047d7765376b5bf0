import * as v from 'valibot';
import { SEEDS } from '../../pricing/settings.js';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES, mediaName } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { id, oneOf } from '../../schemas.js';

export const preset = {
  schema: v.looseObject({
    jobType: oneOf(JOB_TYPES),
    mediaTypeId: id,
    condition: oneOf(CONDITIONS),
    complexity: oneOf(COMPLEXITIES),
  }),
  problem: ({ jobType }, recordId) =>
    SEEDS.preset[recordId] && recordId !== jobType ? 'jobType: does not match the id' : null,
  title: ({ jobType }) => `${JOB_TYPES[jobType]} preset`,
  labels: {
    mediaTypeId: ['Media', (mediaTypeId, names) => mediaName(mediaTypeId, names[mediaTypeId])],
    condition: ['Condition', labelFrom(CONDITIONS)],
    complexity: ['Complexity', labelFrom(COMPLEXITIES)],
  },
};
