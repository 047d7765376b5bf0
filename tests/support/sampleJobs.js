// Made-up jobs that between them use every kind of line on the customer's document.
import { acceptedJob, extra, job, repriced, surface } from './records.js';

const many = (count, make) => Array.from({ length: count }, (_, n) => make(n + 1));

/** 640 sq ft of beams at SP 6 for $3,035.88, with SP 10, SP 7, a rail and primer on offer. */
export function beamsBid(made, takenIds = []) {
  const beams = (id, finish, consumptionRate, productionRate, more) =>
    surface({
      id,
      name: 'Beams',
      areaSqft: 640,
      mediaTypeId: 'coal-slag',
      complexity: 'complex',
      pricePerLb: 0.15,
      finish,
      consumptionRate,
      productionRate,
      ...more,
    });
  const otherWay = { optional: true, insteadOf: 'beams' };
  return repriced(made, {
    surfaces: [
      beams('beams', 'sp6', 5, 60),
      beams('sp10', 'sp10', 8, 37.5, otherWay),
      beams('sp7', 'sp7', 2.5, 120, otherWay),
      beams('rail', null, 5, 30, {
        name: 'Rail',
        areaSqft: 90,
        complexity: 'intricate',
        optional: true,
      }),
    ],
    extras: [extra('Primer', 640, 1.75, { id: 'primer', unit: 'sq ft', optional: true })],
    setupHours: 1,
    laborRate: 150,
    travelFee: 100,
    taxPct: 8,
    takenIds,
  });
}

export function sampleJobs(forCustomer) {
  const priced = (estimate, fields) => repriced(job(forCustomer, fields), estimate);
  const wheels = extra('Wheels', 4, 45, { unit: 'each' });
  const billed = acceptedJob(forCustomer, 'completed');
  return {
    car: priced(
      {
        jobType: 'auto',
        surfaces: [surface({ name: '67 Mustang shell', areaSqft: 220 })],
        extras: [
          wheels,
          extra('Epoxy primer', 220, 2.5, { unit: 'sq ft' }),
          extra('Parts pickup', 1, 40, { taxable: false }),
          extra('Repeat customer discount', 1, -50),
        ],
      },
      { description: 'Shell to bare metal, inside and out. Doors and hood off.' },
    ),
    wheels: priced({ jobType: 'auto', surfaces: [], extras: [wheels], travelFee: 0 }),
    wheelsOnSite: priced({ surfaces: [], extras: [wheels], taxExempt: true, taxPct: 0 }),
    trailer: priced({
      surfaces: [
        surface({ name: 'Frame', areaSqft: 180, mediaTypeId: 'coal-slag' }),
        surface({ name: 'Deck', areaSqft: 320 }),
        surface({ name: 'Fenders', areaSqft: 42.5, mediaTypeId: 'own', mediaName: 'Corn cob' }),
      ],
    }),
    lead: priced({
      surfaces: [surface({ name: 'Porch rail', condition: 'lead_paint' })],
      extras: [extra('Disposal', 0.64, 350, { unit: 'ton', leadItems: ['disposal'] })],
      notIncluded: ['containment'],
    }),
    minimum: priced({ surfaces: [surface({ areaSqft: 10 })], minimumCharge: 350 }),
    largest: priced({
      surfaces: many(20, (n) => surface({ name: `Tank ${n}`, areaSqft: 100 * n })),
      extras: many(50, (n) => extra(`Bracket ${n}`, n, 12.5, { unit: 'each' })),
    }),
    // $1,282.76 as agreed, and $1,715.76 with the work that was added.
    added: repriced(billed, {
      setPrice: 1185,
      addedWork: [extra('Rudder and shaft', 1, 400)],
    }),
  };
}
