import { breakdownOf } from '../../rules/pricing/breakdown';
import { Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';

/** The same lines on the form and on the job. */
export function Breakdown({ job, price }) {
  const { media, labor, travel, subtotal, markup, tax, total } = breakdownOf(job, price);
  return (
    <>
      <LineItem {...media} />
      <LineItem {...labor} />
      <LineItem {...travel} />
      <Separator />
      <LineItem {...subtotal} />
      <LineItem {...markup} />
      <LineItem {...tax} />
      <Separator />
      <LineItem large {...total} />
    </>
  );
}
