import { useState } from 'react';
import { useForm, useItemErrors } from '../../hooks/useEstimateForm';
import { EXTRA_FORM, extraTitle } from '../../rules/form/extraForm';
import { includedExtras } from '../../rules/form/leadPaint';
import {
  changeItem,
  findItem,
  insertItem,
  removeItem,
  withFields,
} from '../../rules/form/estimateForm';
import { extraAsShown, foldedExtras } from '../../rules/form/summaries';
import { changeForm, currentForm, openExtra, useEstimateView } from '../../store/estimate';
import { Button } from '../common/Button';
import { Panel } from '../common/Panel';
import { RemovableList, RemoveButton } from '../common/RemovableList';
import { ExtraFields } from './ExtraFields';
import { FoldedItem } from './FoldedItem';

function ExtraPanel({ id, index, onRemove }) {
  const extra = useForm((form, settings) => extraAsShown(form, settings, id));
  const errors = useItemErrors(id, ...Object.keys(EXTRA_FORM));
  const [firstBlank] = useState(() => ['description', 'unitPrice'].find((key) => !extra[key]));
  const field = (key) => ({
    value: extra[key],
    error: errors[key],
    onChange: (value) => changeForm(changeItem, 'extras', id, withFields, { [key]: value }),
  });
  return (
    <Panel
      tight
      icon="add-circle"
      title={`Extra ${index + 1}`}
      aside={<RemoveButton name={`extra ${index + 1}`} onPress={onRemove} />}
    >
      <ExtraFields field={field} focusOn={firstBlank} />
      <Button look="tinted" icon="checkmark" title="Done" onPress={() => openExtra(null)} />
    </Panel>
  );
}

function remove(id) {
  const extra = findItem(currentForm(), 'extras', id);
  changeForm(removeItem, 'extras', id);
  return extra;
}

export function Extras() {
  const ids = useForm((form) => includedExtras(form).map(({ id }) => id));
  const openId = useEstimateView(({ openExtraId }) => openExtraId);
  // One selector serves every row, since each runs on every keystroke.
  const folded = useForm((form, settings) => foldedExtras(form, settings, openId));
  return (
    <RemovableList
      ids={ids}
      nameOf={extraTitle}
      onRemove={remove}
      onPutBack={(extra, index) => changeForm(insertItem, 'extras', extra, index)}
    >
      {(id, index, onRemove) =>
        !folded[index] ? (
          <ExtraPanel {...{ id, index, onRemove }} />
        ) : (
          <FoldedItem {...folded[index]} id={id} onOpen={openExtra} />
        )
      }
    </RemovableList>
  );
}
