import { hasConflictLog } from '../db/conflicts';
import { useLive } from './useLive';

export const useHasConflictLog = () => useLive(['record'], hasConflictLog);
