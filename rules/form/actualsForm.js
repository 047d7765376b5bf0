// "How did it go?": the two figures that a finished job may record.
import { Big } from 'big.js';
import { limitProblem } from '../limits.js';
import { estimatedFigures, teachingSurface } from '../pricing/actuals.js';
import { totalArea } from '../pricing/storedPrice.js';
import { LEARNED_RATES, toRate } from '../pricing/suggestRates.js';
import { formatRate } from '../pricing/rateLabels.js';
import { formatArea, formatNumber, formatPounds } from '../text/format.js';
import { readLimited } from '../text/numbers.js';
import { BAG_LB } from '../trade.js';
import { asChosen, optionalNumber } from './fieldReaders.js';

// Rigs differ from the tables by a few times. This far over or under is a slip of the thumb.
const ABSURD_TIMES = 25;
// Pounds typed as bags come to 50 times too much, and must be caught on a thrifty rig too.
const ABSURD_TIMES_THE_MEDIA = 8;

// Short of absurd, this far from the estimate is more often a slip than true.
const DOUBTFUL_TIMES = 4;

const SPELLED_UNIT = /\s*(?:(bags?)|lbs?|pounds?)\.?\s*$/i;

function readMediaUsed(text, { usedIn }) {
  if (!text.trim()) return { value: null };
  const spelled = SPELLED_UNIT.exec(text);
  const figure = text.replace(SPELLED_UNIT, '');
  if (!(spelled ? spelled[1] : usedIn === 'bag')) return readLimited('mediaUsedLb', figure);
  const { value, error } = readLimited('bagsUsed', figure);
  return error ? { error } : { value: Big(value).times(BAG_LB).toNumber() };
}

export const ACTUALS_FORM = {
  blastHours: optionalNumber('blastHours'),
  mediaUsed: readMediaUsed,
  usedIn: asChosen,
};

/** Media is shown in bags wherever it came to whole ones. */
export function typedActuals({ blastHours, mediaUsedLb }) {
  const isBags = !mediaUsedLb || mediaUsedLb % BAG_LB === 0;
  return {
    blastHours,
    mediaUsed: mediaUsedLb && (isBags ? mediaUsedLb / BAG_LB : mediaUsedLb),
    usedIn: isBags ? 'bag' : 'lb',
  };
}

/** Errors by field, for figures that no job of this size could have. */
export function absurdActuals(job, { blastHours, mediaUsed }) {
  const areaSqft = totalArea(job);
  if (areaSqft === 0) return {};
  const estimated = estimatedFigures(job);
  const figures = { areaSqft, blastHours, mediaUsedLb: mediaUsed };

  function problem(key, fewest, most, advice = 'Check the figure.') {
    const { figure, of } = LEARNED_RATES[key];
    if (!figures[figure]) return null;
    const rate = toRate(of(figures));
    const times = estimated[figure] > 0 ? figures[figure] / estimated[figure] : 1;
    const isAbsurd = rate === 0 || limitProblem(key, rate) || times > most || times < fewest;
    return isAbsurd && `On ${formatArea(areaSqft)} that is ${formatRate(key, rate)}. ${advice}`;
  }

  // Media that is swept up and used again can truly come to a sliver of the estimate.
  const errors = {
    blastHours: problem('productionRate', 1 / ABSURD_TIMES, ABSURD_TIMES),
    mediaUsed: problem(
      'consumptionRate',
      0,
      ABSURD_TIMES_THE_MEDIA,
      'Check the figure, and whether it is bags or pounds.',
    ),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error));
}

/** What to ask before saving each new figure that is far from its estimate. */
export function doubtfulActuals(job, { blastHours, mediaUsed }) {
  const estimated = estimatedFigures(job);
  function doubt(figure, value, write, advice = '') {
    const times = value / estimated[figure];
    const isFar = estimated[figure] > 0 && (times > DOUBTFUL_TIMES || times < 1 / DOUBTFUL_TIMES);
    if (!value || value === job[figure] || !isFar) return null;
    return `That is ${write(value)}, where the estimate had ${write(estimated[figure])}.${advice}`;
  }
  return [
    doubt('blastHours', blastHours, (hours) => `${formatNumber(hours)} h`),
    doubt('mediaUsedLb', mediaUsed, formatPounds, ' Is it bags, or pounds?'),
  ].filter(Boolean);
}

/** What saving the figures will do for the owner. */
export const actualsPromise = (job) =>
  teachingSurface(job)
    ? 'Hours and media used make your next estimate closer. This price stays as it is.'
    : 'Hours and media used show what this job earned. Only a job of one surface teaches a rate. This price stays as it is.';
