// An edit of a Draft can wait for days, while another phone changes the same Draft. Throughout,
// `sides` is one thing three times: as the edit began, as it is typed here, and as it is now saved.
import { dequal } from 'dequal';
import { omit, pick } from '../objects.js';
import { EXTRA_FIELDS } from '../pricing/extra.js';
import { estimateOf } from '../pricing/storedPrice.js';
import { CHOICES, SURFACE_FIELDS, surfaceTitle } from '../pricing/surface.js';
import { job as jobKind } from '../records/kinds/job.js';
import { NO_SITE } from './customerAndSite.js';
import { formEditing } from './estimateForm.js';
import { findItem } from './lists.js';
import { extraTitle } from './extraForm.js';
import { choose } from './surfaceForm.js';

// Fields that mean something only together, by the stored field that they make.
const GROUPS = {
  siteAddress: Object.keys(NO_SITE),
  areaSqft: ['area', 'typedOver', 'shapes'],
  mediaTypeId: ['mediaTypeId', 'mediaName'],
  unitPrice: ['unitPrice', 'discount'],
  deposit: ['deposit', 'depositBy'],
  jobType: ['jobType', 'presetId'],
};

const NEVER_STORED = ['pastAddress', 'locatedAddress', 'fix'];

const without = (sides, ...keys) => sides.map((side) => omit(side, keys));

const groupOf = (key) => Object.keys(GROUPS).find((name) => GROUPS[name].includes(key)) ?? key;

const isClash = ([base, mine, theirs]) =>
  !dequal(base, mine) && !dequal(base, theirs) && !dequal(mine, theirs);

const mineIfChanged = ([base, mine, theirs]) => (dequal(base, mine) ? theirs : mine);

/** Each field as the side that changed it has it. Where both did, it is as typed here, and `onClash(key)` is told. */
function rebaseFields(sides, onClash) {
  const names = new Set(sides.flatMap(Object.keys).map(groupOf));
  const groups = [...names].map((name) => {
    const values = sides.map((side) => pick(side, GROUPS[name] ?? [name]));
    if (isClash(without(values, ...NEVER_STORED))) onClash(name);
    return mineIfChanged(values);
  });
  return Object.fromEntries(
    groups.flatMap(Object.entries).filter(([, value]) => value !== undefined),
  );
}

const ratesOf = (sides) => sides.map(({ adjusted }) => adjusted);

function rebaseSurface(sides, onClash) {
  const surface = rebaseFields(without(sides, 'adjusted'), onClash);
  // A rate that was adjusted on one side does not pass to work that was chosen on the other.
  const chosen = sides.map((side) => choose(side, pick(surface, CHOICES)));
  return { ...surface, adjusted: rebaseFields(ratesOf(chosen), onClash) };
}

const LISTS = {
  surfaces: { fields: SURFACE_FIELDS, titleOf: surfaceTitle, rebase: rebaseSurface },
  extras: { fields: EXTRA_FIELDS, titleOf: extraTitle, rebase: rebaseFields },
};

const clashLine = (what, theirs) => `${what}: the other phone has ${theirs}.`;

const inWords = (value, write = String, ...more) =>
  value === null || value === undefined ? 'none' : write(value, ...more) || 'none';

function rebaseList(list, forms, job, tell) {
  const { fields, titleOf, rebase } = LISTS[list];
  const ids = new Set(forms.slice(1).flatMap((form) => form[list].map(({ id }) => id)));
  return [...ids].flatMap((id, index) => {
    const sides = forms.map((form) => findItem(form, list, id));
    const [, mine, theirs] = sides;
    const title = titleOf(mine ?? theirs, index);
    const saved = findItem(estimateOf(job), list, id) ?? {};
    if (sides.every(Boolean)) {
      return rebase(sides, (key) => {
        const { label, write } = fields[key] ?? {};
        if (label) tell(clashLine(`${label}, ${title}`, inWords(saved[key], write, saved)));
      });
    }
    if (isClash(sides)) tell(clashLine(title, theirs ? 'changed it' : 'removed it'));
    return mineIfChanged(sides) ?? [];
  });
}

/**
 * `form` was typed over the job `before`. Gives the `form` of `job` with just that typing laid over
 * it, and in `clashes` a line for each field that both changed.
 */
export function rebaseForm(form, before, job, settings) {
  const forms = [formEditing(before, settings), form, formEditing(job, settings)];
  const clashes = [];
  const tell = (line) => clashes.push(line);
  function onClash(key) {
    const [label, write] = jobKind.labels[key] ?? [];
    const theirs = key === 'customerId' ? 'another' : inWords(job[key], write);
    if (label) tell(clashLine(label, theirs));
  }
  const surfaces = rebaseList('surfaces', forms, job, tell);
  return {
    form: {
      ...rebaseFields(without(forms, 'surfaces', 'extras', 'adjusted'), onClash),
      adjusted: rebaseFields(ratesOf(forms), onClash),
      // Each may have removed the surface that the other kept, and the form needs one.
      surfaces: surfaces.length > 0 ? surfaces : form.surfaces,
      extras: rebaseList('extras', forms, job, tell),
    },
    clashes,
  };
}
