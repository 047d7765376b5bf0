import { memo } from 'react';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';

/** One of a short list. `options` are labels by value. */
export const SelectField = memo(function SelectField({ bare, hint, error, submitted, ...box }) {
  return (
    <FieldFrame label={!bare && box.label} hint={hint} error={error} eager={submitted}>
      <SelectBox placeholder="Choose" {...box} />
    </FieldFrame>
  );
});
