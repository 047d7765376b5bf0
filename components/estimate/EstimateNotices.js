import { useSettledQuote } from '../../hooks/useEstimateForm';
import { rateNotice } from '../../rules/form/rateNotice';
import { useEstimate } from '../../store/estimate';
import { DraftNotice } from '../common/DraftNotice';
import { Tip } from '../common/Tip';

function RateNotice({ job }) {
  const { form, settings } = useSettledQuote();
  const lines = rateNotice(job, form, settings);
  return (
    lines && (
      <Tip icon="swap-vertical" lines={['Rates have changed since this was saved.', ...lines]} />
    )
  );
}

export function EstimateNotices({ onStartOver }) {
  const before = useEstimate(({ draft }) => draft.before);
  const clashes = useEstimate(({ draft }) => draft.clashes);
  const resumed = useEstimate((estimate) => estimate.resumed);
  return (
    <>
      {resumed && <DraftNotice onStartOver={onStartOver} />}
      {clashes?.length > 0 && (
        <Tip
          icon="phone-portrait"
          lines={['Another phone changed this too. Save keeps yours.', ...clashes]}
        />
      )}
      {before && <RateNotice job={before} />}
    </>
  );
}
