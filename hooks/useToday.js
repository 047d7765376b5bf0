import { useMemo } from 'react';
import { readCrew } from '../db/crew';
import { CARD_TOPICS, openJobCards } from '../db/jobCards';
import { runningTimers } from '../db/timers';
import { dayOf } from '../rules/text/days';
import { emptyWords, owedOn, todaySections } from '../rules/job/today';
import { useForecasts, useJobCounts } from './queries';
import { useLive } from './useLive';
import { useNow } from './useNow';

const NO_FORECASTS = {};

const readWork = async (sql) => ({
  cards: await openJobCards(sql),
  crew: await readCrew(sql),
  timers: await runningTimers(sql),
});

/** Today's sections for one worker, or for all. Undefined until they are read. */
export function useToday(chosenId) {
  const work = useLive([...CARD_TOPICS, 'crew', 'timeEntry'], readWork);
  // Counting grows with the years, so the rows do not wait for it.
  const counts = useJobCounts();
  const forecasts = useForecasts() ?? NO_FORECASTS;
  const now = useNow();

  return useMemo(() => {
    if (!work) return undefined;
    const workers = work.crew.filter(({ active }) => active);
    // A worker deactivated while chosen has no chip left to switch off.
    const workerId = workers.some(({ id }) => id === chosenId) ? chosenId : null;
    const sections = todaySections({ ...work, forecasts, workerId, today: dayOf(now), now });
    return {
      sections,
      workers,
      workerId,
      now,
      crew: work.crew,
      timers: work.timers.filter(({ crewId }) => !workerId || crewId === workerId),
      awaiting: workerId ? 0 : counts?.awaiting,
      owed: workerId ? null : owedOn(work.cards),
      empty:
        sections.length === 0 &&
        counts &&
        emptyWords({ ...work, workerId, hasJobs: counts.all > 0 }),
    };
  }, [work, counts, forecasts, chosenId, now]);
}
