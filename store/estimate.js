// The estimate being typed. Its screen, Measure and the customer picker all work on this one.
import { dequal } from 'dequal';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { lastJobOf } from '../db/customers';
import { findCustomerToQuote, saveEstimate as saveJob } from '../db/estimates';
import { editRecords } from '../db/records';
import { findRecord } from '../db/rows';
import * as forms from '../rules/form/estimateForm';
import { coverOf, priceLeadItem as withLeadItem, rememberCovers } from '../rules/form/leadPaint';
import { changeItem, findItem, withFields } from '../rules/form/lists';
import { offerAnotherWay as withAnotherWay } from '../rules/form/otherWays';
import { quote } from '../rules/form/quote';
import { isSurfaceAside } from '../rules/form/summaries';
import { rateInUse, resetRate } from '../rules/form/surfaceForm';
import { readEstimate } from '../rules/form/readEstimate';
import { rebaseForm } from '../rules/form/rebaseForm';
import * as sites from '../rules/form/customerAndSite';
import { isEmpty, omit } from '../rules/objects';
import { keptRateOf } from '../rules/pricing/settings';
import { refuseUnless } from '../rules/refusal';
import { locate } from '../services/device/location';
import { createDraftStore, keepDraft } from './drafts';
import { confirmDoubts } from './question';
import { currentAccount } from './session';
import { editSettings, useSettings } from './settings';

const isUneditedDraft = ({ before, form }) =>
  Boolean(before) && forms.isSameTyping(form, forms.formEditing(before, useSettings.getState()));

/**
 * Its draft is `{ jobId, before, form, clashes }`. `before` is the saved job that the form is typed
 * over, and `clashes` says what another phone has changed there that was changed here too.
 */
export const useEstimate = createDraftStore(isUneditedDraft);

const FOLDED = {
  openSurfaceId: null,
  openExtraId: null,
  // The rate of the open surface whose working is shown.
  openRate: null,
  showsRates: false,
};

/** What is unfolded, and what the form was opened for. Its `purpose` is null once there is nothing to keep. */
export const useEstimateView = create(() => ({ ...FOLDED, purpose: null }));

export const currentForm = () => useEstimate.getState().draft.form;

export const currentSurface = (id) => findItem(currentForm(), 'surfaces', id);

export const estimateDraftName = ({ editId, copyId }) =>
  `estimate:${editId ? `edit:${editId}` : (copyId ?? 'new')}`;

async function freshDraft({ editId, copyId }, settings) {
  const sourceId = editId ?? copyId;
  const source = sourceId && (await currentAccount().db.read(findRecord, 'job', sourceId));
  if (editId) return { jobId: editId, before: source, form: forms.formEditing(source, settings) };
  const form = source ? forms.formCopying(source, settings) : forms.blankForm();
  return { jobId: randomUUID(), before: null, form };
}

/** The draft of an edit, with whatever another phone has since changed on its job brought in. */
async function caughtUp(draft) {
  const { jobId, before, form, clashes = [] } = draft;
  const job = before && (await currentAccount().db.read(findRecord, 'job', jobId));
  if (!job || dequal(job, before)) return draft;
  const rebased = rebaseForm(form, before, job, useSettings.getState());
  return { jobId, before: job, form: rebased.form, clashes: [...clashes, ...rebased.clashes] };
}

/** Save stops once where another phone has just moved the total, or changed a field that it would overwrite. */
async function catchUpBeforeSaving() {
  const { draft } = useEstimate.getState();
  const current = await caughtUp(draft);
  const newClashes = current.clashes?.slice(draft.clashes?.length) ?? [];
  if (dequal(current.form, draft.form) && newClashes.length === 0) return current;
  useEstimate.change(current);
  const [shown, now] = [draft, current].map(
    ({ form }) => quote(form, useSettings.getState()).price?.total,
  );
  refuseUnless(
    newClashes.length === 0,
    `Another phone changed this estimate. ${newClashes.join(' ')} Save again to keep yours.`,
  );
  refuseUnless(
    shown === now,
    'Another phone changed this estimate, and its changes are now here too. Check the total, then save.',
  );
  return current;
}

/** `purpose` is `{}` for a new estimate, `{ editId }` or `{ copyId }`. Says whether it began blank. */
export async function openEstimate(purpose) {
  await useEstimate.open(estimateDraftName(purpose), async (left) => {
    const settings = useSettings.getState();
    const draft = left
      ? await caughtUp({ ...left, form: forms.formResuming(left.form, settings) })
      : await freshDraft(purpose, settings);
    const customer = await currentAccount().db.read(findCustomerToQuote, draft.form.customerId);
    return { ...draft, form: sites.followCustomer(draft.form, customer) };
  });
  const form = currentForm();
  useEstimateView.setState({
    ...FOLDED,
    purpose,
    // A lone surface is open unless it is set aside, which it can only be while it is not chosen here.
    openSurfaceId: form.surfaces.length > 1 ? form.surfaces.at(-1).id : null,
    showsRates: !isEmpty(omit(form.adjusted, ['markupPct', 'chargesEachDay'])),
  });
  return !useEstimate.getState().resumed && !purpose.editId && !purpose.copyId;
}

