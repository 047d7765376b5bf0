import { diff3Merge, diffComm } from 'node-diff3';

// Comparing takes time by the cube of the lines, where they repeat. Any past these count as one.
const MOST_LINES = 300;

export function linesOf(text) {
  const lines = text && typeof text === 'string' ? text.split('\n') : [];
  if (lines.length > MOST_LINES) lines.push(lines.splice(MOST_LINES).join('\n'));
  return lines;
}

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
  return runs.flatMap(({ common, buffer1, buffer2 }) => {
    if (common) return common;
    // A reworded line keeps its place among the lines that the other side added around it.
    const [firstAt, secondAt] = [buffer1, buffer2].map((lines) =>
      lines.findIndex((line) => old.includes(line)),
    );
    const isSwapped = firstAt === 0 || secondAt > 0;
    return (isSwapped ? [...buffer2, ...buffer1] : [...buffer1, ...buffer2]).filter(isNew);
  });
}

/** One text with both edits of `base`. Where both add lines at one place, those of `first` come first. */
export const mergeLines = (base, first, second) =>
  diff3Merge(linesOf(first), linesOf(base), linesOf(second))
    .flatMap(({ ok, conflict }) => ok ?? bothEdits(conflict))
    .join('\n');
