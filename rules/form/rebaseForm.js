// An edit of a Draft can wait for days, while another phone changes the same Draft.
import { dequal } from 'dequal';
import { mapValues, pick } from '../objects.js';
import { findItem } from './listChanges.js';
import { NO_SITE } from './siteChanges.js';

const mineIfChanged = (base, mine, theirs) => (dequal(base, mine) ? theirs : mine);

function rebaseList(list, forms) {
  const [, mine, theirs] = forms;
  const ids = new Set([...mine[list], ...theirs[list]].map(({ id }) => id));
  return [...ids]
    .map((id) => mineIfChanged(...forms.map((form) => findItem(form, list, id))))
    .filter(Boolean);
}

/** `mine` was typed over `base`. Gives `theirs` with just that typing laid over it, a surface, extra or field at a time. */
export function rebaseForm(base, mine, theirs) {
  const forms = [base, mine, theirs];
  const surfaces = rebaseList('surfaces', forms);
  return {
    ...mapValues(mine, (_, key) => mineIfChanged(...forms.map((form) => form[key]))),
    ...mineIfChanged(...forms.map((form) => pick(form, Object.keys(NO_SITE)))),
    adjusted: Object.fromEntries(
      Object.keys({ ...mine.adjusted, ...theirs.adjusted })
        .map((key) => [key, mineIfChanged(...forms.map(({ adjusted }) => adjusted[key]))])
        .filter(([, text]) => text !== undefined),
    ),
    // Each may have removed the surface that the other kept, and the form needs one.
    surfaces: surfaces.length > 0 ? surfaces : mine.surfaces,
    extras: rebaseList('extras', forms),
  };
}
