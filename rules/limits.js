// Declared once for the forms, the pricing and the server.
export const LIMITS = {
  areaSqft: { min: 1, max: 1_000_000, decimals: 2, range: '1 to 1,000,000 sq ft' },
  pricePerLb: { min: 0, max: 100, decimals: 6, range: '$0 to $100 a lb' },
  consumptionRate: { min: 0, max: 100, decimals: 2, range: '0 to 100 lb per sq ft' },
  productionRate: { min: 0.01, max: 10_000, decimals: 2, range: '0.01 to 10,000 sq ft an hour' },
  laborRate: { min: 0, max: 10_000, decimals: 2, range: '$0 to $10,000 an hour' },
  travelFee: { min: 0, max: 100_000, decimals: 2, range: '$0 to $100,000' },
  markupPct: { min: 0, max: 200, decimals: 2, range: '0 to 200%' },
  taxPct: { min: 0, max: 25, decimals: 4, range: '0 to 25%' },
  setupHours: { min: 0, max: 1_000, decimals: 2, range: '0 to 1,000 hours' },
  hoursPerDay: { min: 1, max: 24, decimals: 2, range: '1 to 24 hours' },
  effort: { min: 10, max: 1_000, decimals: 2, range: '10 to 1,000%' },
  usePct: { min: 1, max: 1_000, decimals: 2, range: '1 to 1,000%' },
  validDays: { min: 1, max: 365, decimals: 0, range: '1 to 365 days' },
  daysToPay: { min: 0, max: 365, decimals: 0, range: '0 to 365 days' },
  depositPct: { min: 0.01, max: 100, decimals: 2, range: '0.01 to 100%' },
  minimumCharge: { min: 0, max: 100_000_000, decimals: 2, range: '$0 to $100,000,000' },
  setPrice: { min: 0, max: 100_000_000, decimals: 2, range: '$0 to $100,000,000' },
  extraQuantity: { min: 0.01, max: 1_000_000, decimals: 4, range: '0.01 to 1,000,000' },
  unitPrice: { min: -1_000_000, max: 1_000_000, decimals: 4, range: 'up to $1,000,000' },
  // These hold any price by the pound, so that switching the unit never gives a figure that is refused.
  pricePerBag: { min: 0, max: 5_000, decimals: 5, range: '$0 to $5,000 a bag' },
  pricePerTon: { min: 0, max: 200_000, decimals: 3, range: '$0 to $200,000 a ton' },
  blastHours: { min: 0.01, max: 100_000, decimals: 2, range: '0.01 to 100,000 hours' },
  mediaUsedLb: { min: 0.01, max: 100_000_000, decimals: 2, range: '0.01 to 100,000,000 lb' },
  bagsUsed: { min: 0.01, max: 2_000_000, decimals: 2, range: '0.01 to 2,000,000 bags' },
  payment: { min: 0.01, max: 1_000_000_000, decimals: 2, range: '$0.01 to $1,000,000,000' },
  firstNumber: { min: 1, max: 99_999_999, decimals: 0, range: '1 to 99,999,999' },
  feet: { min: 0.001, max: 100_000, decimals: 3, range: '0.001 to 100,000 ft' },
  inches: { min: 0.001, max: 1_000, decimals: 6, range: '0.001 to 1,000 in' },
  quantity: { min: 1, max: 10_000, decimals: 0, range: '1 to 10,000' },
};

// Which limit holds each kind of rate table.
export const RATE_LIMIT = {
  consumption: 'consumptionRate',
  production: 'productionRate',
  effort: 'effort',
};

// Which limit holds a deposit, by how it is given.
export const DEPOSIT_LIMIT = { percent: 'depositPct', dollars: 'payment' };

// In characters.
export const TEXT_LIMITS = {
  name: 120,
  unit: 20,
  number: 40,
  phone: 40,
  address: 300,
  paragraph: 2_000,
  page: 10_000,
};

export const MAX_SURFACES = 20;
export const MAX_EXTRAS = 50;
// Two phones can each add work to a full job, and both must stand.
export const MAX_ADDED_WORK = 4 * MAX_EXTRAS;
export const MAX_PRESETS = 100;
export const MAX_SHAPES = 50;
export const MAX_CREW_ON_JOB = 50;
export const MAX_CHANGES_PER_SYNC = 500;
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;
export const MAX_PAYLOAD_CHARS = 100_000;
// A job's price leaves the rest of its payload for notes, added work and the copy that was sent.
export const MAX_PRICE_CHARS = 55_000;
export const MAX_PAYLOAD_DEPTH = 32;

/** Why `value` is not allowed for `key`, in the owner's words, or null when it is. */
export function limitProblem(key, value) {
  const { min, max, decimals, range } = LIMITS[key];
  if (!Number.isFinite(value) || value < min || value > max) return `Enter ${range}.`;
  if (Number.isInteger(value) || Number(value.toFixed(decimals)) === value) return null;
  return decimals === 0 ? 'Enter a whole number.' : `Use ${decimals} decimals at most.`;
}
