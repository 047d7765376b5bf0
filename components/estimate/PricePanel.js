import { memo, useDeferredValue, useState } from 'react';
import { useFormErrors, useFormFields, useQuote } from '../../hooks/useEstimateForm';
import { Button } from '../common/Button';
import { Separator } from '../common/layout';
import { Panel } from '../common/Panel';
import { AppText } from '../common/AppText';
import { ADJUSTABLE, MarkupStepper, RateAdjustment } from './Adjustments';
import { Breakdown } from './Breakdown';

const Lines = memo(Breakdown);

function LiveBreakdown() {
  const quote = useQuote();
  // The total bar paints first, and the lines follow in the next frame.
  const { job, price } = useDeferredValue(quote);
  return quote.price && price ? (
    <Lines job={job} price={price} />
  ) : (
    <AppText quiet>Each line and its working will show here.</AppText>
  );
}

export function PricePanel() {
  const { adjusted } = useFormFields('adjusted');
  const [open, setOpen] = useState(() => ADJUSTABLE.some((rate) => rate in adjusted));
  // A rate that is wrong must not be out of sight.
  const hasError = Object.values(useFormErrors(...ADJUSTABLE)).some(Boolean);

  // The fields come first, so that lines which come and go never move the one being typed in.
  return (
    <Panel
      icon="pricetag"
      title="Price"
      aside={
        <Button
          look="link"
          title={open ? 'Hide rates' : 'Adjust rates'}
          onPress={() => setOpen(!open || hasError)}
        />
      }
    >
      {open && <AppText quiet>Changes here are for this estimate only.</AppText>}
      {open && ADJUSTABLE.map((rate) => <RateAdjustment key={rate} rate={rate} />)}
      <MarkupStepper />
      <Separator />
      <LiveBreakdown />
    </Panel>
  );
}
