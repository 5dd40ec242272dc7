/** Returns each run of two or more consecutive `vertices` that satisfy `predicate(vertex, index)`. */
export function extractRuns(vertices, predicate) {
  const runs = [[]];
  vertices.forEach((vertex, index) => (predicate(vertex, index) ? runs.at(-1).push(vertex) : runs.push([])));
  return runs.filter(run => run.length > 1);
}
