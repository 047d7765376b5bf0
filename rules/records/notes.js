import { TEXT_LIMITS } from '../limits.js';

const linesIn = ({ notes }) => (notes ? notes.split('\n') : []);

/** Notes that two phones changed keep both texts, unless together they are over the limit. */
export const NOTES_PART = {
  combine(earlier, later) {
    const [first, second] = [linesIn(earlier), linesIn(later)];
    // A line that the other side typed further is there already, at its full length.
    const kept = first.map(
      (line) =>
        (line.trim() && !second.includes(line) && second.find((other) => other.startsWith(line))) ||
        line,
    );
    const added = second.filter((line) => !kept.some((other) => other.startsWith(line)));
    const notes = [...kept, ...added].join('\n');
    return notes.length <= TEXT_LIMITS.page ? { notes: notes || null } : null;
  },
};
