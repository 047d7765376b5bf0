// How each rate is named and written, wherever it shows.
import { formatMoney, formatNumber, yesOrNo } from '../text/format.js';
import { COMPLEXITIES, CONDITIONS, FINISHES } from '../trade.js';

export const RATE_LABELS = {
  pricePerLb: { label: 'Media price', prefix: '$', unit: '/lb' },
  consumptionRate: { label: 'Consumption', unit: 'lb/sq ft' },
  productionRate: { label: 'Production', unit: 'sq ft/h' },
  laborRate: { label: 'Labor rate', prefix: '$', unit: '/h' },
  travelFee: { label: 'Travel fee', prefix: '$' },
  markupPct: { label: 'Markup', unit: '%' },
  taxPct: { label: 'Tax', unit: '%' },
  setupHours: { label: 'Setup hours', unit: 'h' },
  minimumCharge: { label: 'Minimum charge', prefix: '$' },
  hoursPerDay: { label: 'Hours a day', unit: 'h' },
  chargesEachDay: { label: 'Travel and setup each day' },
  effort: { label: 'Effort', unit: '%' },
  usePct: { label: 'Use', unit: '%' },
  setPrice: { label: 'Blasting price', prefix: '$' },
};

export const RATE_SOURCES = {
  table: 'From the table',
  kept: 'Your kept rate',
  adjusted: 'Adjusted here',
};

export function formatRate(key, value) {
  if (typeof value === 'boolean') return yesOrNo(value);
  const { prefix, unit = '' } = RATE_LABELS[key];
  const figure = prefix ? formatMoney(value) : formatNumber(value);
  return `${figure}${/^\w/.test(unit) ? ' ' : ''}${unit}`;
}

/** The choices that a kept rate is for: "Baking soda, medium, moderate". */
export const formatCombination = (media, { condition, complexity, finish }) =>
  [
    media,
    CONDITIONS[condition]?.toLowerCase(),
    COMPLEXITIES[complexity]?.toLowerCase(),
    FINISHES[finish]?.grade,
  ]
    .filter(Boolean)
    .join(', ');
