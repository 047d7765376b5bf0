// Half-typed forms, written on each keystroke so that they outlive the app.
import { readMemo, writeMemo } from '../db/memos';
import { currentAccount } from './session';

const keyOf = (form) => `draft:${form}`;

// The latest text of each form whose write has yet to start. Keystrokes that outrun the disk share one.
const unwritten = new Map();

export const readDraft = (form) => currentAccount().db.read(readMemo, keyOf(form));

/** Null discards it. */
export function keepDraft(form, draft) {
  const waiting = unwritten.has(form);
  unwritten.set(form, draft);
  if (waiting) return;
  currentAccount()
    .db.write((sql) => {
      const latest = unwritten.get(form);
      unwritten.delete(form);
      return writeMemo(sql, keyOf(form), latest);
    })
    .catch((error) => {
      // The form still holds the text, and Save reports a disk that stays full.
      unwritten.delete(form);
      console.error(error);
    });
}

/** Saves and drops the draft in one transaction, so that a crash leaves exactly one of them. */
export const saveOverDraft = (form, save) =>
  currentAccount().db.write(async (sql) => {
    await save(sql);
    await writeMemo(sql, keyOf(form), null);
  });
