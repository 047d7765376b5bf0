import * as v from 'valibot';
import { formatMoment } from '../../text/days.js';
import { nameOf } from '../fieldLabels.js';
import { id, instant, orNull } from '../../schemas.js';

export const timeEntry = {
  schema: v.looseObject({ jobId: id, crewId: orNull(id), start: instant, end: orNull(instant) }),
  belongsToJob: true,
  title: (_entry, { thread }) => `Time on ${thread}`,
  labels: {
    crewId: ['Worker', nameOf],
    start: ['Started', formatMoment],
    end: ['Stopped', formatMoment],
  },
};
