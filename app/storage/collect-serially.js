/** Resolves to the results of `mapValue` that are not null, with one call in progress at a time. */
export async function collectSerially(values, mapValue) {
  const results = [];
  for (const value of values) {
    results.push(await mapValue(value));
  }
  return results.filter(result => result !== null);
}
