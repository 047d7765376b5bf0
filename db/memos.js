// Small values that stay on this phone: the sync cursor, half-typed forms, switches.
// Each is its own topic.

export async function readMemo(sql, key) {
  const row = await sql.first('SELECT value FROM memo WHERE key = ?', key);
  return row && JSON.parse(row.value);
}

/** Null forgets it. */
export async function writeMemo(sql, key, value) {
  if (value === null) await sql.run('DELETE FROM memo WHERE key = ?', key);
  else await sql.run('REPLACE INTO memo VALUES (?, ?)', key, JSON.stringify(value));
  sql.announce(key);
}
