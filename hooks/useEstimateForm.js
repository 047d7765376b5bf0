// Each part of the form selects only what it draws, so a keystroke redraws little but the price.
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { findCustomerToQuote } from '../db/estimates';
import { followCustomer } from '../rules/form/customerAndSite';
import { findItem } from '../rules/form/estimateForm';
import { quote } from '../rules/form/quote';
import { readEstimate } from '../rules/form/readEstimate';
import { pick } from '../rules/objects';
import { findDraft, draftKey } from '../store/drafts';
import { currentForm, estimateDraftName, refreshForm, useEstimate } from '../store/estimate';
import { useSettings } from '../store/settings';
import { useLive } from './useLive';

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

/** The errors of one surface or extra. */
export const useItemErrors = (id, ...keys) =>
  useForm((form, settings) => pick(quote(form, settings).items[id]?.errors ?? {}, keys));

/**
 * The form and its quote a frame behind the typing, for all that can wait until the total is painted.
 * useDeferredValue would not do, since it also draws its component once before that paint.
 */
export function useSettledQuote() {
  const settings = useSettings();
  const [form, setForm] = useState(currentForm);
  useEffect(() => {
    const catchUp = () => setForm(currentForm());
    catchUp();
    return useEstimate.subscribe(() => requestAnimationFrame(() => setTimeout(catchUp)));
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
