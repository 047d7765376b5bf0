import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Page } from '../../components/common/Page';
import { Resumed } from '../../components/common/Resumed';
import { Tip } from '../../components/common/Tip';
import { showFailure } from '../../components/common/Toasts';
import { AreaPanel } from '../../components/estimate/AreaPanel';
import { CustomerPanel } from '../../components/estimate/CustomerPanel';
import { MediaPanel } from '../../components/estimate/MediaPanel';
import { PresetPanel } from '../../components/estimate/PresetPanel';
import { PricePanel } from '../../components/estimate/PricePanel';
import { SitePanel } from '../../components/estimate/SitePanel';
import { SurfacePanels } from '../../components/estimate/SurfacePanels';
import { TotalBar } from '../../components/estimate/TotalBar';
import { useFormFields, useQuote } from '../../hooks/useEstimateForm';
import { formatLoad } from '../../rules/breakdown';
import { formatMoney } from '../../rules/format';
import { nextStep, rateChanges } from '../../rules/quote';
import {
  openEstimate,
  saveEstimate,
  startOver,
  takeLocation,
  useEstimate,
} from '../../store/estimate';
import { useSettings } from '../../store/settings';

function LiveTotal({ onSave }) {
  const { price, errors } = useQuote();
  const form = useFormFields('area');
  return (
    <TotalBar
      label="Live total"
      caption={price && formatLoad(price)}
      figure={price && formatMoney(price.total)}
      waitingFor={!price && nextStep(form, errors)}
      actionTitle="Save"
      onAction={onSave}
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
      {resumed && <Resumed onStartOver={() => startOver().then(locateIfUsual)} />}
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
export function EstimateScreen({ navigation, route }) {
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

  async function save() {
    const jobId = await saveEstimate();
    Keyboard.dismiss();
    if (jobId && editId) navigation.goBack();
    else if (jobId) navigation.replace('Job', { jobId });
  }

  if (!opened) return <Page title={title} />;
  return (
    <Page title={title} attempts={attempts} footer={<LiveTotal onSave={save} />}>
      <Notices />
      <CustomerPanel />
      <PresetPanel onPicked={() => useEstimate.getState().form.area || areaInput.current.focus()} />
      <AreaPanel inputRef={areaInput} onDone={() => priceInput.current?.focus()} />
      <MediaPanel priceRef={priceInput} />
      <SurfacePanels />
      <PricePanel />
      <SitePanel />
    </Page>
  );
}
