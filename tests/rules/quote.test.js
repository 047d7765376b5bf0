import * as forms from '../../rules/form/estimateChanges.js';
import { editedFields, quote, rateChanges, readEstimate } from '../../rules/form/readEstimate.js';
import { business, mediaPrice, pricedBusiness, settingsOf } from '../support/records.js';

const settings = settingsOf(pricedBusiness());
const unpriced = settingsOf([business()]);
const boat = {
  ...forms.applyPreset(forms.blankForm(), settings.preset.marine),
  area: '255',
  customerId: 'harbor',
};
const saved = (form) => readEstimate(form, settings).fields;

test('a preset and an area are enough for a price', () => {
  expect(quote({ ...boat, customerId: null }, settings).price.total).toBe(681.98);
});

describe('media with no price', () => {
  test.each([undefined, '', '0', '0.00'])(
    'gives no total when its price is typed as %p',
    (text) => {
      const { price, errors } = quote(
        text === undefined ? boat : forms.typeMediaPrice(boat, text),
        unpriced,
      );
      expect(price).toBeNull();
      expect(errors).toEqual({
        mediaPrice: 'Enter what crushed glass costs, or choose No charge for media.',
      });
    },
  );

  test('takes a price typed in place, for that media alone', () => {
    const typed = forms.typeMediaPrice(boat, '$.20');
    expect(quote(typed, unpriced).job).toMatchObject({ total: 681.98, adjustedRates: [] });
    expect(quote(forms.choose(typed, { mediaTypeId: 'garnet' }), unpriced).price).toBeNull();
  });

  test('is free only by choice, and that choice does not follow another media', () => {
    const free = forms.waiveMedia(boat, true);
    expect(quote(free, unpriced).job).toMatchObject({
      pricePerLb: 0,
      adjustedRates: ['pricePerLb'],
      total: 350.73,
    });
    expect(quote(forms.choose(free, { mediaTypeId: 'garnet' }), unpriced).price).toBeNull();
  });
});

test('another choice drops the adjustment of its own rate, and no other', () => {
  const adjusted = {
    ...boat,
    adjusted: { consumptionRate: '6', productionRate: '90', laborRate: '95' },
  };
  expect(forms.choose(adjusted, { condition: 'medium' }).adjusted).toEqual(adjusted.adjusted);
  expect(forms.choose(adjusted, { condition: 'heavy' }).adjusted).toEqual({
    productionRate: '90',
    laborRate: '95',
  });
  expect(forms.applyPreset(adjusted, settings.preset.auto).adjusted).toEqual({
    consumptionRate: '6',
    laborRate: '95',
  });
});

test('markup steps by five, within its limits, and back to unadjusted', () => {
  const step = (from, direction) =>
    forms.stepMarkup(forms.adjustRate(boat, 'markupPct', from), 20, direction).adjusted;
  expect([step('12.3', 1), step('3', -1), step('198', 1), step('25', -1), step('x', 1)]).toEqual([
    { markupPct: '17.3' },
    { markupPct: '0' },
    { markupPct: '200' },
    {},
    { markupPct: '25' },
  ]);
});

describe('editing a Draft after Settings changed', () => {
  const draft = saved(forms.adjustRate(boat, 'travelFee', '75'));
  const later = settingsOf([
    business({ laborRate: 90, travelFee: 10 }),
    mediaPrice('crushed-glass', 0.2),
  ]);

  test('re-reads the rates that were not adjusted, and says what moved', () => {
    expect(quote(forms.formEditing(draft), later).job).toMatchObject({
      laborRate: 90,
      travelFee: 75,
      total: 750.17,
    });
    expect(rateChanges(draft, later)).toEqual([
      'Labor rate: $80.00/h is now $90.00/h.',
      'The total moves from $714.45 to $750.17.',
    ]);
    expect(rateChanges(draft, settings)).toBeNull();
  });

  test('asks again for a media that has lost its price', () => {
    expect(quote(forms.formEditing(draft), unpriced).errors).toHaveProperty('mediaPrice');
  });

  test("a duplicate takes today's rates throughout", () => {
    expect(quote(forms.formCopying(draft), later).job).toMatchObject({
      laborRate: 90,
      travelFee: 10,
      adjustedRates: [],
    });
  });
});

test('an edit saves only what it changed, but a price always whole', () => {
  const before = saved(boat);
  expect(editedFields(before, saved({ ...boat, description: 'Hull' }))).toEqual({
    description: 'Hull',
  });
  const repriced = editedFields(before, saved({ ...boat, area: '300' }));
  expect(repriced).toMatchObject({ areaSqft: 300, laborRate: 80, total: 766.41 });
  expect(repriced).not.toHaveProperty('siteAddress');
});

describe('the site', () => {
  const dock = { siteAddress: '12 Dock Road', lat: 33.2, lon: -87.5 };
  const returning = forms.setCustomer(forms.blankForm(), { customerId: 'harbor' }, dock);

  test('a past site brings its coordinates, and loses them when its address is edited', () => {
    expect(returning).toMatchObject(dock);
    expect(forms.typeSiteAddress(returning, '14 Mill Lane')).toMatchObject({
      lat: null,
      lon: null,
    });
  });

  test("one customer's site never passes to another", () => {
    expect(forms.setCustomer(returning, { customerId: 'ridge' }, null)).toMatchObject({
      siteAddress: '',
      lat: null,
    });
  });

  test('a fix taken here outlasts typing the address and choosing the customer', () => {
    const here = forms.typeSiteAddress(
      forms.standAtSite(forms.blankForm(), { lat: 1, lon: 2 }),
      'Back lot',
    );
    expect(forms.setCustomer(here, { customerId: 'harbor' }, dock)).toMatchObject({
      siteAddress: 'Back lot',
      lat: 1,
      lon: 2,
    });
  });
});

test('a price typed in place last week gives way to the one now in Settings', () => {
  const left = forms.typeMediaPrice(boat, '0.10');
  expect(quote(forms.formResuming(left, settings), settings).job.pricePerLb).toBe(0.2);
  expect(quote(forms.formResuming(left, unpriced), unpriced).job.pricePerLb).toBe(0.1);
});
