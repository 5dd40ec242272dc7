import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Returns the rows of a CSV file. `validators` maps each required column to a predicate on its value. */
export function readCsv(filePath, validators) {
  const { data: rows } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true
  });
  rows.forEach((row, rowIndex) => {
    const invalidColumn = Object.keys(validators).find(column => !validators[column](row[column]));
    if (invalidColumn) {
      throw new RangeError(`${filePath}, row ${rowIndex + 1}: invalid ${invalidColumn} "${row[invalidColumn]}"`);
    }
  });
  return rows;
}
