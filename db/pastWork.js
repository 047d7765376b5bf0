// What earlier jobs can tell the estimate being typed.
import { JOBS_BEHIND_A_RATE } from '../rules/pricing/suggestRates';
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

const latestWith = (sql, figure, where, ...params) =>
  sql.all(
    `SELECT likeJob.*, customerList.name AS customer
     FROM likeJob LEFT JOIN customerList ON customerList.id = likeJob.customerId
     WHERE ${figure} IS NOT NULL AND ${where} ORDER BY completedDate DESC, jobId DESC LIMIT ?`,
    ...params,
    JOBS_BEHIND_A_RATE,
  );

/** The jobs behind each rate. As with a kept rate, complexity bears on production alone. */
export async function readLikeJobs(sql, mediaTypeId, condition, complexity) {
  const alike = 'mediaTypeId = ? AND condition = ?';
  return {
    choices: { mediaTypeId, condition, complexity },
    jobs: {
      productionRate: await latestWith(
        sql,
        'blastHours',
        `${alike} AND complexity = ?`,
        mediaTypeId,
        condition,
        complexity,
      ),
      consumptionRate: await latestWith(sql, 'mediaUsedLb', alike, mediaTypeId, condition),
    },
  };
}
