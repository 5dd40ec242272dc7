import { getGridScale, GRID_ZOOMS } from 'helpers/finds/marker-grid';

// These are the expressions of the indexes `finds_by_species` and `finds_by_cell`.
export const SPECIES_VALUE_SQL = "IFNULL(speciesId, 'custom:' || customSpeciesName)";
export const GRID_X_SQL = `CAST((lon + 180) * ${getGridScale(GRID_ZOOMS.max).lon} AS INTEGER)`;
export const GRID_Y_SQL = `CAST((lat + 90) * ${getGridScale(GRID_ZOOMS.max).lat} AS INTEGER)`;

function matchCellRange({ zoom, minX, maxX, minY, maxY }) {
  const limits = [minY, maxY + 1, minX, maxX + 1].map(limit => limit << (GRID_ZOOMS.max - zoom));
  return [`${GRID_Y_SQL} >= ? AND ${GRID_Y_SQL} < ? AND ${GRID_X_SQL} >= ? AND ${GRID_X_SQL} < ?`, ...limits];
}

/** `cells` are the first one and some of its eight neighbours. */
function matchCellGroup({ zoom, cells }) {
  const [{ x, y }] = cells;
  const [sql, ...parameters] = matchCellRange({ zoom, minX: x - 1, maxX: x + 1, minY: y - 1, maxY: y + 1 });
  const shift = GRID_ZOOMS.max - zoom;
  return [
    `${sql} AND (${GRID_X_SQL} >> ?, ${GRID_Y_SQL} >> ?) IN (VALUES ${cells.map(() => '(?, ?)')})`,
    ...[...parameters, shift, shift, ...cells.flatMap(cell => [cell.x, cell.y])]
  ];
}

/** Converts each criterion to `[sql, ...parameters]`. `likelihood` stands in for the planner's missing statistics. */
const CONDITIONS = {
  id: id => ['id = ?', id],
  isSecret: isSecret => ['isSecret = ?', isSecret],
  trackId: trackId => ['trackId = ?', trackId],
  excludedTrackId: trackId => ['trackId IS NOT ?', trackId],
  species: value => [`${SPECIES_VALUE_SQL} = ?`, value],
  oblastId: oblastId => ['likelihood(oblastId = ?, 0.5)', oblastId],
  year: year => ['likelihood(year = ?, 0.2)', year],
  monthDayRange: ([first, last]) => [`(monthDay >= ? ${first <= last ? 'AND' : 'OR'} monthDay <= ?)`, first, last],
  after: ({ foundAt, seq, isSecret }) => ['(foundAt, seq, isSecret) < (?, ?, ?)', foundAt, seq, isSecret],
  timeRange: range => ['foundAt BETWEEN ? AND ?', ...range],
  bounds: bounds => ['lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?', ...bounds],
  cellRange: matchCellRange,
  cellGroup: matchCellGroup
};

const listCriterionNames = criteria => Object.keys(CONDITIONS).filter(name => (criteria[name] ?? null) !== null);

export const hasCriteria = criteria => listCriterionNames(criteria).length > 0;

/**
 * Returns `{ sql, parameters }` of a subquery: the `columns` of the visible finds that meet all `criteria`, which are
 * named in `CONDITIONS`. A null criterion is ignored. The LIMIT keeps SQLite from merging the subquery into an
 * aggregate, which would then receive every column of the view.
 */
export function createFindSubquery(columns, criteria, { order, limit = -1 } = {}) {
  const conditions = listCriterionNames(criteria).map(name => CONDITIONS[name](criteria[name]));
  return {
    sql: `(SELECT ${columns} FROM visible_finds WHERE ${conditions.map(([sql]) => sql).join(' AND ') || 'TRUE'}
      ${order ? `ORDER BY ${order}` : ''} LIMIT ${Number(limit)})`,
    parameters: conditions.flatMap(([, ...parameters]) => parameters)
  };
}
