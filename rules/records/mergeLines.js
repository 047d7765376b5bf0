import { diff3Merge, diffComm } from 'node-diff3';

export const linesOf = (text) => (text && typeof text === 'string' ? text.split('\n') : []);

/** Where the two edits touch, the lines of both stand, less the old ones that either replaced. */
function bothEdits({ a, o, b }) {
  const old = [...o];
  function isNew(line) {
    const index = old.indexOf(line);
    if (index >= 0) old.splice(index, 1);
    return index < 0;
  }
  const runs = diffComm(a, b);
  // An old line that both sides still have was replaced by neither.
  runs.flatMap(({ common = [] }) => common).forEach(isNew);
  return runs.flatMap((run) => run.common ?? [...run.buffer1, ...run.buffer2].filter(isNew));
}

/** One text with both edits of `base`. Where both add lines at one place, those of `first` come first. */
export const mergeLines = (base, first, second) =>
  diff3Merge(linesOf(first), linesOf(base), linesOf(second))
    .flatMap(({ ok, conflict }) => ok ?? bothEdits(conflict))
    .join('\n');
