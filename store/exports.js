import { readBilledJobs } from '../db/exports';
import { CSV_EXPORTS } from '../rules/job/csv';
import { dayOf } from '../rules/text/days';
import { shareText } from '../services/device/share';
import { currentAccount } from './session';

/** `name` is 'invoices' or 'payments'. */
export async function exportCsv(name) {
  const csv = CSV_EXPORTS[name](await currentAccount().db.read(readBilledJobs));
  await shareText(`${name}-${dayOf(Date.now())}.csv`, csv, 'text/csv');
}
