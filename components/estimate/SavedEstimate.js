import { measure, SHAPES } from '../../rules/pricing/measure';
import { linesOf } from '../../rules/pricing/storedPrice';
import { formatArea, joinWithDots } from '../../rules/text/format';
import { COMPLEXITIES, CONDITIONS } from '../../rules/trade';
import { AppText } from '../common/AppText';
import { Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Breakdown } from './Breakdown';

function Measurements({ job }) {
  const { parts, areaSqft } = measure(job.shapes);
  if (areaSqft !== job.areaSqft) return null;
  return job.shapes.map(({ kind, takeAway }, index) => (
    <LineItem
      key={index}
      label={SHAPES[kind].label}
      amount={`${takeAway ? '−' : ''}${formatArea(parts[index].areaSqft)}`}
      working={parts[index].working}
    />
  ));
}

/** A saved job's work and its stored lines. */
export function SavedEstimate({ job }) {
  return (
    <>
      {Boolean(job.description) && <AppText>{job.description}</AppText>}
      <AppText quiet>
        {joinWithDots(
          `${CONDITIONS[job.condition]} coating`,
          `${COMPLEXITIES[job.complexity]} surface`,
        )}
      </AppText>
      <Measurements job={job} />
      <Separator />
      <Breakdown job={job} price={linesOf(job)} />
    </>
  );
}
