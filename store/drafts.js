// Every form keeps what is typed in a draft store, which writes it on each keystroke so that it
// outlives the app.
import { create } from 'zustand';
import { memoKeys, readMemo, writeMemo } from '../db/memos';
import { currentAccount } from './session';

/** The memo that holds a form's draft, and the topic that announces it. */
export const draftKey = (name) => `draft:${name}`;

export const findDraft = (sql, name) => readMemo(sql, draftKey(name));

export const readDraft = (name) => currentAccount().db.read(findDraft, name);

/** The names of the kept drafts that begin with `prefix`. */
export async function readDraftNames(prefix) {
  const keys = await currentAccount().db.read(memoKeys, draftKey(prefix));
  return keys.map((key) => key.slice(draftKey('').length));
}

// The latest text of each form whose write has yet to start. Keystrokes that outrun the disk share one.
const unwritten = new Map();

/** Null discards it. */
export function keepDraft(name, draft) {
  const waiting = unwritten.get(name);
  if (waiting) {
    waiting.draft = draft;
    return;
  }
  const latest = { draft };
  const release = () => unwritten.get(name) === latest && unwritten.delete(name);
  unwritten.set(name, latest);
  currentAccount()
    .db.write((sql) => {
      release();
      return writeMemo(sql, draftKey(name), latest.draft);
    })
    .catch((error) => {
      // The form still holds the text, and Save reports a disk that stays full.
      release();
      console.error(error);
    });
}

/** Saves and drops the draft in one transaction, so that a crash leaves exactly one of them. */
function saveOverDraft(name, save) {
  // What is typed from here on must be written after the save, which would otherwise drop it.
  unwritten.delete(name);
  return currentAccount().db.write(async (sql) => {
    const result = await save(sql);
    await writeMemo(sql, draftKey(name), null);
    return result;
  });
}

const UNOPENED = { name: null, draft: null, resumed: false, attempts: 0 };

/**
 * A zustand store of one form: its `draft`, whether that was `resumed` from earlier typing, and the
 * `attempts` to save it that its errors stopped. `isUntouched(draft)` says there is nothing to keep.
 */
export function createDraftStore(isUntouched, initial) {
  const store = create(() => ({ ...UNOPENED, ...initial }));
  const { getState, setState } = store;
  return Object.assign(store, {
    /** `start(kept)` gives the first draft, from the one that was kept or from null. */
    async open(name, start) {
      const kept = await readDraft(name);
      setState({ ...UNOPENED, name, draft: await start(kept), resumed: Boolean(kept) });
    },
    change(draft) {
      setState({ draft });
      keepDraft(getState().name, isUntouched(draft) ? null : draft);
    },
    showErrors: () => setState(({ attempts }) => ({ attempts: attempts + 1 })),
    save: (write) => saveOverDraft(getState().name, write),
    /** Forgets what was kept, and goes on from `draft`. */
    reset(draft) {
      keepDraft(getState().name, null);
      setState({ draft, resumed: false, attempts: 0 });
    },
  });
}
