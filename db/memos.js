// Small values that stay on this phone: the sync cursor, half-typed forms, switches.
// Each is its own topic.

export async function readMemo(sql, key) {
  const row = await sql.first('SELECT value FROM memo WHERE key = ?', key);
  return row && JSON.parse(row.value);
}

export async function memoKeys(sql, prefix) {
  const rows = await sql.all('SELECT key FROM memo WHERE instr(key, ?) = 1', prefix);
  return rows.map(({ key }) => key);
}

/** Null forgets it. */
export async function writeMemo(sql, key, value) {
  if (value === null) await sql.run('DELETE FROM memo WHERE key = ?', key);
  else await sql.run('REPLACE INTO memo VALUES (?, ?)', key, JSON.stringify(value));
  sql.announce(key);
}
