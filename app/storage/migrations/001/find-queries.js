import { FIND_CELL_STATEMENTS } from './find-cells';
import { FIND_TOTAL_STATEMENTS, SPECIES_VALUE_SQL } from './find-totals';

/** Indexes and aggregates over `finds`. Their triggers cover INSERT and DELETE; only `trackId` is ever updated. */
export const FIND_QUERY_STATEMENTS = [
  'CREATE INDEX finds_by_time ON finds (foundAt)',
  `CREATE INDEX finds_by_species ON finds (${SPECIES_VALUE_SQL}, foundAt)`,
  'CREATE INDEX finds_by_oblast ON finds (oblastId, foundAt)',
  'CREATE INDEX finds_by_season ON finds (season, foundAt)',
  'CREATE INDEX finds_by_year ON finds (year, foundAt)',
  ...FIND_TOTAL_STATEMENTS,
  ...FIND_CELL_STATEMENTS
];
