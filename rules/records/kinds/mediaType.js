import * as v from 'valibot';
import { AS_USUAL_PCT } from '../../pricing/settings.js';
import { MEDIA_UNITS } from '../../trade.js';
import { labelFrom, rateLabels } from '../fieldLabels.js';
import { exactly, limited, name, orElse } from '../../schemas.js';

export const mediaType = {
  schema: v.looseObject({
    name,
    pricePerLb: limited('pricePerLb'),
    boughtBy: orElse(exactly(MEDIA_UNITS), 'lb'),
    usePct: orElse(limited('usePct'), AS_USUAL_PCT),
    sortOrder: orElse(v.number(), 0),
  }),
  title: (media) => `Price of ${media.name.toLowerCase()}`,
  labels: {
    name: ['Name'],
    ...rateLabels(['pricePerLb', 'usePct']),
    boughtBy: ['Bought by', labelFrom(MEDIA_UNITS)],
  },
};
