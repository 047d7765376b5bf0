import { TEXT_LIMITS } from '../limits.js';

const holdsLines = (text, lines) => `\n${text}\n`.includes(`\n${lines}\n`);

/** The first text, then the lines of the second from where the two part. */
function bothTexts(first, second) {
  if (!first || !second) return first || second;
  const [firstLines, secondLines] = [first.split('\n'), second.split('\n')];
  const parting = secondLines.findIndex((line, index) => line !== firstLines[index]);
  if (parting < 0) return first;
  const [firstRest, secondRest] = [firstLines, secondLines].map((lines) =>
    lines.slice(parting).join('\n'),
  );
  if (holdsLines(secondRest, firstRest)) return second;
  return holdsLines(firstRest, secondRest) ? first : `${first}\n${secondRest}`;
}

/** Notes that two phones changed keep both texts, unless together they are over the limit. */
export const NOTES_PART = {
  combine(stored, incoming) {
    const notes = bothTexts(stored.notes, incoming.notes);
    return notes?.length > TEXT_LIMITS.page ? null : { notes };
  },
};
