const KEEP_MS = 8 * 86_400_000;

/** `{ fetchedAt, periods }` by place. */
export async function readForecasts(sql) {
  const rows = await sql.all('SELECT * FROM forecast');
  return Object.fromEntries(
    rows.map(({ place, fetchedAt, periods }) => [
      place,
      { fetchedAt, periods: JSON.parse(periods) },
    ]),
  );
}

export async function saveForecast(sql, place, periods) {
  await sql.run(
    'DELETE FROM forecast WHERE fetchedAt < ?',
    new Date(sql.now() - KEEP_MS).toISOString(),
  );
  await sql.run(
    'REPLACE INTO forecast VALUES (?, ?, ?)',
    place,
    sql.timestamp(),
    JSON.stringify(periods),
  );
  sql.announce('forecast');
}
