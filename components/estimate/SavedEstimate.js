import { Fragment, memo } from 'react';
import { detailsInWords } from '../../rules/form/details';
import { optionRole } from '../../rules/form/summaries';
import { optionInWords } from '../../rules/job/offer';
import { isAccepted } from '../../rules/job/steps';
import { billOf, workloadOf } from '../../rules/pricing/bill';
import { surfaceTitle } from '../../rules/pricing/surface';
import { measure, SHAPES } from '../../rules/pricing/measure';
import { formatCombination } from '../../rules/pricing/rateLabels';
import { formatArea, formatMoney, formatNumber, joinWithDots } from '../../rules/text/format';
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

const workOn = (surface) =>
  formatCombination(mediaName(surface.mediaTypeId, surface.mediaName), surface);

function Options({ job, options }) {
  return (
    <>
      <AppText as="heading" role="heading">
        On offer, before tax
      </AppText>
      {options.map(({ id, name, amount, surface }) => (
        <LineItem
          key={id}
          label={name}
          amount={optionInWords(amount)}
          working={
            surface &&
            joinWithDots(
              optionRole(job.surfaces, surface),
              formatArea(surface.areaSqft),
              formatCombination(null, { ...surface, finish: null }),
            )
          }
        />
      ))}
    </>
  );
}

/** A saved job's work and its stored lines. Once it is accepted, options that were not taken are left out. */
export const SavedEstimate = memo(function SavedEstimate({ job }) {
  const { surfaces } = workloadOf(job);
  const bill = billOf(job);
  const isAlone = surfaces.length === 1;
  const details = detailsInWords({ ...job, title: null });
  const position = (id) => job.surfaces.findIndex((surface) => surface.id === id);
  const shareOf = (id) => bill.surfaces.find((surface) => surface.id === id)?.amount;
  return (
    <>
      {Boolean(job.description) && <AppText>{job.description}</AppText>}
      {Boolean(details) && <AppText quiet>{details}</AppText>}
      {surfaces.map((surface) => (
        <Fragment key={surface.id}>
          <LineItem
            label={
              isAlone ? (surface.name ?? 'Surface') : surfaceTitle(surface, position(surface.id))
            }
            amount={formatArea(surface.areaSqft)}
            working={joinWithDots(
              workOn(surface),
              !isAlone && `${formatNumber(surface.hours)} h`,
              shareOf(surface.id) !== undefined && formatMoney(shareOf(surface.id)),
            )}
          />
          <Measurements surface={surface} />
        </Fragment>
      ))}
      {surfaces.length > 0 && <Separator />}
      <Breakdown job={job} />
      {!isAccepted(job) && bill.options.length > 0 && <Options job={job} options={bill.options} />}
    </>
  );
});
