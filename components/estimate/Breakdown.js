import { breakdownOf } from '../../rules/pricing/breakdown';
import { Rule } from '../common/layout';
import { LineItem } from '../common/LineItem';

/** The same lines on the form and on the job. */
export function Breakdown({ job, price }) {
  const { media, labor, travel, subtotal, markup, tax, total } = breakdownOf(job, price);
  return (
    <>
      <LineItem {...media} />
      <LineItem {...labor} />
      <LineItem {...travel} />
      <Rule />
      <LineItem {...subtotal} />
      <LineItem {...markup} />
      <LineItem {...tax} />
      <Rule />
      <LineItem large {...total} />
    </>
  );
}
