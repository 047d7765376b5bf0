import { Fragment, useDeferredValue, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { showFailure } from '../../components/common/Toasts';
import { useLeaveGuard } from '../../components/common/useLeaveGuard';
import { CustomerPanel } from '../../components/estimate/CustomerPanel';
import { EstimateNotices } from '../../components/estimate/EstimateNotices';
import { Extras } from '../../components/estimate/Extras';
import { LeadPanel } from '../../components/estimate/LeadPanel';
import { PresetPanel } from '../../components/estimate/PresetPanel';
import { PricePanel } from '../../components/estimate/PricePanel';
import { SitePanel } from '../../components/estimate/SitePanel';
import { Surfaces } from '../../components/estimate/Surfaces';
import { Reading, TotalBar } from '../../components/estimate/TotalBar';
import { useForm } from '../../hooks/useEstimateForm';
import { quote } from '../../rules/form/quote';
import { isSurfaceAside } from '../../rules/form/summaries';
import { areaOf } from '../../rules/form/surfaceForm';
import { totalCaption } from '../../rules/pricing/breakdown';
import { formatMoney } from '../../rules/text/format';
import {
  addExtra,
  addSurface,
  currentForm,
  discardEstimate,
  hasUnsavedEdit,
  locateIfUsual,
  openEstimate,
  openSurface,
  saveEstimate,
  startOver,
  useEstimate,
} from '../../store/estimate';
import { useSettings } from '../../store/settings';

const OPEN_JOB = (navigation, jobId) => navigation.replace('Job', { jobId });

function LiveTotal() {
  const { job, price, needed } = useForm(quote);
  return (
    <Reading
      label="Live total"
      caption={price && totalCaption(job, price)}
      figure={price && formatMoney(price.total)}
      waitingFor={needed}
    />
  );
}

/** Apart from the form, so that the first keystroke of an edit does not redraw all of it. */
function SaveBar({ isEdit }) {
  // A new estimate needs no question: it waits as it was left.
  const { saveThen, question } = useLeaveGuard({
    isDirty: useEstimate(hasUnsavedEdit),
    discard: discardEstimate,
    save() {
      Keyboard.dismiss();
      return saveEstimate();
    },
  });
  return (
    <>
      <TotalBar actionTitle="Save" onAction={() => saveThen(isEdit ? undefined : OPEN_JOB)}>
        <LiveTotal />
      </TotalBar>
      {question}
    </>
  );
}

/** These start below the first screen, so the form shows without waiting for them. */
function LowerPanels() {
  const isDrawn = useDeferredValue(true, false);
  return (
    isDrawn && (
      <>
        <PricePanel />
        <SitePanel />
      </>
    )
  );
}

/** Params: none for a new estimate, `editId` to edit a Draft, or `copyId` to duplicate a job. */
export function EstimateScreen({ route }) {
  const { editId, copyId } = route.params ?? {};
  const [openings, setOpenings] = useState(0);
  const [areaOffers, setAreaOffers] = useState(0);
  const attempts = useEstimate((estimate) => estimate.attempts);
  const areaInput = useRef(null);
  const title = editId ? 'Edit estimate' : 'New estimate';

  function opened(isBlank) {
    setOpenings((count) => count + 1);
    if (isBlank) locateIfUsual().catch(showFailure);
  }

  useEffect(() => {
    openEstimate({ editId, copyId }).then(opened, showFailure);
  }, [editId, copyId]);

  // After the draw, since a preset may bring a surface of its own.
  useEffect(() => {
    if (areaOffers > 0) areaInput.current?.focus();
  }, [areaOffers]);

  // An area kept from last time is likely another job's, so typing replaces it too.
  function offerArea() {
    const form = currentForm();
    const { surfaces } = form;
    const isLeftOver = useEstimate.getState().resumed && surfaces.length === 1;
    const wanting = surfaces.find(
      (surface) => !surface.insteadOf && (isLeftOver || !areaOf(surface)),
    );
    const id = isSurfaceAside(form, useSettings.getState()) ? null : (wanting?.id ?? null);
    openSurface(id);
    if (id) setAreaOffers((count) => count + 1);
  }

  if (openings === 0) return <Page title={title} />;
  return (
    <Page title={title} attempts={attempts} footer={<SaveBar isEdit={Boolean(editId)} />}>
      <Fragment key={openings}>
        <EstimateNotices onStartOver={() => startOver().then(opened)} />
        <CustomerPanel />
        <PresetPanel onPicked={offerArea} />
        <Surfaces areaRef={areaInput} />
        <LeadPanel />
        <Extras />
        <Row wrap>
          <Button grow icon="add" title="Add surface" onPress={addSurface} />
          <Button grow icon="add" title="Add extra" onPress={addExtra} />
        </Row>
        <LowerPanels />
      </Fragment>
    </Page>
  );
}
