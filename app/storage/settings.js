/** Returns the settings that the user has changed, by name. */
export function readSettings(database) {
  return Object.fromEntries(database.execute('SELECT * FROM settings').map(row => [row.name, JSON.parse(row.json)]));
}

export function writeSetting(database, name, value) {
  database.execute('INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
}
