import { dequal } from 'dequal';
import { readLikeJobs, searchPastLines } from '../db/pastWork';
import { useLive } from './useLive';

/** `kind` is 'extra' or 'surface'. */
export const usePastLines = (kind, text) => useLive(['job'], searchPastLines, kind, text) ?? [];

/** The finished jobs behind each rate for a surface's choices, or null until they are read. */
export function useLikeJobs(choices) {
  const read = useLive(['job', 'customer'], readLikeJobs, choices);
  return dequal(read?.choices, choices) ? read.jobs : null;
}
