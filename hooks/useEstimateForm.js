import { useShallow } from 'zustand/react/shallow';
import { pick } from '../rules/objects';
import { readEstimate } from '../rules/form/readEstimate';
import { useEstimate } from '../store/estimate';
import { useSettings } from '../store/settings';

// Each part of the form selects only what it draws, so a keystroke redraws little but the price.

let last = {};

function readingOf(form, settings) {
  if (last.form !== form || last.settings !== settings)
    last = { form, settings, reading: readEstimate(form, settings) };
  return last.reading;
}

export const useFormFields = (...keys) => useEstimate(useShallow(({ form }) => pick(form, keys)));

export function useFormErrors(...keys) {
  const settings = useSettings();
  return useEstimate(useShallow(({ form }) => pick(readingOf(form, settings).errors, keys)));
}

/** `{ errors, job, price }`, priced once for all who ask. */
export function useQuote() {
  const settings = useSettings();
  return useEstimate(({ form }) => readingOf(form, settings).priced);
}
