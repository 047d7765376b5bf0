import { useEffect } from 'react';
import {
  useForm,
  useFormErrors,
  useFormFields,
  useSettledQuote,
} from '../../hooks/useEstimateForm';
import { eachDayOffer, isSurfaceAside } from '../../rules/form/summaries';
import { adjustRate } from '../../rules/form/surfaceForm';
import { isInBase } from '../../rules/pricing/options';
import { JOB_RATES } from '../../rules/pricing/priceJob';
import { SURFACE_RATES } from '../../rules/pricing/surface';
import { formatMoney } from '../../rules/text/format';
import { changeForm, setFields, useEstimateView } from '../../store/estimate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Toggle } from '../common/fields/Toggle';
import { Panel } from '../common/Panel';
import { JobRate, SurfaceRate } from './Adjustments';
import { Breakdown } from './Breakdown';
import { Offer } from './Offer';
import { SetPrice } from './SetPrice';

// The form lists each extra just above, so a long list is not said twice.
const MOST_EXTRAS = 5;

// Markup has its own stepper, always in sight.
const FOLDED_RATES = JOB_RATES.filter((rate) => rate !== 'markupPct');

function LiveBreakdown() {
  const { form, settings, job, errors } = useSettledQuote();
  if (!job) {
    return (
      <FieldFrame eager error={errors.price}>
        <AppText quiet>Each line and its working will show here.</AppText>
      </FieldFrame>
    );
  }
  const offer = eachDayOffer(form, settings);
  const charged = [job.travelFee > 0 && 'travel', job.setupHours > 0 && 'setup'].filter(Boolean);
  return (
    <>
      {offer && (
        <Offer
          label="Days"
          lines={[`About ${offer.days} days, with ${charged.join(' and ')} charged once.`]}
        >
          <Button
            grow
            title={`Charge each day: ${formatMoney(offer.total)}`}
            onPress={() => changeForm(adjustRate, 'chargesEachDay', true)}
          />
        </Offer>
      )}
      <Breakdown job={job} mostExtras={MOST_EXTRAS} />
    </>
  );
}

function AllRates() {
  const loneId = useForm((form, settings) =>
    form.surfaces.length === 1 && !isSurfaceAside(form, settings) ? form.surfaces[0].id : null,
  );
  const openRate = useEstimateView((view) => view.openRate);
  return (
    <>
      <AppText quiet>Changes here are for this estimate only.</AppText>
      {SURFACE_RATES.filter((rate) => loneId && rate !== openRate).map((rate) => (
        <SurfaceRate key={rate} id={loneId} rate={rate} />
      ))}
      {FOLDED_RATES.map((rate) => (
        <JobRate key={rate} rate={rate} />
      ))}
    </>
  );
}

function PriceEachSurface() {
  const hasSeveral = useForm(({ surfaces }) => surfaces.filter(isInBase).length > 1);
  const { pricesEachSurface } = useFormFields('pricesEachSurface');
  if (!hasSeveral) return null;
  return (
    <Toggle
      label="A price for each surface"
      hint="On the customer's PDF"
      value={pricesEachSurface}
      onChange={(on) => setFields({ pricesEachSurface: on })}
    />
  );
}

export function PricePanel() {
  const showsRates = useEstimateView((view) => view.showsRates);
  // A rate that is wrong is never put out of sight.
  const hasError = Object.values(useFormErrors(...FOLDED_RATES)).some(Boolean);
  useEffect(() => {
    if (hasError && !showsRates) useEstimateView.setState({ showsRates: true });
  }, [hasError, showsRates]);
  // A set price takes the place of markup, but options still carry it, and a wrong one must be seen.
  const markupError = useFormErrors('markupPct').markupPct;
  const usesMarkup = useForm(
    ({ setPrice, surfaces }) => setPrice === null || !surfaces.every(isInBase),
  );
  const choseEachDay = useForm(({ adjusted }) => adjusted.chargesEachDay === true);

  // The fields come first, so that lines which come and go never move the one being typed in.
  return (
    <Panel
      tight
      icon="pricetag"
      title="Price"
      aside={
        <Button
          look="link"
          title={showsRates ? 'Hide rates' : 'Adjust rates'}
          onPress={() => useEstimateView.setState({ showsRates: !showsRates })}
        />
      }
    >
      {showsRates && <AllRates />}
      <SetPrice />
      {(usesMarkup || Boolean(markupError)) && <JobRate rate="markupPct" />}
      <PriceEachSurface />
      {choseEachDay && !showsRates && <JobRate rate="chargesEachDay" />}
      <LiveBreakdown />
    </Panel>
  );
}
