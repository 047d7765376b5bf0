import { HAS_JOBS } from '../rules/job/steps';
import { refuseUnless } from '../rules/refusal';
import { dialable, phoneDigits } from '../rules/text/phone';
import { searchText, searchWords } from '../rules/text/search';
import { editRecord } from './records';
import { findRecord } from './rows';

export const UNKNOWN_CUSTOMER = {
  name: 'Unknown customer',
  email: null,
  phone: null,
  billingAddress: null,
};

/** A customer with jobs stays, even if another phone deleted it before hearing of them. */
export function searchCustomers(sql, text, limit) {
  const words = searchWords(text);
  return sql.all(
    `SELECT id, name, contact FROM customerList
     WHERE ${words.map(() => 'instr(search, ?) AND').join(' ')}
       (NOT deleted OR EXISTS (SELECT 1 FROM jobList WHERE customerId = customerList.id))
     ORDER BY search LIMIT ?`,
    ...words,
    limit,
  );
}

/** A customer with this name, email or phone, if there is one. */
export const findSameCustomer = (sql, name, email, phone) =>
  sql.first(
    `SELECT id, name, contact FROM customerList
     WHERE NOT deleted AND (plainName = ? OR email = ? OR phone = ?) LIMIT 1`,
    searchText(name.trim().replace(/\s+/g, ' ')),
    email.trim().toLowerCase(),
    phoneDigits(dialable(phone)) || null,
  );

/** The customer's latest job that has a site, or else their latest. */
export async function lastJobOf(sql, customerId) {
  // CROSS makes SQLite start from this customer's jobs. Left to itself, it reads every job.
  const row = await sql.first(
    `SELECT jobList.id FROM jobList CROSS JOIN record ON entity = 'job' AND record.id = jobList.id
     WHERE jobList.customerId = ?
     ORDER BY coalesce(nullif(payload ->> 'siteAddress', ''), payload ->> 'lat') IS NULL, createdAt DESC
     LIMIT 1`,
    customerId,
  );
  return row && findRecord(sql, 'job', row.id);
}

export const hasJobs = async (sql, id) =>
  Boolean(await sql.first('SELECT 1 FROM jobList WHERE customerId = ? LIMIT 1', id));

export async function removeCustomer(sql, id) {
  refuseUnless(!(await hasJobs(sql, id)), HAS_JOBS);
  await editRecord(sql, 'customer', id, { deleted: true });
}
