// The estimate being typed. Its screen, Measure and the customer picker all work on this one.
import { dequal } from 'dequal';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { lastJobOf } from '../db/customers';
import { saveEstimate as saveJob } from '../db/estimates';
import { findRecord } from '../db/rows';
import { editRecords } from '../db/records';
import {
  blankForm,
  formCopying,
  formEditing,
  formResuming,
  setCustomer,
  standAtSite,
} from '../rules/form/estimateChanges';
import { asksMediaPrice, readEstimate, readMediaPrice } from '../rules/form/readEstimate';
import { locate } from '../services/device/location';
import { keepDraft, readDraft, saveOverDraft } from './drafts';
import { currentAccount } from './session';
import { saveMediaPrice, useSettings } from './settings';

// `before` is the Draft as it stood when editing began. `closed` is set once there is nothing to keep.
const CLOSED = {
  purpose: null,
  jobId: null,
  before: null,
  form: null,
  resumed: false,
  attempts: 0,
  closed: true,
};

export const useEstimate = create(() => CLOSED);

const draftNameOf = ({ editId, copyId }) =>
  `estimate:${editId ? `edit:${editId}` : (copyId ?? 'new')}`;

async function freshStart({ editId, copyId }) {
  const source =
    (editId ?? copyId) && (await currentAccount().db.read(findRecord, 'job', editId ?? copyId));
  if (editId) return { jobId: editId, before: source, form: formEditing(source) };
  return { jobId: randomUUID(), before: null, form: source ? formCopying(source) : blankForm() };
}

/** `purpose` is `{}` for a new estimate, `{ editId }` or `{ copyId }`. Says whether it began blank. */
export async function openEstimate(purpose) {
  const draft = await readDraft(draftNameOf(purpose));
  const start = draft
    ? { ...draft, form: formResuming(draft.form, useSettings.getState()) }
    : await freshStart(purpose);
  useEstimate.setState({ ...CLOSED, ...start, purpose, resumed: Boolean(draft), closed: false });
  return !draft && !purpose.editId && !purpose.copyId;
}

export function discardEstimate() {
  keepDraft(draftNameOf(useEstimate.getState().purpose), null);
  useEstimate.setState({ closed: true });
}

export function startOver() {
  discardEstimate();
  return openEstimate(useEstimate.getState().purpose);
}

/** True while a saved Draft has changes that are not on it. */
export const hasUnsavedEdit = ({ before, form, closed }) =>
  !closed && Boolean(before) && !dequal(form, formEditing(before));

/** Applies one of the changes in rules/form/estimateChanges.js. */
export function changeForm(change, ...args) {
  const { purpose, jobId, before, form: current, closed } = useEstimate.getState();
  if (closed) return;
  const form = change(current, ...args);
  useEstimate.setState({ form });
  keepDraft(draftNameOf(purpose), { jobId, before, form });
}

export const setFields = (fields) => changeForm((form) => ({ ...form, ...fields }));

export async function chooseCustomer(customerId) {
  const lastJob = await currentAccount().db.read(lastJobOf, customerId);
  changeForm(setCustomer, { customerId, newCustomer: null }, lastJob);
}

export function addCustomer(name) {
  changeForm(
    setCustomer,
    { customerId: randomUUID(), newCustomer: { name, email: '', phone: '', notes: '' } },
    null,
  );
}

/** A fix can take many seconds, and belongs only to the estimate that asked for it. */
export async function takeLocation({ unasked = false } = {}) {
  const { jobId } = useEstimate.getState();
  const place = await locate();
  const { jobId: openId, form } = useEstimate.getState();
  if (openId !== jobId || (unasked && form.siteSource === 'past')) return;
  if (unasked) useEstimate.setState({ form: standAtSite(form, place) });
  else changeForm(standAtSite, place);
}

function typedMediaPrice(form) {
  return asksMediaPrice(form, useSettings.getState()) ? readMediaPrice(form).value : undefined;
}

/** A price typed in place goes to Media prices, even if this estimate is never saved. */
export async function keepMediaPrice() {
  const { form, closed } = useEstimate.getState();
  const pricePerLb = !closed && typedMediaPrice(form);
  if (pricePerLb) await saveMediaPrice(form.mediaTypeId, pricePerLb);
}

/** Resolves to the job's id, or to null after showing each field's error. */
export async function saveEstimate() {
  const { purpose, jobId, before, form, attempts } = useEstimate.getState();
  const { fields, newCustomer } = readEstimate(form, useSettings.getState());
  if (!fields) {
    useEstimate.setState({ attempts: attempts + 1 });
    return null;
  }
  const pricePerLb = typedMediaPrice(form);
  await saveOverDraft(draftNameOf(purpose), async (sql) => {
    if (pricePerLb) await editRecords(sql, 'mediaType', { [form.mediaTypeId]: { pricePerLb } });
    await saveJob(sql, { jobId, before, fields, newCustomer });
  });
  useEstimate.setState({ closed: true });
  return jobId;
}
