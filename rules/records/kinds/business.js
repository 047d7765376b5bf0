import * as v from 'valibot';
import { NOZZLE_PRESSURES, NOZZLES, nameOfNozzle, STARTING_PSI } from '../../pricing/nozzle.js';
import { JOB_RATES, STARTING_HOURS_PER_DAY } from '../../pricing/priceJob.js';
import { deposit, id, limited, name, oneOf, optionalText, orElse, orNull } from '../../schemas.js';
import { countOf, formatDeposit } from '../../text/format.js';
import { LOCATION_MODES } from '../../trade.js';
import { labelFrom, rateLabels } from '../fieldLabels.js';
import { JOB_RATE_SCHEMAS } from '../priceSchema.js';

/** What Setup starts from. Its other fields start blank. */
export const BUSINESS_DEFAULTS = {
  hoursPerDay: STARTING_HOURS_PER_DAY,
  nozzlePsi: STARTING_PSI,
  daysToPay: 14,
  locationMode: 'address',
};

const inDays = (days) => countOf(days, 'day');

export const business = {
  schema: v.looseObject({
    name,
    logoId: orNull(id),
    phone: optionalText('phone'),
    address: optionalText('address'),
    terms: optionalText('page'),
    invoiceTerms: optionalText('page'),
    ...JOB_RATE_SCHEMAS,
    nozzle: orNull(v.picklist(NOZZLES)),
    nozzlePsi: orElse(v.picklist(NOZZLE_PRESSURES), BUSINESS_DEFAULTS.nozzlePsi),
    validDays: orNull(limited('validDays')),
    deposit: orNull(deposit),
    daysToPay: orElse(limited('daysToPay'), BUSINESS_DEFAULTS.daysToPay),
    firstEstimateNumber: orElse(limited('firstNumber'), 1),
    firstInvoiceNumber: orElse(limited('firstNumber'), 1),
    currency: orElse(v.literal('USD'), 'USD'),
    locationMode: orElse(oneOf(LOCATION_MODES), BUSINESS_DEFAULTS.locationMode),
  }),
  logoId: (record) => record.logoId,
  title: () => 'Business details',
  labels: {
    name: ['Name'],
    logoId: ['Logo', (logoId) => `picture ${logoId.slice(0, 4)}`],
    phone: ['Phone'],
    address: ['Address'],
    terms: ['Estimate terms'],
    invoiceTerms: ['Invoice terms'],
    ...rateLabels(JOB_RATES),
    nozzle: ['Nozzle', nameOfNozzle],
    nozzlePsi: ['Nozzle pressure', (psi) => `${psi} psi`],
    validDays: ['Valid for', inDays],
    deposit: ['Deposit', formatDeposit],
    daysToPay: ['Days to pay', inDays],
    firstEstimateNumber: ['Next estimate number'],
    firstInvoiceNumber: ['Next invoice number'],
    locationMode: ['Site location', labelFrom(LOCATION_MODES)],
  },
};
