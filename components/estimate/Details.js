import { useState } from 'react';
import { useForm, useFormErrors } from '../../hooks/useEstimateForm';
import {
  DETAILS_FORM,
  detailsAsShown,
  detailsInWords,
  readDetails,
} from '../../rules/form/details';
import { pick } from '../../rules/objects';
import { setFields } from '../../store/estimate';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { DepositField } from './DepositField';
import { FoldedItem } from './FoldedItem';

const DEPOSIT = ['deposit', 'depositBy'];

function DetailFields({ errors }) {
  const shown = useForm(detailsAsShown);
  const hasOwnTerms = useForm(({ terms }) => terms !== null);
  const field = (key) => ({
    value: shown[key],
    error: errors[key],
    // The figure and its unit stop following Settings together.
    onChange: (value) =>
      setFields({ ...(DEPOSIT.includes(key) && pick(shown, DEPOSIT)), [key]: value }),
  });
  return (
    <>
      <TextField label="Title" placeholder="Optional" {...field('title')} />
      <TextField label="PO or reference" placeholder="Optional" {...field('reference')} />
      <TextField
        kind="number"
        label="Valid for"
        unit="days"
        placeholder="No limit"
        hint="From the day that it is sent."
        {...field('validDays')}
      />
      <DepositField field={field} />
      <TextField multiline label="Terms" hint="For this estimate only." {...field('terms')} />
      {hasOwnTerms && (
        <Button title="Use the business's terms" onPress={() => setFields({ terms: null })} />
      )}
    </>
  );
}

/** One row until it is opened. What is wrong in it stays in sight. */
export function Details() {
  const [isOpen, setIsOpen] = useState(false);
  const errors = useFormErrors(...Object.keys(DETAILS_FORM));
  const summary = useForm((form, settings) => detailsInWords(readDetails(form, settings).values));
  if (isOpen) {
    return (
      <>
        <Button
          look="link"
          icon="chevron-up"
          title="Hide details"
          onPress={() => setIsOpen(false)}
        />
        <DetailFields errors={errors} />
      </>
    );
  }
  const error = Object.values(errors).find(Boolean);
  return (
    <FoldedItem
      title="Details"
      label="Details"
      {...(summary ? { detail: summary } : { note: 'Title, PO, deposit, terms' })}
      error={error}
      onOpen={() => setIsOpen(true)}
    />
  );
}
