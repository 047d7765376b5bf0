// A job's notes have no Save. Each keystroke goes to a draft, which is one quick write, and the
// draft goes onto the job once the typing pauses.
import { editJob } from '../db/jobs';
import { findRecord } from '../db/rows';
import { NOTES_FORM } from '../rules/form/plainForms';
import { mergeLines } from '../rules/records/mergeLines';
import { createDraftStore, readDraftNames } from './drafts';

const PAUSE_MS = 600;
const PREFIX = 'notes:';

const isSaved = ({ notes, base }) => NOTES_FORM.notes(notes).value === base;

/** Its draft is null until something is typed. Then it is the `notes`, and the `base` they were typed over. */
export function createNotesStore(jobId, onFailure) {
  const name = PREFIX + jobId;
  const store = createDraftStore(isSaved, { name });
  const current = () => store.getState().draft;
  let timer;

  async function save() {
    const { value, error } = NOTES_FORM.notes(current().notes);
    if (error) return;
    await store.save(async (sql) => {
      const stored = (await findRecord(sql, 'job', jobId))?.notes;
      // Another phone's notes may have arrived while these were typed.
      const { base = stored } = current();
      await editJob(sql, jobId, { notes: mergeLines(base, stored, value) || null });
    });
    store.change({ ...current(), base: value });
  }

  return Object.assign(store, {
    /** Takes up what was being typed when the app was closed, unless typing has begun again. */
    async resume() {
      await store.open(name, (kept) => current() ?? kept);
      if (store.getState().resumed) await save().catch(onFailure);
    },
    type(notes, stored) {
      store.change({ base: stored, ...current(), notes });
      clearTimeout(timer);
      timer = setTimeout(() => isSaved(current()) || save().catch(onFailure), PAUSE_MS);
    },
    /** Once the typing is saved, any other notes on the job are another phone's, and show in its place. */
    follow(stored) {
      const draft = current();
      if (!draft || !isSaved(draft) || stored === draft.base) return;
      clearTimeout(timer);
      store.setState({ draft: null });
    },
  });
}

/** Puts on its job each note that the app was closed on, so that it syncs without being opened. */
export async function saveKeptNotes() {
  for (const name of await readDraftNames(PREFIX))
    await createNotesStore(name.slice(PREFIX.length), () => {}).resume();
}
