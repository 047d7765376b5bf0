import * as v from 'valibot';
import { JOB_RATES } from '../../pricing/priceJob.js';
import { LOCATION_MODES } from '../../trade.js';
import { labelFrom, rateLabels } from '../fieldLabels.js';
import { id, limited, name, oneOf, optionalText, orElse, orNull } from '../../schemas.js';

export const business = {
  schema: v.looseObject({
    name,
    logoId: orNull(id),
    phone: optionalText('phone'),
    address: optionalText('address'),
    terms: optionalText('page'),
    invoiceTerms: optionalText('page'),
    laborRate: limited('laborRate'),
    travelFee: limited('travelFee'),
    markupPct: limited('markupPct'),
    taxPct: limited('taxPct'),
    setupHours: orElse(limited('setupHours'), 0),
    minimumCharge: orElse(limited('minimumCharge'), 0),
    firstEstimateNumber: orElse(limited('firstNumber'), 1),
    firstInvoiceNumber: orElse(limited('firstNumber'), 1),
    currency: orElse(v.literal('USD'), 'USD'),
    locationMode: orElse(oneOf(LOCATION_MODES), 'address'),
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
    locationMode: ['Site location', labelFrom(LOCATION_MODES)],
  },
};
