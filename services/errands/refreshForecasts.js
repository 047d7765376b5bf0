import { statusOf } from '../../api/http';
import { getWeather } from '../../api/weather';
import { readForecasts, saveForecast } from '../../db/forecasts';
import { openJobCards } from '../../db/jobCards';
import { dayOf } from '../../rules/text/days';
import { FORECAST_FRESH_MS, placeOf, weatherDayOf } from '../../rules/job/weather';
import { workThrough } from './retrying';

/** Fetches a forecast for each site that needs one and has none from the last three hours. */
export async function refreshForecasts({ db }, signal) {
  const now = Date.now();
  const today = dayOf(now);
  const cached = await db.read(readForecasts);
  const isFresh = (place) => now - Date.parse(cached[place]?.fetchedAt) < FORECAST_FRESH_MS;
  const sites = (await db.read(openJobCards))
    .filter((card) => weatherDayOf(card, today) && placeOf(card) && !isFresh(placeOf(card)))
    .map((card) => [placeOf(card), card]);

  await workThrough(new Map(sites), async ([place, site]) => {
    const periods = await getWeather(site, signal).catch((error) => {
      // Over water or abroad there is none, and asking again will not help.
      if (statusOf(error) === 404) return [];
      throw error;
    });

    await db.write(saveForecast, place, periods);
  });
}
