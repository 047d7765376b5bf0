// Media is priced as it is bought, by the pound, bag or ton, and stored by the pound.
import { Big } from 'big.js';
import { LIMITS } from '../limits.js';
import { formatRate } from '../pricing/rateLabels.js';
import { readLimited } from '../text/numbers.js';
import { POUNDS_IN } from '../trade.js';

// Few media cost this much a pound. More is likely the price of a bag or a ton.
const MOST_LIKELY_A_POUND = 10;

const LIMIT_OF = { lb: 'pricePerLb', bag: 'pricePerBag', ton: 'pricePerTon' };
const SPELLED_UNIT = /\s*(?:\/|per |an? )?\s*(lb|pound|bag|ton)s?\.?\s*$/i;

/** Gives the price of a pound, which is 0 for a blank. A unit typed after the number is the one meant. */
export function readTypedPrice({ text, boughtBy }) {
  const spelled = SPELLED_UNIT.exec(text)?.[1].toLowerCase().replace('pound', 'lb');
  const unit = spelled ?? boughtBy;
  const { value, error } = readLimited(
    LIMIT_OF[unit],
    text.replace(SPELLED_UNIT, '').trim() || '0',
  );
  if (error) return { error };
  const perPound = Big(value).div(POUNDS_IN[unit]);
  return { value: perPound.round(LIMITS.pricePerLb.decimals, Big.roundHalfUp).toNumber() };
}

export const priceAsBought = (pricePerLb, boughtBy) =>
  Big(pricePerLb).times(POUNDS_IN[boughtBy]).toNumber();

export const pricePerLbDoubt = (pricePerLb, name = 'That') =>
  pricePerLb > MOST_LIKELY_A_POUND
    ? `${name} comes to ${formatRate('pricePerLb', pricePerLb)}, which is more than most media cost. Is it the price of a bag or a ton?`
    : null;

/** What to ask before a typed price is kept, or null. `name` is its media's. */
export const priceDoubt = (typed, name) => pricePerLbDoubt(readTypedPrice(typed).value, name);

/** The text for a new unit. A saved price is shown in it, but one just typed was meant for it, and stays. */
export function priceInUnit(typed, boughtBy, savedPerLb) {
  const isSaved = savedPerLb > 0 && readTypedPrice(typed).value === savedPerLb;
  return isSaved ? String(priceAsBought(savedPerLb, boughtBy)) : typed.text;
}

/** True where the estimate shows its own field for the price of this media. */
export const asksMediaPrice = (mediaTypeId, mediaPrices, settings) =>
  mediaTypeId !== null &&
  (mediaTypeId in mediaPrices || !settings.mediaType[mediaTypeId]?.pricePerLb);
