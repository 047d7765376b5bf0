import { Fragment } from 'react';
import { surfaceTitle } from '../../rules/form/surfaceForm';
import { measure, SHAPES } from '../../rules/pricing/measure';
import { formatCombination } from '../../rules/pricing/rateLabels';
import { formatArea, formatNumber, joinWithDots } from '../../rules/text/format';
import { mediaName } from '../../rules/trade';
import { AppText } from '../common/AppText';
import { Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Breakdown } from './Breakdown';

function Measurements({ surface }) {
  const { parts, areaSqft } = measure(surface.shapes);
  if (areaSqft !== surface.areaSqft) return null;
  return surface.shapes.map(({ kind, takeAway }, index) => (
    <LineItem
      minor
      key={index}
      label={SHAPES[kind].label}
      amount={`${takeAway ? '−' : ''}${formatArea(parts[index].areaSqft)}`}
      working={parts[index].working}
    />
  ));
}

/** A saved job's work and its stored lines. */
export function SavedEstimate({ job }) {
  const { surfaces, lines: price } = job;
  const isAlone = surfaces.length === 1;
  return (
    <>
      {Boolean(job.description) && <AppText>{job.description}</AppText>}
      {surfaces.map((surface, index) => (
        <Fragment key={surface.id}>
          <LineItem
            label={isAlone ? (surface.name ?? 'Surface') : surfaceTitle(surface, index)}
            amount={formatArea(surface.areaSqft)}
            working={joinWithDots(
              formatCombination(mediaName(surface.mediaTypeId, surface.mediaName), surface),
              !isAlone && `${formatNumber(price.surfaces[index].hours)} h`,
            )}
          />
          <Measurements surface={surface} />
        </Fragment>
      ))}
      {surfaces.length > 0 && <Separator />}
      <Breakdown job={job} />
    </>
  );
}
