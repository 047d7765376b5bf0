import { mapValues } from '../rules/objects';
import { readDocumentQuery, searchWords } from '../rules/text/search';
import { JOB_FILTERS } from '../rules/job/filters';
import { BOOKED_STAGES } from '../rules/job/steps';
import { OPEN_STAGES } from '../rules/job/today';
import { UNKNOWN_CUSTOMER } from './customers';

export const CARD_TOPICS = ['job', 'invoice', 'payment', 'customer'];

const placeholders = (values) => values.map(() => '?').join();

// One row of JSON comes back, since it is each row, not each byte, that is slow to cross from SQLite.
async function selectCards(sql, clause, params) {
  const { cards } = await sql.first(
    `SELECT '[' || coalesce(group_concat(pair), '') || ']' AS cards FROM (
       SELECT '[' || card || ',' || json_quote((SELECT name FROM customerList WHERE id = customerId)) || ']' AS pair
       FROM jobList ${clause})`,
    ...params,
  );
  return JSON.parse(cards).map(([card, name]) => ({
    ...card,
    customerName: name ?? UNKNOWN_CUSTOMER.name,
  }));
}

const cardsIn = (sql, stages) =>
  selectCards(sql, `WHERE stage IN (${placeholders(stages)})`, stages);

export const openJobCards = (sql) => cardsIn(sql, OPEN_STAGES);

/** Those with a date, soonest first. */
export const bookedJobCards = async (sql) =>
  (await cardsIn(sql, BOOKED_STAGES))
    .filter(({ scheduledDate }) => scheduledDate)
    .sort((a, b) => Date.parse(a.scheduledDate) - Date.parse(b.scheduledDate));

function namedClauses({ kinds, number, idStart }) {
  if (idStart) return [['id BETWEEN ? AND ?', idStart, `${idStart}~`]];
  return kinds.map((kind) => [`${kind === 'invoice' ? 'invoiceNumber' : 'number'} = ?`, number]);
}

/** Newest first, after the job whose number or label is what was typed. */
export async function searchJobCards(sql, text, filter, limit) {
  const words = searchWords(text);
  const stages = JOB_FILTERS[filter].stages ?? [];
  const inStage = stages.length > 0 ? `stage IN (${placeholders(stages)})` : 'true';
  const hasWord =
    'AND (instr(search, ?) OR +customerId IN (SELECT id FROM customerList WHERE instr(search, ?)))';
  const byAge = words.length > 0 ? 'INDEXED BY jobListByAge' : '';
  const matches = await selectCards(
    sql,
    `${byAge} WHERE ${inStage} ${words.map(() => hasWord).join(' ')} ORDER BY createdAt DESC LIMIT ?`,
    [...stages, ...words.flatMap((word) => [word, word]), limit],
  );
  const named = readDocumentQuery(text);
  if (!named) return matches;
  const exact = [];
  for (const [isNamed, ...names] of namedClauses(named))
    exact.push(
      ...(await selectCards(sql, `WHERE ${inStage} AND ${isNamed}`, [...stages, ...names])),
    );
  return [...new Map([...exact, ...matches].map((card) => [card.id, card])).values()];
}

export const jobCardsOfCustomer = (sql, customerId, limit) =>
  selectCards(sql, 'WHERE customerId = ? ORDER BY createdAt DESC LIMIT ?', [customerId, limit]);

/** How many jobs each of the Jobs tab's filters holds, and how many estimates are `awaiting` an answer. */
export async function countJobs(sql) {
  const rows = await sql.all('SELECT stage, count(*) AS count FROM jobList GROUP BY stage');
  const countIn = ({ stages }) =>
    rows
      .filter(({ stage }) => !stages || stages.includes(stage))
      .reduce((sum, { count }) => sum + count, 0);
  return { ...mapValues(JOB_FILTERS, countIn), awaiting: countIn({ stages: ['sent'] }) };
}
