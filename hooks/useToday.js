import { useMemo } from 'react';
import { readCrew } from '../db/crew';
import { CARD_TOPICS, hasJobs, openJobCards } from '../db/jobCards';
import { dayOf } from '../rules/text/days';
import { todaySections } from '../rules/job/today';
import { useForecasts } from './queries';
import { useLive } from './useLive';
import { useNow } from './useNow';

const NO_FORECASTS = {};

const readWork = async (sql) => ({
  cards: await openJobCards(sql),
  crew: await readCrew(sql),
  hasJobs: await hasJobs(sql),
});

/** Today's sections for one worker, or for all. Undefined until they are read. */
export function useToday(chosenId) {
  const work = useLive([...CARD_TOPICS, 'crew'], readWork);
  const forecasts = useForecasts() ?? NO_FORECASTS;
  const now = useNow();

  return useMemo(() => {
    if (!work) return undefined;
    const workers = work.crew.filter(({ active }) => active);
    // A worker deactivated while chosen has no chip left to switch off.
    const workerId = workers.some(({ id }) => id === chosenId) ? chosenId : null;
    const sections = todaySections({ ...work, forecasts, workerId, today: dayOf(now), now });
    return { sections, workers, workerId, hasJobs: work.hasJobs };
  }, [work, forecasts, chosenId, now]);
}
