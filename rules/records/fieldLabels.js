// How the conflict log writes a field's value. `names` gives customers, crew and media by id.
import { formatRate, RATE_LABELS } from '../pricing/rateLabels.js';

export const asWords = (key) => String(key).replace('_', ' ');

export const labelFrom = (labels) => (key) => labels[key];

export const nameOf = (id, names) => names[id] ?? 'unknown';

export const rateLabels = (keys) =>
  Object.fromEntries(
    keys.map((key) => [key, [RATE_LABELS[key].label, (rate) => formatRate(key, rate)]]),
  );