export const discardTyping = (purpose) => keepDraft(estimateDraftName(purpose), null);

export function discardEstimate() {
  discardTyping(useEstimateView.getState().purpose);
  useEstimateView.setState({ purpose: null });
}

export function startOver() {
  const { purpose } = useEstimateView.getState();
  discardEstimate();
  return openEstimate(purpose);
}

/** True while a saved Draft has changes that are not on it. */
export const hasUnsavedEdit = ({ draft }) => Boolean(draft?.before) && !isUneditedDraft(draft);

/** Applies one of the changes in rules/form/ to the form. */
export function changeForm(change, ...args) {
  if (!useEstimateView.getState().purpose) return;
  const { draft } = useEstimate.getState();
  const form = rememberCovers(draft.form, change(draft.form, ...args));
  if (form !== draft.form) useEstimate.change({ ...draft, form });
}

/** A change that is not the owner's typing, and so is no reason to keep a draft. */
export const refreshForm = (change, ...args) =>
  useEstimate.setState(({ draft }) => ({ draft: { ...draft, form: change(draft.form, ...args) } }));

export const setFields = (fields) => changeForm(withFields, fields);

const unfold = (openSurfaceId) => useEstimateView.setState({ openSurfaceId });

export function changeSurface(id, change, ...args) {
  // Clearing the area must not fold the surface that is being typed in.
  if (!useEstimateView.getState().openSurfaceId) unfold(id);
  changeForm(changeItem, 'surfaces', id, change, ...args);
}

export const openSurface = (openSurfaceId) =>
  useEstimateView.setState({ openSurfaceId, openExtraId: null, openRate: null });

export const openExtra = (openExtraId) => useEstimateView.setState({ openExtraId });

export function addSurface() {
  const id = randomUUID();
  changeForm(forms.addSurface, id);
  openSurface(id);
}

export function offerAnotherWay(surfaceId) {
  const id = randomUUID();
  changeForm(withAnotherWay, surfaceId, id);
  openSurface(id);
}

export function addExtra() {
  const id = randomUUID();
  changeForm(forms.addExtra, id);
  if (isSurfaceAside(currentForm(), useSettings.getState())) openSurface(null);
  openExtra(id);
}

export function priceLeadItem(item) {
  changeForm(withLeadItem, item, randomUUID());
  openExtra(coverOf(currentForm(), item).id);
}

export async function chooseCustomer(customerId) {
  const { db } = currentAccount();
  const customer = await db.read(findCustomerToQuote, customerId);
  if (customer) changeForm(sites.chooseCustomer, customer, await db.read(lastJobOf, customerId));
}

export const addCustomer = (search) => changeForm(sites.startCustomer, randomUUID(), search);

/** A fix can take many seconds, and belongs only to the estimate that asked for it. */
export async function takeLocation({ unasked = false } = {}) {
  const { jobId } = useEstimate.getState().draft;
  const place = await locate();
  if (useEstimate.getState().draft.jobId !== jobId) return;
  if (unasked) refreshForm(sites.standNearSite, place);
  else changeForm(sites.standAtSite, place);
}

/** With Use my location on, a form with no coordinates takes the phone's. */
export async function locateIfUsual() {
  const isUsual = useSettings.getState().business.locationMode === 'gps';
  if (isUsual && currentForm().lat === null) await takeLocation({ unasked: true });
}

/** Makes a surface's adjusted rate the usual one for its choices. */
export async function keepRate(surfaceId, key) {
  const surface = { ...currentSurface(surfaceId), presetId: currentForm().presetId };
  const { value } = rateInUse(surface, key, useSettings.getState());
  await editSettings('keptRate', keptRateOf(key, surface, value));
  changeSurface(surfaceId, resetRate, key);
}

/** Resolves to the job's id, or to null after showing each field's error or where the owner thinks again. */
export async function saveEstimate() {
  const { jobId, before, form } = await catchUpBeforeSaving();
  const { fields, newCustomer } = readEstimate(form, useSettings.getState());
  if (!fields) {
    // A surface that was set aside for extras that never came must show what it lacks.
    const [{ id }] = form.surfaces;
    if (form.surfaces.length === 1 && quote(form, useSettings.getState()).items[id]) unfold(id);
    useEstimate.showErrors();
    return null;
  }
  if (!(await confirmDoubts(forms.priceDoubts(form, useSettings.getState())))) return null;
  await useEstimate.save(async (sql) => {
    for (const [entity, changes] of Object.entries(forms.typedSettings(form)))
      await editRecords(sql, entity, changes);
    await saveJob(sql, { jobId, before, fields, newCustomer });
  });
  useEstimateView.setState({ purpose: null });
  return jobId;
}
