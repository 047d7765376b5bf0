import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Page } from '../../components/common/Page';
import { DraftNotice } from '../../components/common/DraftNotice';
import { Tip } from '../../components/common/Tip';
import { showFailure } from '../../components/common/Toasts';
import { useLeaveGuard } from '../../components/common/useLeaveGuard';
import { AreaPanel } from '../../components/estimate/AreaPanel';
import { CustomerPanel } from '../../components/estimate/CustomerPanel';
import { MediaPanel } from '../../components/estimate/MediaPanel';
import { PresetPanel } from '../../components/estimate/PresetPanel';
import { PricePanel } from '../../components/estimate/PricePanel';
import { SitePanel } from '../../components/estimate/SitePanel';
import { SurfacePanels } from '../../components/estimate/SurfacePanels';
import { Reading, TotalBar } from '../../components/estimate/TotalBar';
import { useFormFields, useQuote } from '../../hooks/useEstimateForm';
import { formatLoad } from '../../rules/pricing/breakdown';
import { formatMoney } from '../../rules/text/format';
import { stillNeeded, rateChanges } from '../../rules/form/readEstimate';
import {
  discardEstimate,
  hasUnsavedEdit,
  openEstimate,
  saveEstimate,
  startOver,
  takeLocation,
  useEstimate,
} from '../../store/estimate';
import { useSettings } from '../../store/settings';

const OPEN_JOB = (navigation, jobId) => navigation.replace('Job', { jobId });

function LiveTotal() {
  const { price, errors } = useQuote();
  const form = useFormFields('area');
  return (
    <Reading
      label="Live total"
      caption={price && formatLoad(price)}
      figure={price && formatMoney(price.total)}
      waitingFor={!price && stillNeeded(form, errors)}
    />
  );
}

function Notices() {
  const settings = useSettings();
  const before = useEstimate((estimate) => estimate.before);
  const resumed = useEstimate((estimate) => estimate.resumed);
  const changes = before && rateChanges(before, settings);
  return (
    <>
      {resumed && <DraftNotice onStartOver={() => startOver().then(locateIfUsual)} />}
      {changes && (
        <Tip
          icon="swap-vertical"
          lines={['Rates have changed since this was saved.', ...changes]}
        />
      )}
    </>
  );
}

function locateIfUsual(isBlank) {
  if (isBlank && useSettings.getState().business.locationMode === 'gps')
    takeLocation({ unasked: true }).catch(showFailure);
}

/** Params: none for a new estimate, `editId` to edit a Draft, or `copyId` to duplicate a job. */
export function EstimateScreen({ route }) {
  const { editId, copyId } = route.params ?? {};
  const [opened, setOpened] = useState(false);
  const attempts = useEstimate((estimate) => estimate.attempts);
  const areaInput = useRef(null);
  const priceInput = useRef(null);
  const title = editId ? 'Edit estimate' : 'New estimate';

  useEffect(() => {
    openEstimate({ editId, copyId }).then((isBlank) => {
      setOpened(true);
      locateIfUsual(isBlank);
    }, showFailure);
  }, [editId, copyId]);

  // A new estimate needs no question: it waits as it was left.
  const { saveThen, question } = useLeaveGuard({
    isDirty: useEstimate(hasUnsavedEdit),
    discard: discardEstimate,
    save() {
      Keyboard.dismiss();
      return saveEstimate();
    },
  });
  const save = () => saveThen(editId ? undefined : OPEN_JOB);

  // An area kept from last time is likely another job's, so typing replaces it too.
  function offerArea() {
    const { form, resumed } = useEstimate.getState();
    if (resumed || !form.area) areaInput.current.focus();
  }

  if (!opened) return <Page title={title} />;
  const footer = (
    <TotalBar actionTitle="Save" onAction={save}>
      <LiveTotal />
    </TotalBar>
  );
  return (
    <Page title={title} attempts={attempts} footer={footer}>
      <Notices />
      <CustomerPanel />
      <PresetPanel onPicked={offerArea} />
      <AreaPanel inputRef={areaInput} onDone={() => priceInput.current?.focus()} />
      <MediaPanel priceRef={priceInput} />
      <SurfacePanels />
      <PricePanel />
      <SitePanel />
      {question}
    </Page>
  );
}
