import { useState } from 'react';
import { useForm, useItemErrors } from '../../hooks/useEstimateForm';
import { EXTRA_FORM, extraTitle } from '../../rules/form/extraForm';
import { putBackExtra } from '../../rules/form/leadPaint';
import { changeItem, removeItem, withFields } from '../../rules/form/lists';
import { extraAsShown, extraSummary, foldedExtras } from '../../rules/form/summaries';
import { changeForm, openExtra, useEstimateView } from '../../store/estimate';
import { Button } from '../common/Button';
import { Panel } from '../common/Panel';
import { ExtraFields } from './ExtraFields';
import { FoldedItem } from './FoldedItem';
import { ItemList, RemoveButton } from './ItemList';
import { OptionalToggle } from './SurfaceOptions';

function ExtraPanel({ id, index }) {
  const extra = useForm((form, settings) => extraAsShown(form, settings, id));
  const amount = useForm((form, settings) => extraSummary(form, settings, index).amount);
  const errors = useItemErrors(id, ...Object.keys(EXTRA_FORM));
  const [firstBlank] = useState(() => ['description', 'unitPrice'].find((key) => !extra[key]));
  const field = (key) => ({
    value: extra[key],
    error: errors[key],
    onChange: (value) => changeForm(changeItem, 'extras', id, withFields, { [key]: value }),
  });
  const remove = () => changeForm(removeItem, 'extras', id);
  return (
    <Panel
      tight
      icon="add-circle"
      title={`Extra ${index + 1}`}
      aside={<RemoveButton name={`extra ${index + 1}`} onPress={remove} />}
    >
      <ExtraFields field={field} focusOn={firstBlank} />
      <OptionalToggle amount={amount} {...field('optional')} />
      <Button look="tinted" icon="checkmark" title="Done" onPress={() => openExtra(null)} />
    </Panel>
  );
}

const putBack = (extra) => changeForm(putBackExtra, extra);

export function Extras() {
  const ids = useForm(({ extras }) => extras.map(({ id }) => id));
  const removed = useForm((form) => form.removed);
  const openId = useEstimateView(({ openExtraId }) => openExtraId);
  // One selector serves every row, since each runs on every keystroke.
  const folded = useForm((form, settings) => foldedExtras(form, settings, openId));
  return (
    <ItemList list="extras" {...{ ids, removed }} nameOf={extraTitle} onPutBack={putBack}>
      {(id, index) =>
        folded[index] ? (
          <FoldedItem {...folded[index]} id={id} onOpen={openExtra} />
        ) : (
          <ExtraPanel {...{ id, index }} />
        )
      }
    </ItemList>
  );
}
