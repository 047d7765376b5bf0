import { useEffect } from 'react';
import {
  useForm,
  useFormErrors,
  useFormFields,
  useItemErrors,
  useSurfaceFields,
} from '../../hooks/useEstimateForm';
import { asTyped } from '../../rules/form/fieldReaders';
import { adjustRate, canKeepRate, resetRate } from '../../rules/form/surfaceForm';
import { stepMarkup } from '../../rules/form/estimateForm';
import { isTaxExempt } from '../../rules/form/customerAndSite';
import { CHOICES, SURFACE_RATES } from '../../rules/pricing/surface';
import { JOB_RATES } from '../../rules/pricing/priceJob';
import {
  formatCombination,
  formatRate,
  RATE_LABELS,
  RATE_SOURCES,
} from '../../rules/pricing/rateLabels';
import {
  combinationOf,
  jobRates,
  nameOfMedia,
  surfaceRates,
  TABLE_OF_RATE,
  usualRate,
} from '../../rules/pricing/settings';
import { changeForm, changeSurface, keepRate, useEstimateView } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { Button, IconButton } from '../common/Button';
import { RateField } from '../common/fields/TextField';

/** Markup has its own stepper, always in sight. */
export const FOLDED_JOB_RATES = JOB_RATES.filter((rate) => rate !== 'markupPct');

/** A rate of the form or of a surface, to which `change` applies a change. */
function Adjustment({ rate, usual, source, adjusted, change, ...props }) {
  const isAdjusted = rate in adjusted;
  const hint = isAdjusted
    ? usual !== undefined && `${RATE_SOURCES.adjusted}. Usually ${formatRate(rate, usual)}.`
    : source && `${RATE_SOURCES[source]}.`;
  const label = `Reset ${RATE_LABELS[rate].label.toLowerCase()}`;
  return (
    <RateField
      rate={rate}
      value={adjusted[rate] ?? asTyped(usual)}
      hint={hint}
      onChange={(text) => change(adjustRate, rate, text)}
      after={
        isAdjusted && <Button title="Reset" label={label} onPress={() => change(resetRate, rate)} />
      }
      {...props}
    />
  );
}

export function JobRate({ rate }) {
  const usual = useForm((form, settings) => jobRates(settings, isTaxExempt(form))[rate]);
  const { adjusted } = useFormFields('adjusted');
  const error = useFormErrors(rate)[rate];
  const step = (direction) => () => changeForm(stepMarkup, usual, direction);
  const steppers = rate === 'markupPct' && {
    before: <IconButton boxed repeats icon="remove" label="Less markup" onPress={step(-1)} />,
    after: <IconButton boxed repeats icon="add" label="More markup" onPress={step(1)} />,
  };
  return <Adjustment {...{ rate, usual, adjusted, error }} change={changeForm} {...steppers} />;
}

export function KeepRateButton({ id, rate }) {
  const settings = useSettings();
  const surface = useSurfaceFields(id, ...CHOICES, 'mediaName', 'adjusted');
  if (!canKeepRate(surface, rate, settings)) return null;
  const { kind } = TABLE_OF_RATE[rate];
  const like = formatCombination(nameOfMedia(settings, surface), combinationOf(kind, surface));
  return (
    <Button
      look="tinted"
      icon="bookmark-outline"
      title={`Keep this ${kind} for ${like.toLowerCase()}`}
      onPress={() => keepRate(id, rate)}
    />
  );
}

export function SurfaceRates({ id }) {
  const settings = useSettings();
  const surface = useSurfaceFields(id, ...CHOICES, 'adjusted');
  const errors = useItemErrors(id, ...SURFACE_RATES);
  const usual = surfaceRates(settings, surface);
  return SURFACE_RATES.flatMap((rate) => [
    <Adjustment
      key={rate}
      rate={rate}
      usual={usual[rate]}
      source={rate in TABLE_OF_RATE && usualRate(settings, rate, surface).source}
      adjusted={surface.adjusted}
      error={errors[rate]}
      change={(...change) => changeSurface(id, ...change)}
    />,
    rate in TABLE_OF_RATE && <KeepRateButton key={`keep ${rate}`} id={id} rate={rate} />,
  ]);
}

/** Folds and unfolds rates by a `setting` of the view. A rate that is wrong is never put out of sight. */
export function RatesButton({ of, setting, hasError }) {
  const shown = useEstimateView((view) => view[setting]);
  useEffect(() => {
    if (hasError && !shown) useEstimateView.setState({ [setting]: true });
  }, [hasError, shown, setting]);
  return (
    <Button
      look="link"
      title={[shown ? 'Hide' : 'Adjust', of, 'rates'].filter(Boolean).join(' ')}
      onPress={() => useEstimateView.setState({ [setting]: !shown || hasError })}
    />
  );
}
