import { demand } from '../errors.js';

function degrees(query, name, most) {
  const value = /^\s*[-+]?[\d.]+(?:e-\d+)?\s*$/.test(query[name]) ? Number(query[name]) : NaN;
  demand(Math.abs(value) <= most, 400, `${name} must be a number from -${most} to ${most}.`);
  return value;
}

export async function weatherRoutes(app, { forecastAt }) {
  app.get('/weather', async ({ query }, reply) => {
    const site = [degrees(query, 'lat', 90), degrees(query, 'lon', 180)];
    const { periods, issuedAt } = await forecastAt(...site);
    if (issuedAt) reply.header('Forecast-Issued-At', issuedAt);
    return periods;
  });
}
