// A nozzle passes only so much media an hour, whatever the rate tables ask of it.
import { Big } from 'big.js';
import { limitProblem } from '../limits.js';
import { toRate } from './suggestRates.js';

// Pounds an hour of a media as dense as sand, by psi and nozzle number, from nozzle makers' charts.
const FLOWS = {
  80: { 3: 216, 4: 408, 5: 672, 6: 960, 7: 1312, 8: 1680 },
  100: { 3: 264, 4: 494, 5: 812, 6: 1152, 7: 1584, 8: 2024 },
  125: { 3: 319, 4: 608, 5: 982, 6: 1393, 7: 1931, 8: 2459 },
};

export const NOZZLE_PRESSURES = Object.keys(FLOWS).map(Number);

export const STARTING_PSI = 100;

export const NOZZLES = Object.keys(FLOWS[STARTING_PSI]).map(Number);

// Steel is so much denser than sand that the charts do not hold.
const STEEL_MEDIA = ['steel-grit', 'steel-shot'];

export const nameOfNozzle = (nozzle) => `No. ${nozzle}`;

/** In lb/h. Undefined with no nozzle. */
export const flowOf = ({ nozzle, nozzlePsi }) => FLOWS[nozzlePsi]?.[nozzle];

/** The production that the business's nozzle can feed, where a surface's rates ask for more. Else null. */
export function nozzleProduction(business, { mediaTypeId, consumptionRate, productionRate }) {
  const flow = flowOf(business);
  if (!flow || !consumptionRate || STEEL_MEDIA.includes(mediaTypeId)) return null;
  const fed = toRate(Big(flow).div(consumptionRate));
  return fed < productionRate && !limitProblem('productionRate', fed) ? fed : null;
}
