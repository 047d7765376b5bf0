import { useEffect, useState } from 'react';
import { optionalText } from '../../rules/form/fieldReaders';
import { keepDraft, readDraft } from '../../store/drafts';
import { editJob } from '../../store/jobs';
import { TextField } from '../common/fields/TextField';
import { Tip } from '../common/Tip';
import { showFailure } from '../common/Toasts';

const readNotes = optionalText('page');

/** Saved on each keystroke. Text that is too long to save is kept as a draft until it is cut down. */
export function Notes({ job }) {
  const draftName = `notes:${job.id}`;
  const [typed, setTyped] = useState({ text: '', written: [] });
  const { error } = readNotes(typed.text);
  // The job trails the typing. Notes that were not written here came from another phone, and must be seen.
  const isOwn = typed.written.includes(job.notes);

  useEffect(() => {
    readDraft(draftName).then((text) => text && setTyped({ text, written: [] }));
  }, [draftName]);

  function type(text) {
    const { value, error: tooLong } = readNotes(text);
    const earlier = isOwn ? typed.written.slice(typed.written.indexOf(job.notes)) : [job.notes];
    setTyped({ text, written: [...earlier, value] });
    if (tooLong || error) keepDraft(draftName, tooLong ? text : null);
    if (!tooLong) editJob(job.id, { notes: value }).catch(showFailure);
  }

  return (
    <>
      <TextField
        multiline
        label="Notes"
        hint={!error && 'Saved as you type. Only you see these.'}
        value={isOwn || error ? typed.text : (job.notes ?? '')}
        onChange={type}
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
