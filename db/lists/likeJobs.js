// The finished jobs that can teach a rate: those of one surface, with a figure that the owner confirmed.
import { isCompleted } from '../../rules/job/steps';
import { pick } from '../../rules/objects';
import { teachingSurface } from '../../rules/pricing/actuals';
import { keptRateId } from '../../rules/pricing/settings';
import { LEARNED_RATES } from '../../rules/pricing/suggestRates';
import { replaceRowsOfJobs } from './rowsOfJobs';

function rowsOf(job) {
  const surface = isCompleted(job) && (job.blastHours || job.mediaUsedLb) && teachingSurface(job);
  if (!surface) return [];
  return Object.values(LEARNED_RATES)
    .filter(({ figure }) => job[figure])
    .map(({ kind }) => ({
      jobId: job.id,
      likeWork: keptRateId(kind, { ...surface, presetId: job.presetId }),
      areaSqft: surface.areaSqft,
      ...pick(job, ['customerId', 'completedDate', 'blastHours', 'mediaUsedLb']),
    }));
}

export const likeJobs = {
  tables: {
    likeJob: `
      CREATE TABLE likeJob (
        jobId TEXT NOT NULL,
        likeWork TEXT NOT NULL,
        areaSqft REAL NOT NULL,
        customerId TEXT NOT NULL,
        completedDate TEXT,
        blastHours REAL,
        mediaUsedLb REAL,
        PRIMARY KEY (jobId, likeWork)
      ) WITHOUT ROWID;
      CREATE INDEX likeJobByWork ON likeJob (likeWork, completedDate);`,
  },

  update: (sql, { job = [] }) => replaceRowsOfJobs(sql, 'likeJob', 'jobId, likeWork', job, rowsOf),
};
