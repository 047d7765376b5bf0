// How each rate is named and written, wherever it shows.
import { formatMoney, formatNumber } from '../text/format.js';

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
};

export function formatRate(key, value) {
  const { prefix, unit = '' } = RATE_LABELS[key];
  const figure = prefix ? formatMoney(value) : formatNumber(value);
  return `${figure}${/^\w/.test(unit) ? ' ' : ''}${unit}`;
}
