export const SPECIES_VALUE_SQL = "IFNULL(speciesId, 'custom:' || customSpeciesName)";

export const IS_SINGLE_FILTER_SQL = "(species != '') + (region != '') + (period != '') = 1";

const createTotalsUpdate = (row, sign) => `
  INSERT INTO find_totals
  SELECT species, region, period, ${sign}, ${sign} * weightGrams FROM find_filter_values WHERE id = ${row}.id
  ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount, weightGrams = weightGrams + excluded.weightGrams;`;

/** `find_totals` holds the count and weight for every combination of filters that has a find; '' means no filter. */
export const FIND_TOTAL_STATEMENTS = [
  `CREATE TABLE find_totals (
    species TEXT NOT NULL,
    region TEXT NOT NULL,
    period TEXT NOT NULL,
    findCount INTEGER NOT NULL,
    weightGrams INTEGER NOT NULL,
    PRIMARY KEY (species, region, period)
  ) WITHOUT ROWID`,
  `CREATE INDEX find_totals_single_filter ON find_totals (species) WHERE ${IS_SINGLE_FILTER_SQL}`,
  // At most one row: the bounds for which the totals of the region 'downloaded' are kept.
  'CREATE TABLE find_filter_area (west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL)',
  // One row for each find and each combination of filters that it matches.
  `CREATE VIEW find_filter_values AS
    SELECT id, IFNULL(weightGrams, 0) AS weightGrams,
      CASE speciesKind.column1 WHEN 'any' THEN '' ELSE ${SPECIES_VALUE_SQL} END AS species,
      CASE regionKind.column1 WHEN 'any' THEN '' WHEN 'oblast' THEN oblastId ELSE (
        SELECT 'downloaded' FROM find_filter_area WHERE lat BETWEEN south AND north AND lon BETWEEN west AND east
      ) END AS region,
      CASE periodKind.column1 WHEN 'any' THEN '' WHEN 'season' THEN season ELSE CAST(year AS TEXT) END AS period
    FROM finds
    CROSS JOIN (VALUES ('any'), ('oblast'), ('area')) AS regionKind
    CROSS JOIN (VALUES ('any'), ('species')) AS speciesKind
    CROSS JOIN (VALUES ('any'), ('season'), ('year')) AS periodKind
    WHERE region IS NOT NULL`,
  `CREATE TRIGGER finds_add_totals AFTER INSERT ON finds BEGIN ${createTotalsUpdate('NEW', 1)} END`,
  `CREATE TRIGGER finds_subtract_totals BEFORE DELETE ON finds BEGIN ${createTotalsUpdate('OLD', -1)} END`,
  // An empty row would reveal the species, oblast and year of a find that became secret.
  `CREATE TRIGGER find_totals_delete_empty AFTER UPDATE ON find_totals WHEN NEW.findCount = 0 BEGIN
    DELETE FROM find_totals WHERE species = NEW.species AND region = NEW.region AND period = NEW.period;
  END`,
  `CREATE TRIGGER find_filter_area_add_totals AFTER INSERT ON find_filter_area BEGIN
    INSERT INTO find_totals
    SELECT species, region, period, COUNT(*), SUM(weightGrams) FROM find_filter_values
    WHERE region = 'downloaded' GROUP BY species, period;
  END`,
  `CREATE TRIGGER find_filter_area_delete_totals AFTER DELETE ON find_filter_area BEGIN
    DELETE FROM find_totals WHERE region = 'downloaded';
  END`
];
