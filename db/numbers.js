import { BUSINESS_ID } from '../rules/pricing/settings';
import { KINDS } from '../rules/records/kinds/index';
import { findRecord } from './rows';

/**
 * The `last` number that an estimate and an invoice were given, and the `next`, as far as this phone
 * knows. Each is by the business's field for it.
 */
export async function readNumbers(sql) {
  const business = await findRecord(sql, 'business', BUSINESS_ID);
  const numbers = { last: {}, next: {} };
  for (const [entity, { firstNumber }] of Object.entries(KINDS)) {
    if (!firstNumber) continue;
    const { last } = await sql.first(
      'SELECT ifnull(max(number), 0) AS last FROM record WHERE entity = ?',
      entity,
    );
    numbers.last[firstNumber] = last;
    numbers.next[firstNumber] = Math.max(business[firstNumber], last + 1);
  }
  return numbers;
}
