import { create, useStore } from 'zustand';
import { markConflictsRead as markRead } from '../db/conflicts';
import { BACKLOG_TOPICS, readBacklog } from '../db/outbox';
import { syncStatus } from '../services/errands/background';
import { action, mirror } from './session';

export const useBacklog = mirror(
  create(() => ({ changes: 0, refused: 0, uploads: 0, sends: 0, unreadConflicts: 0 })),
  BACKLOG_TOPICS,
  readBacklog,
);

export const useSyncStatus = () => useStore(syncStatus);

export const markConflictsRead = action(markRead);
