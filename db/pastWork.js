// What earlier jobs can tell the estimate being typed.
import { keptRateId } from '../rules/pricing/settings';
import { JOBS_BEHIND_A_RATE, LEARNED_RATES } from '../rules/pricing/suggestRates';
import { searchWords } from '../rules/text/search';

const MOST_OFFERED = 4;

/** The latest use of each extra or named surface whose name has these words, newest first. */
export async function searchPastLines(sql, kind, text) {
  const words = searchWords(text);
  // Beside max(), SQLite takes the other columns from the row that holds it.
  const rows = await sql.all(
    `SELECT line FROM pastLine JOIN (
       SELECT jobId, kind, name, max(usedAt) AS latest FROM pastLine
       WHERE kind = ? ${words.map(() => 'AND instr(name, ?)').join(' ')}
       GROUP BY name ORDER BY latest DESC LIMIT ?
     ) USING (jobId, kind, name) ORDER BY latest DESC, name`,
    kind,
    ...words,
    MOST_OFFERED,
  );
  return rows.map(({ line }) => JSON.parse(line));
}

/** The latest finished jobs behind each rate, for a surface's choices. */
export async function readLikeJobs(sql, choices) {
  const jobs = {};
  for (const [key, { kind }] of Object.entries(LEARNED_RATES)) {
    jobs[key] = await sql.all(
      `SELECT likeJob.*, customerList.name AS customer
       FROM likeJob LEFT JOIN customerList ON customerList.id = likeJob.customerId
       WHERE likeWork = ? ORDER BY completedDate DESC, jobId DESC LIMIT ?`,
      keptRateId(kind, choices),
      JOBS_BEHIND_A_RATE,
    );
  }
  return { choices, jobs };
}

export async function countPresetUses(sql) {
  const rows = await sql.all(
    "SELECT name, count(*) AS uses FROM pastLine WHERE kind = 'preset' GROUP BY name",
  );
  return Object.fromEntries(rows.map(({ name, uses }) => [name, uses]));
}
