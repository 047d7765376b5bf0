import { useNotesForm } from '../../hooks/useNotesForm';
import { TextField } from '../common/fields/TextField';
import { Tip } from '../common/Tip';
import { showFailure } from '../common/Toasts';

/** Text that is too long to save is kept as a draft until it is cut down. */
export function Notes({ job }) {
  const { error, ...field } = useNotesForm(job, showFailure);
  return (
    <>
      <TextField
        multiline
        label="Notes"
        hint={!error && 'Saved as you type. Only you see these.'}
        {...field}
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
