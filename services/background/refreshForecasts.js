import { statusOf } from '../../api/http';
import { getWeather } from '../../api/weather';
import { readForecasts, saveForecast } from '../../db/forecasts';
import { openJobCards } from '../../db/jobCards';
import { dayOf } from '../../rules/text/days';
import { needsFetching, placeOf, supersedes, weatherDaysOf } from '../../rules/job/weather';
import { workThrough } from './tasks';

/** Fetches a forecast for each site that needs one and has none from the last three hours. */
export async function refreshForecasts({ db }, signal) {
  const now = Date.now();
  const today = dayOf(now);
  const cached = await db.read(readForecasts);
  const sites = (await db.read(openJobCards))
    .filter((card) => weatherDaysOf(card, today).length > 0 && placeOf(card))
    .map((card) => [placeOf(card), card])
    .filter(([place]) => needsFetching(cached[place], now));

  await workThrough(new Map(sites), async ([place, site]) => {
    const periods = await getWeather(site, signal).catch((error) => {
      // Far from land or abroad there is none, so this waits for the next round.
      if (statusOf(error) === 404) return [];
      throw error;
    });
    if (supersedes(periods, cached[place]?.periods ?? []))
      await db.write(saveForecast, place, periods);
  });
}
