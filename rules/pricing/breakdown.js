import { bagsToLoad, pricePerSqft } from './priceJob.js';
import { countOf, joinWithDots, formatMoney, formatNumber } from '../text/format.js';
import { formatRate } from './rateLabels.js';
import { BAG_LB, mediaName } from '../trade.js';

export const formatLoad = (price) =>
  `${formatNumber(price.mediaLb)} lb · ${formatNumber(price.laborHours)} h`;

/** The owner's view of a price: each line with its working. `job` gives the area and the rates. */
export function breakdownOf(job, price) {
  const adjusted = (...keys) => keys.some((key) => job.adjustedRates.includes(key)) && 'adjusted';
  const line = (label, amount, ...working) => ({
    label,
    amount: formatMoney(amount),
    working: joinWithDots(...working),
  });
  return {
    media: line(
      mediaName(job.mediaTypeId),
      price.mediaCost,
      `${formatNumber(price.mediaLb)} lb × ${formatMoney(job.pricePerLb)}`,
      `${countOf(bagsToLoad(price.mediaLb), 'bag')} of ${BAG_LB} lb`,
      adjusted('pricePerLb', 'consumptionRate'),
    ),
    labor: line(
      'Labor',
      price.laborCost,
      `${formatNumber(price.laborHours)} h × ${formatMoney(job.laborRate)}`,
      adjusted('laborRate', 'productionRate'),
    ),
    travel: line('Travel', price.travelFee, adjusted('travelFee')),
    subtotal: line('Subtotal', price.subtotal),
    markup: line(
      `Markup ${formatRate('markupPct', job.markupPct)}`,
      price.markupAmt,
      adjusted('markupPct'),
    ),
    tax: line(`Tax ${formatRate('taxPct', job.taxPct)}`, price.taxAmt, adjusted('taxPct')),
    total: line(
      'Total',
      price.total,
      `${formatMoney(pricePerSqft(price, job.areaSqft))} per sq ft before tax`,
    ),
  };
}
