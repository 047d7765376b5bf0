import { BUSINESS_ID } from '../rules/pricing/settings';
import { KINDS } from '../rules/records/kinds/index';
import { findRecord } from './rows';

/** The numbers that the next estimate and invoice will get, as far as this phone knows, by the business's field for each. */
export async function readNextNumbers(sql) {
  const business = await findRecord(sql, 'business', BUSINESS_ID);
  const next = {};
  for (const [entity, { firstNumber }] of Object.entries(KINDS)) {
    if (!firstNumber) continue;
    const { last } = await sql.first(
      'SELECT max(number) AS last FROM record WHERE entity = ?',
      entity,
    );
    next[firstNumber] = Math.max(business[firstNumber], last + 1);
  }
  return next;
}
