const DEFAULT_ROW = {
  speciesId: 'boletus_edulis',
  weightGrams: 100,
  notes: '',
  foundAt: Date.UTC(2025, 8, 12, 6),
  utcOffsetMinutes: 180,
  lat: 53.9,
  lon: 27.5,
  createdAt: 0,
  updatedAt: 0,
  oblastId: 'minsk',
  monthDay: 912,
  year: 2025
};

/** Adds one `finds` row to the running app for each object of column overrides. */
export function insertFinds(page, overridesList) {
  return page.evaluate(
    rows => {
      const { database, store } = window.device.app;
      database.runTransaction(() =>
        rows.forEach(row => database.insertRow('finds', { id: crypto.randomUUID(), ...row }))
      );
      store.dispatch({ type: 'events/journalChanged' });
    },
    overridesList.map(overrides => ({ ...DEFAULT_ROW, ...overrides }))
  );
}
