import { useEffect, useState } from 'react';
import { optionalText } from '../../rules/fields';
import { keepDraft, readDraft } from '../../store/drafts';
import { editJob } from '../../store/jobs';
import { Field } from '../common/Field';
import { Tip } from '../common/Tip';
import { showFailure } from '../common/Toasts';

const readNotes = optionalText('page');

/** Saved on each keystroke. Text that is too long to save is kept as a draft until it is cut down. */
export function Notes({ job }) {
  const draftName = `notes:${job.id}`;
  const stored = job.notes ?? '';
  const [typed, setTyped] = useState(null);
  const [editing, setEditing] = useState(false);
  const [lastStored, setLastStored] = useState(stored);
  const error = typed !== null && readNotes(typed).error;

  // Another phone's notes show as they arrive, but never under the owner's fingers.
  if (stored !== lastStored) {
    setLastStored(stored);
    if (!editing && !error) setTyped(null);
  }

  useEffect(() => {
    readDraft(draftName).then((draft) => draft && setTyped(draft));
  }, [draftName]);

  function type(text) {
    const { value, error: tooLong } = readNotes(text);
    setTyped(text);
    setEditing(true);
    if (tooLong || error) keepDraft(draftName, tooLong ? text : null);
    if (!tooLong) editJob(job.id, { notes: value }).catch(showFailure);
  }

  return (
    <>
      <Field
        multiline
        label="Notes"
        hint={!error && 'Saved as you type. Only you see these.'}
        value={typed ?? stored}
        onChange={type}
        onLeave={() => setEditing(false)}
      />
      {error && (
        <Tip
          tone="bad"
          icon="alert-circle"
          lines={['These notes are not on the job yet.', error]}
        />
      )}
    </>
  );
}
