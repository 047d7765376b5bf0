// How each rate is named and written, wherever it shows.
import { formatMoney, formatNumber } from '../text/format.js';
import { COMPLEXITIES, CONDITIONS } from '../trade.js';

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
  setPrice: { label: 'Blasting price', prefix: '$' },
};

export const RATE_SOURCES = {
  table: 'From the table',
  kept: 'Your kept rate',
  adjusted: 'Adjusted here',
};

export function formatRate(key, value) {
  const { prefix, unit = '' } = RATE_LABELS[key];
  const figure = prefix ? formatMoney(value) : formatNumber(value);
  return `${figure}${/^\w/.test(unit) ? ' ' : ''}${unit}`;
}

/** The choices that a kept rate is for: "Baking soda, medium, moderate". */
export const formatCombination = (media, { condition, complexity }) =>
  [media, CONDITIONS[condition]?.toLowerCase(), COMPLEXITIES[complexity]?.toLowerCase()]
    .filter(Boolean)
    .join(', ');
