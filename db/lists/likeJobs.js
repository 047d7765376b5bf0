// The finished jobs that can teach a rate: those of one surface, with a figure that the owner confirmed.
import { pick } from '../../rules/objects';
import { replaceRowsOfJobs } from './rowsOfJobs';

function rowsOf(job) {
  if (job.jobStatus !== 'completed' || !(job.blastHours || job.mediaUsedLb)) return [];
  const surfaces = job.surfaces;
  if (surfaces.length !== 1) return [];
  return [
    {
      jobId: job.id,
      ...pick(job, ['customerId', 'completedDate', 'blastHours', 'mediaUsedLb']),
      ...pick(surfaces[0], ['mediaTypeId', 'condition', 'complexity', 'areaSqft']),
    },
  ];
}

export const likeJobs = {
  tables: {
    likeJob: `
      CREATE TABLE likeJob (
        jobId TEXT PRIMARY KEY,
        customerId TEXT NOT NULL,
        completedDate TEXT,
        blastHours REAL,
        mediaUsedLb REAL,
        mediaTypeId TEXT NOT NULL,
        condition TEXT NOT NULL,
        complexity TEXT NOT NULL,
        areaSqft REAL NOT NULL
      ) WITHOUT ROWID;
      CREATE INDEX likeJobWithHours ON likeJob (mediaTypeId, condition, complexity, completedDate)
        WHERE blastHours IS NOT NULL;
      CREATE INDEX likeJobWithMedia ON likeJob (mediaTypeId, condition, completedDate)
        WHERE mediaUsedLb IS NOT NULL;`,
  },

  update: (sql, { job = [] }) => replaceRowsOfJobs(sql, 'likeJob', 'jobId', job, rowsOf),
};
