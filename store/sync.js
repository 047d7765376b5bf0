import { create, useStore } from 'zustand';
import { markConflictsRead as markRead } from '../db/conflicts';
import { BACKLOG_TOPICS, readBacklog, readPosition } from '../db/outbox';
import { syncStatus } from '../services/background/index';
import { action, mirror } from './session';

const NO_BACKLOG = {
  changes: 0,
  refused: 0,
  uploads: 0,
  sends: 0,
  unreadable: 0,
  unreadConflicts: 0,
};

// Nothing can be waiting during a first pull, and counting after each page would slow it.
export const useBacklog = mirror(
  create(() => NO_BACKLOG),
  [...BACKLOG_TOPICS, 'position'],
  async (sql) => ((await readPosition(sql)).caughtUp ? readBacklog(sql) : NO_BACKLOG),
);

export const useSyncStatus = () => useStore(syncStatus);

export const markConflictsRead = action(markRead);
