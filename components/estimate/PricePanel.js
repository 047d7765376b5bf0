import {
  useForm,
  useFormErrors,
  useItemErrors,
  useSettledQuote,
} from '../../hooks/useEstimateForm';
import { SURFACE_RATES } from '../../rules/pricing/surface';
import { useEstimateView } from '../../store/estimate';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Panel } from '../common/Panel';
import { FOLDED_JOB_RATES, JobRate, RatesButton, SurfaceRates } from './Adjustments';
import { Breakdown } from './Breakdown';
import { SetPrice } from './SetPrice';

// The form lists each extra just above, so a long list is not said twice.
const MOST_EXTRAS = 5;

function LiveBreakdown() {
  const { job, price, errors } = useSettledQuote();
  if (price) return <Breakdown job={job} mostExtras={MOST_EXTRAS} />;
  return (
    <FieldFrame eager error={errors.price}>
      <AppText quiet>Each line and its working will show here.</AppText>
    </FieldFrame>
  );
}

export function PricePanel() {
  const loneId = useForm(({ surfaces }) => (surfaces.length === 1 ? surfaces[0].id : null));
  const errors = {
    ...useFormErrors(...FOLDED_JOB_RATES),
    ...useItemErrors(loneId, ...SURFACE_RATES),
  };
  const hasError = Object.values(errors).some(Boolean);
  const showsRates = useEstimateView((view) => view.showsRates);
  // A set price takes the place of markup, but a markup that is wrong must still be seen.
  const markupError = useFormErrors('markupPct').markupPct;
  const showsMarkup = useForm(({ setPrice }) => setPrice === null) || Boolean(markupError);

  // The fields come first, so that lines which come and go never move the one being typed in.
  return (
    <Panel
      tight
      icon="pricetag"
      title="Price"
      aside={<RatesButton setting="showsRates" hasError={hasError} />}
    >
      {showsRates && <AppText quiet>Changes here are for this estimate only.</AppText>}
      {showsRates && loneId && <SurfaceRates id={loneId} />}
      {showsRates && FOLDED_JOB_RATES.map((rate) => <JobRate key={rate} rate={rate} />)}
      <SetPrice />
      {showsMarkup && <JobRate rate="markupPct" />}
      <LiveBreakdown />
    </Panel>
  );
}
