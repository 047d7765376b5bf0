import { searchPastLines } from '../db/pastWork';
import { useLive } from './useLive';

/** `kind` is 'extra' or 'surface'. */
export const usePastLines = (kind, text) => useLive(['job'], searchPastLines, kind, text) ?? [];
