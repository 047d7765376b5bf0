import Papa from 'papaparse';
import { readBilledJobs } from '../../db/exports';
import { CSV_EXPORTS } from '../../rules/job/csv';

/** The rows of a bare phone's export, as a spreadsheet would read them. */
export async function exported(phone, name) {
  const csv = CSV_EXPORTS[name](await phone.db.read(readBilledJobs));
  return Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}
