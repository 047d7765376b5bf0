// The extras, named surfaces and own preset of every job, which the estimate offers again.
import { extraFrom } from '../../rules/form/extraForm';
import { pick } from '../../rules/objects';
import { searchText } from '../../rules/text/search';
import { replaceRowsOfJobs } from './rowsOfJobs';

function rowsOf(job) {
  const row = (kind, name, line) => ({
    jobId: job.id,
    kind,
    name,
    usedAt: job.createdAt ?? job.updatedAt,
    line: JSON.stringify(line),
  });
  return [
    ...[...job.extras, ...job.addedWork].map((extra) =>
      row('extra', searchText(extra.description), extraFrom(extra)),
    ),
    ...job.surfaces
      .filter(({ name }) => name)
      .map((surface) =>
        row('surface', searchText(surface.name), pick(surface, ['name', 'areaSqft'])),
      ),
    ...(job.presetId === job.jobType ? [] : [row('preset', job.presetId, null)]),
  ];
}

export const pastLines = {
  tables: {
    pastLine: `
      CREATE TABLE pastLine (
        jobId TEXT NOT NULL,
        kind TEXT NOT NULL,
        name TEXT NOT NULL,
        usedAt TEXT NOT NULL,
        line TEXT NOT NULL,
        PRIMARY KEY (jobId, kind, name)
      ) WITHOUT ROWID;
      CREATE INDEX pastLineByName ON pastLine (kind, name, usedAt);`,
  },

  update: (sql, { job = [] }) =>
    replaceRowsOfJobs(sql, 'pastLine', 'jobId, kind, name', job, rowsOf),
};
