import { http } from './http';

/** The hourly periods, each stamped with when the forecast was issued, where the source says. */
export async function getWeather({ lat, lon }, signal) {
  const { data, headers } = await http.get('/weather', { params: { lat, lon }, signal });
  return data.map((period) => ({ ...period, issuedAt: headers['forecast-issued-at'] }));
}
