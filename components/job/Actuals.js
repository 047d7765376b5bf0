import { useState } from 'react';
import { useActualsForm } from '../../hooks/useActualsForm';
import { actualsPromise } from '../../rules/form/actualsForm';
import { actualLines, estimatedFigures, timedBlastHours } from '../../rules/pricing/actuals';
import { bagsToLoad } from '../../rules/pricing/priceJob';
import { countOf, formatNumber, formatPounds } from '../../rules/text/format';
import { BAG_LB } from '../../rules/trade';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionCards } from '../common/fields/OptionCards';
import { TextField } from '../common/fields/TextField';
import { Row } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Panel } from '../common/Panel';
import { SaveJobAsPreset } from '../estimate/PresetSaving';

const UNITS = [
  { key: 'bag', title: `${BAG_LB} lb bags` },
  { key: 'lb', title: 'Pounds' },
];

function ActualsFields({ job, timed, field }) {
  const { blastHours, mediaUsedLb } = estimatedFigures(job);
  const hours = field('blastHours');
  const bags = countOf(bagsToLoad(mediaUsedLb), 'bag');
  return (
    <>
      <TextField
        kind="number"
        label="Blasting hours"
        unit="h"
        hint={blastHours > 0 && `Without setup. Estimated ${formatNumber(blastHours)} h.`}
        {...hours}
      />
      {timed && hours.value !== String(timed) && (
        <Button
          look="tinted"
          icon="timer-outline"
          title={`Use ${formatNumber(timed)} h from the timers`}
          onPress={() => hours.onChange(String(timed))}
        />
      )}
      <TextField
        kind="number"
        label="Media used"
        unit={field('usedIn').value === 'bag' ? 'bags' : 'lb'}
        hint={mediaUsedLb > 0 && `Estimated ${formatPounds(mediaUsedLb)}, or ${bags}.`}
        {...field('mediaUsed')}
      />
      <OptionCards pairs label="Media used in" options={UNITS} {...field('usedIn')} />
    </>
  );
}

/** Two optional figures of a completed job. Only those that the owner saves teach a rate. */
export function Actuals({ job, timeEntries, now }) {
  const form = useActualsForm(job);
  const [isEditing, setIsEditing] = useState(false);
  const lines = actualLines(job);

  async function save() {
    if (await form.save()) setIsEditing(false);
  }

  function cancel() {
    form.discard();
    setIsEditing(false);
  }

  return (
    <Panel icon="speedometer" title="How did it go?">
      {form && (isEditing || form.isDirty) ? (
        <>
          <ActualsFields
            job={job}
            timed={timedBlastHours(job, timeEntries, now)}
            field={form.field}
          />
          <Row wrap>
            <Button grow look="main" title="Save figures" onPress={save} />
            <Button grow title="Cancel" onPress={cancel} />
          </Row>
        </>
      ) : (
        <>
          {lines.map((line) => (
            <LineItem key={line.label} {...line} />
          ))}
          {lines.length === 0 && <AppText quiet>{actualsPromise(job)}</AppText>}
          <Button
            title={lines.length > 0 ? 'Change figures' : 'Add hours and media'}
            onPress={() => setIsEditing(true)}
          />
          <SaveJobAsPreset job={job} />
        </>
      )}
    </Panel>
  );
}
