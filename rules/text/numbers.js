import { limitProblem, LIMITS, TEXT_LIMITS } from '../limits.js';
import { formatNumber } from './format.js';

// Only units that cannot change the value: "6 in" in a field of feet must not read as 6.
const AREA = String.raw`(?:sq(?:uare)?\.? ?f(?:ee|oo)?t\.?|sf|ft[²2])`;
const PER = String.raw`(?:(?:/|per |an? ) ?(?:h(?:ou)?r?|lb|${AREA}))`;
const UNITS = new RegExp(String.raw`^\$ ?| ?(?:%|\$|(?:${AREA}|lbs?)? ?${PER}?)$`, 'gi');
const HOURS = / ?h(?:(?:ou)?rs?)?\.?\s*$/i;
const DAYS = / ?days?\s*$/i;
const OWN_UNITS = {
  setupHours: HOURS,
  blastHours: HOURS,
  hoursPerDay: HOURS,
  validDays: DAYS,
  daysToPay: DAYS,
  feet: / ?(?:f(?:ee|oo)?t\.?|['’′])\s*$/i,
  inches: / ?(?:in(?:ch(?:es)?)?\.?|["”″])\s*$/i,
};

const only = (pattern) => new RegExp(`^(?:${pattern})$`, 'i');
const per = (unit) => String.raw`(?:/|per |an? ) ?${unit}`;
const HOUR = 'h(?:ou)?r?';
const MONEY = only('[$]');

// Which of those units each field is in: a discount of "10%" is not $10, nor "$3/sq ft" a price of $3.
const FITTING_UNITS = {
  areaSqft: only(AREA),
  pricePerLb: only(`[$]|${per('lb')}`),
  consumptionRate: only(`(?:lbs?)? ?(?:${per(AREA)})?`),
  productionRate: only(`${AREA}? ?(?:${per(HOUR)})?`),
  laborRate: only(`[$]|${per(HOUR)}`),
  markupPct: only('%'),
  taxPct: only('%'),
  effort: only('%'),
  usePct: only('%'),
  depositPct: only('%'),
  extraQuantity: only(`${AREA}|lbs?`),
  mediaUsedLb: only('lbs?'),
  travelFee: MONEY,
  minimumCharge: MONEY,
  setPrice: MONEY,
  unitPrice: MONEY,
  pricePerBag: MONEY,
  pricePerTon: MONEY,
  payment: MONEY,
};

// Tried in order, so "1,200" is twelve hundred and "1.200" is one and a fifth.
const SPELLINGS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^(\d*),(\d{0,3})$/,
  /^(0?),(\d*)$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
];

/** The number that a person meant by `text`, or null where that is not certain. */
export function readNumber(text) {
  if (typeof text !== 'string') return null;
  const spaced = text.trim().replace(/\s+/g, ' ');
  if (spaced.length > TEXT_LIMITS.number) return null;
  const bare = spaced.replace(UNITS, '');
  const match = /\d/.test(bare) && SPELLINGS.map((spelling) => spelling.exec(bare)).find(Boolean);
  return match ? Number(`0${match[1].replace(/\D/g, '')}.${match[2] ?? ''}0`) : null;
}

/** Inches as a tape gives them: "6 5/8", "6-5/8", "6⅝" or "5/8". Null for anything else, such as "65/8". */
function readFraction(text) {
  const spelled = text.replace(/[¼-¾⅐-⅞]/, (glyph) => ` ${glyph.normalize('NFKD')}`).trim();
  const match = /^(?:(\d{1,4})[\s-]+)?(\d{1,2}) ?[/⁄] ?(\d{1,2})$/.exec(spelled);
  if (!match) return null;
  const [whole, above, below] = match.slice(1).map((digits) => Number(digits ?? 0));
  return above < below ? Number((whole + above / below).toFixed(LIMITS.inches.decimals)) : null;
}

/** Says how a number was read, where its comma was taken for a decimal point. Otherwise null. */
export function commaReading(text) {
  if (!/,\d/.test(text)) return null;
  const figures = /[\d.,][\d.,\s]*/.exec(text)[0];
  const value = readNumber(figures);
  const isDecimal = value !== null && value !== Number(figures.replace(/[,\s]/g, ''));
  return isDecimal ? `Read as ${formatNumber(value)}.` : null;
}

function whyUnreadable(key, text) {
  if (/\d\s*[x×*]\s*\d/i.test(text) && key === 'areaSqft') {
    return 'Enter one number. For length × height, use Measure.';
  }
  if (/^\s*[-−]/.test(text) || !text.trim()) return limitProblem(key, NaN);
  if (key === 'feet') return 'Enter one number of feet, such as 12.5.';
  if (key === 'inches') return 'Enter one number of inches, such as 12.5 or 6 5/8.';
  return 'Enter one number, such as 12.5.';
}

function wrongUnit(key, text) {
  const typed = text.trim().replace(/\s+/g, ' ').match(UNITS) ?? [];
  const wrong = typed
    .map((unit) => unit.trim())
    .find((unit) => unit && !FITTING_UNITS[key]?.test(unit));
  return wrong ? `This field is not in “${wrong}”. Enter ${LIMITS[key].range}.` : null;
}

/** Reads a field that is held to LIMITS[key]. Gives `{ value }` or `{ error }`. */
export function readLimited(key, text) {
  const figure = key in OWN_UNITS ? text.replace(OWN_UNITS[key], '') : text;
  const value = (key === 'inches' && readFraction(figure)) || readNumber(figure);
  const error =
    value === null
      ? whyUnreadable(key, text)
      : (wrongUnit(key, figure) ?? limitProblem(key, value));
  return error ? { error } : { value };
}

const BOTH_IN_ONE =
  /^(?:(.+?(?:f(?:ee|oo)?t\.?|['’′]))[\s-]*(\d.*)|(.*\d ?(?:in(?:ch(?:es)?)?\.?|["”″])))\s*$/i;

/**
 * Reads a length from its box of feet and its box of inches, as `{ value: { feet, inches } }` or
 * `{ error }`. Either may be blank, and the first may hold both, as in 12' 6".
 */
export function readTape(feetText, inchesText) {
  const both = !inchesText.trim() && BOTH_IN_ONE.exec(feetText);
  const texts = both ? [both[1] ?? '', both[2] ?? both[3]] : [feetText, inchesText];
  const [feet, inches] = ['feet', 'inches'].map((key, index) =>
    !texts[index].trim() || readNumber(texts[index].replace(OWN_UNITS[key], '')) === 0
      ? { value: 0 }
      : readLimited(key, texts[index]),
  );
  const isNothing = feet.value === 0 && inches.value === 0;
  const error = feet.error ?? inches.error ?? (isNothing && limitProblem('feet', 0));
  return error ? { error } : { value: { feet: feet.value, inches: inches.value } };
}
