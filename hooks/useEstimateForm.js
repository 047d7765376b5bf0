// Each part of the form selects only what it draws, so a keystroke redraws little but the price.
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { findCustomerToQuote } from '../db/estimates';
import { followCustomer } from '../rules/form/customerAndSite';
import { formSettings } from '../rules/form/estimateForm';
import { findItem } from '../rules/form/lists';
import { quote } from '../rules/form/quote';
import { readEstimate } from '../rules/form/readEstimate';
import { pick } from '../rules/objects';
import { CHOICES } from '../rules/pricing/surface';
import { findDraft, draftKey } from '../store/drafts';
import { currentForm, estimateDraftName, refreshForm, useEstimate } from '../store/estimate';
import { useSettings } from '../store/settings';
import { useLive } from './useLive';

// Longer than the gap between two keys of one number.
const PAUSE_MS = 300;

/**
 * `select(form, settings)` may give a fresh object or array, so long as what it holds is the same.
 * One that throws over an item just removed is run again by React, and only if that is still drawn.
 */
export function useForm(select) {
  const settings = useSettings();
  return useEstimate(useShallow(({ draft }) => select(draft.form, settings)));
}

export const useFormFields = (...keys) => useForm((form) => pick(form, keys));

export const useFormErrors = (...keys) =>
  useForm((form, settings) => pick(readEstimate(form, settings).errors, keys));

export const useSurfaceFields = (id, ...keys) =>
  useForm((form) => pick(findItem(form, 'surfaces', id), keys));

/** All that a surface's rates follow from. */
export const useChoices = (id) =>
  useForm((form) => ({
    ...pick(findItem(form, 'surfaces', id), [...CHOICES, 'mediaName', 'adjusted']),
    presetId: form.presetId,
  }));

export const useFormSettings = () => useForm(formSettings);

/** The errors of one surface or extra. */
export const useItemErrors = (id, ...keys) =>
  useForm((form, settings) => pick(quote(form, settings).items[id]?.errors ?? {}, keys));

/** The form and its quote as of the last pause in typing, for all that need not follow each key as the total does. */
export function useSettledQuote() {
  const settings = useSettings();
  const [form, setForm] = useState(currentForm);
  useEffect(() => {
    let timer;
    function catchUpLater() {
      clearTimeout(timer);
      timer = setTimeout(() => setForm(currentForm()), PAUSE_MS);
    }
    catchUpLater();
    const unsubscribe = useEstimate.subscribe(catchUpLater);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return { form, settings, ...quote(form, settings) };
}

const readChosen = async (sql, id) => ({ id, customer: await findCustomerToQuote(sql, id) });

/** The stored customer that the form is for. The form follows them, should another phone change them. */
export function useChosenCustomer(customerId) {
  const read = useLive(['customer'], readChosen, customerId);
  const customer = read?.id === customerId ? read.customer : undefined;
  useEffect(() => {
    if (customer !== undefined) refreshForm(followCustomer, customer);
  }, [customer]);
  return customer;
}

/** Whether typing waits for `{ editId }` or `{ copyId }`. */
export function useHasTyping(purpose) {
  const name = estimateDraftName(purpose);
  return Boolean(useLive([draftKey(name)], findDraft, name));
}
