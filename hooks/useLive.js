import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../store/session';

/**
 * A query's answer, kept current: undefined at first, then the last one while the next is read.
 * A screen out of sight does no work, and catches up when it returns.
 */
export function useLive(topics, query, ...args) {
  const db = useSession(({ account }) => account?.db);
  const focused = useIsFocused();
  const [result, setResult] = useState();
  const watched = JSON.stringify([topics, args]);

  useEffect(() => {
    if (!db || !focused) return undefined;
    const [watchedTopics, watchedArgs] = JSON.parse(watched);
    return db.watch(watchedTopics, query, watchedArgs, setResult);
  }, [db, focused, query, watched]);

  return result;
}
