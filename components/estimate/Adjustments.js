import { StyleSheet, View } from 'react-native';
import {
  useChoices,
  useForm,
  useFormErrors,
  useFormFields,
  useFormSettings,
  useItemErrors,
} from '../../hooks/useEstimateForm';
import { isTaxExempt } from '../../rules/form/customerAndSite';
import { stepMarkup } from '../../rules/form/estimateForm';
import { asTyped } from '../../rules/form/fieldReaders';
import { adjustRate, canKeepRate, resetRate } from '../../rules/form/surfaceForm';
import { formatRate, RATE_LABELS, RATE_SOURCES } from '../../rules/pricing/rateLabels';
import {
  describeLikeWork,
  jobRates,
  rateWorking,
  surfaceRates,
  TABLE_OF_RATE,
} from '../../rules/pricing/settings';
import { changeForm, changeSurface, keepRate, useEstimateView } from '../../store/estimate';
import { space } from '../../styles/theme';
import { Button, IconButton } from '../common/Button';
import { RateField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';

/** A rate of the form or of a surface, to which `change` applies a change. `working` is how the usual one came about. */
function Adjustment({ rate, usual, working, adjusted, change, ...props }) {
  const isAdjusted = rate in adjusted;
  const usually =
    usual !== undefined && `${RATE_SOURCES.adjusted}. Usually ${formatRate(rate, usual)}`;
  const label = `Reset ${RATE_LABELS[rate].label.toLowerCase()}`;
  return (
    <RateField
      rate={rate}
      value={adjusted[rate] ?? asTyped(usual)}
      hint={isAdjusted ? usually && `${[usually, working].filter(Boolean).join(': ')}.` : working}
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
  if (typeof usual === 'boolean') {
    return (
      <Toggle
        label={RATE_LABELS[rate].label}
        value={adjusted[rate] ?? usual}
        onChange={(on) => changeForm(on === usual ? resetRate : adjustRate, rate, on)}
      />
    );
  }
  const step = (direction) => () => changeForm(stepMarkup, usual, direction);
  const steppers = rate === 'markupPct' && {
    before: <IconButton boxed repeats icon="remove" label="Less markup" onPress={step(-1)} />,
    after: <IconButton boxed repeats icon="add" label="More markup" onPress={step(1)} />,
  };
  return <Adjustment {...{ rate, usual, adjusted, error }} change={changeForm} {...steppers} />;
}

function KeepRateButton({ id, rate }) {
  const settings = useFormSettings();
  const choices = useChoices(id);
  if (!(rate in TABLE_OF_RATE) || !canKeepRate(choices, rate, settings)) return null;
  return (
    <Button
      look="tinted"
      icon="bookmark-outline"
      title={`Keep this ${TABLE_OF_RATE[rate].kind} for ${describeLikeWork(settings, rate, choices)}`}
      onPress={() => keepRate(id, rate)}
    />
  );
}

export function SurfaceRate({ id, rate, ...props }) {
  const settings = useFormSettings();
  const choices = useChoices(id);
  const error = useItemErrors(id, rate)[rate];
  return (
    <>
      <Adjustment
        {...{ rate, error }}
        usual={surfaceRates(settings, choices)[rate]}
        working={rate in TABLE_OF_RATE && rateWorking(settings, rate, choices)}
        adjusted={choices.adjusted}
        change={(...change) => changeSurface(id, ...change)}
        {...props}
      />
      <KeepRateButton id={id} rate={rate} />
    </>
  );
}

export const toggleRate = (rate) =>
  useEstimateView.setState(({ openRate }) => ({ openRate: openRate === rate ? null : rate }));

/**
 * A rate's working and field, under the choice that it follows, once it is tapped or while it is wrong.
 * Adjust rates lists a lone surface's other rates, so that none is ever in two places.
 */
export function RateUnderChoice({ id, rate }) {
  const isOpen = useEstimateView(({ openRate }) => openRate === rate);
  const showsRates = useEstimateView((view) => view.showsRates);
  const isAlone = useForm(({ surfaces }) => surfaces.length === 1);
  const error = useItemErrors(id, rate)[rate];
  if (!isOpen && showsRates && isAlone) return null;
  if (!isOpen && !error) return <KeepRateButton id={id} rate={rate} />;
  // Putting it right must not close it.
  function change(...how) {
    if (!isOpen) toggleRate(rate);
    changeSurface(id, ...how);
  }
  return (
    <View style={styles.open}>
      <SurfaceRate {...{ id, rate, change }} />
    </View>
  );
}

const styles = StyleSheet.create({
  open: { gap: space.step, marginBottom: space.gap },
});
