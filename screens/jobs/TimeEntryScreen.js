import { AskingButton } from '../../components/common/Dialog';
import { DayField } from '../../components/common/fields/DayField';
import { SelectField } from '../../components/common/fields/SelectField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { useTimeEntryForm } from '../../hooks/useTimeEntryForm';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { workerChoices } from '../../rules/job/crew';
import { timeChoices } from '../../rules/form/timeEntryForm';
import { dayOf } from '../../rules/text/days';
import { removeTimeEntry } from '../../store/jobs';

function TimeField({ value, ...field }) {
  return (
    <SelectField
      placeholder="Choose a time"
      options={timeChoices(value)}
      value={value}
      {...field}
    />
  );
}

/** Params: `jobId`, and `entryId` to correct an entry rather than add one. */
export function TimeEntryScreen({ route }) {
  const { jobId, entryId } = route.params;
  const { crew, timeEntries } = useThread(jobId) ?? {};
  const now = useNow();
  const today = dayOf(now);
  const form = useTimeEntryForm(jobId, entryId, timeEntries, now);

  // Most work stops on the day it starts, so the second day follows the first until it is set apart.
  function moveStartDay(field, day) {
    if (field('endDay').value === field('startDay').value) field('endDay').onChange(day);
    field('startDay').onChange(day);
  }

  return (
    <FormPage title={entryId ? 'Edit time' : 'Add time'} form={form}>
      {(field, leave) => (
        <>
          <Panel>
            <SelectField
              label="Worker"
              options={workerChoices(crew, field('worker').value)}
              {...field('worker')}
            />
            <DayField
              label="Started on"
              today={today}
              {...field('startDay')}
              onChange={(day) => moveStartDay(field, day)}
            />
            <TimeField label="Started at" {...field('startTime')} />
            <DayField label="Stopped on" today={today} {...field('endDay')} />
            <TimeField
              label="Stopped at"
              hint={field('isRunning').value && 'With no time here, the timer goes on running.'}
              {...field('endTime')}
            />
          </Panel>
          {entryId && (
            <AskingButton
              look="danger"
              icon="trash-outline"
              title="Remove this time"
              question="Remove this time?"
              message="It no longer counts toward the job."
              answer="Remove"
              onPress={() => removeTimeEntry(jobId, entryId).then(() => leave())}
            />
          )}
        </>
      )}
    </FormPage>
  );
}
