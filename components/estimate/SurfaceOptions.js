import { useState } from 'react';
import { useForm, useSurfaceFields } from '../../hooks/useEstimateForm';
import { makeOptional, otherWaysOf, removeSurface } from '../../rules/form/otherWays';
import { optionSummary } from '../../rules/form/summaries';
import { surfaceTitle } from '../../rules/pricing/surface';
import { changeForm, currentForm } from '../../store/estimate';
import { Dialog } from '../common/Dialog';
import { Toggle } from '../common/fields/Toggle';
import { LineItem } from '../common/LineItem';
import { RemoveButton } from './ItemList';

export function OptionalToggle({ amount, value, onChange }) {
  const hint = value && amount ? `${amount} if taken` : 'Offered, outside the total';
  return <Toggle label="Optional" {...{ hint, value, onChange }} />;
}

/** A lone surface can be optional only beside extras, which are then the price. */
export function OptionalSurface({ id }) {
  const { optional } = useSurfaceFields(id, 'optional');
  const hasCompany = useForm(({ surfaces, extras }) => surfaces.length + extras.length > 1);
  const amount = useForm((form, settings) => optional && optionSummary(form, settings, id).amount);
  if (!hasCompany && !optional) return null;
  const change = (on) => changeForm(makeOptional, id, on);
  return <OptionalToggle amount={amount} value={optional} onChange={change} />;
}

export function OtherWayPrice({ id, working }) {
  const summary = useForm((form, settings) => optionSummary(form, settings, id));
  return <LineItem {...summary} working={working} />;
}

/** Asks first where other ways are offered instead of this surface. */
export function RemoveSurfaceButton({ id, index }) {
  const [answers, setAnswers] = useState(null);

  function remove() {
    const { surfaces } = currentForm();
    const ways = otherWaysOf(surfaces, id);
    if (ways.length === 0) return changeForm(removeSurface, id);
    const [them, first] = ways.length > 1 ? ['them', 'the first'] : ['it', 'it'];
    const fates = {
      replace: `Use ${first} in its place`,
      options: `Keep ${them} on offer`,
      // The form always holds a surface.
      ...(surfaces.length > ways.length + 1 && { remove: `Remove ${them} too` }),
    };
    return setAnswers(
      Object.entries(fates).map(([fate, title]) => ({
        title,
        onPress: () => changeForm(removeSurface, id, fate),
      })),
    );
  }

  return (
    <>
      <RemoveButton name={`surface ${index + 1}`} onPress={remove} />
      {answers && (
        <Dialog
          title={`Remove ${surfaceTitle(currentForm().surfaces[index] ?? {}, index)}?`}
          message="Another way is offered instead of it. What becomes of that?"
          answers={answers}
          onClose={() => setAnswers(null)}
        />
      )}
    </>
  );
}
