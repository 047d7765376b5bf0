import * as v from 'valibot';
import { PHOTO_PHASES } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { id, instant, oneOf } from '../../schemas.js';

export const photo = {
  schema: v.looseObject({ jobId: id, phase: oneOf(PHOTO_PHASES), takenAt: instant }),
  belongsToJob: true,
  title: (_photo, { thread }) => `Photo on ${thread}`,
  labels: { phase: ['Taken', labelFrom(PHOTO_PHASES)] },
};
