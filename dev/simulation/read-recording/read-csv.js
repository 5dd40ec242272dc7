import Papa from 'papaparse';
import { DEFAULT_ACCURACY_M, parseNumber, parsePosition, parseTimeSec } from './parse-values';
import { RecordingError } from './recording-error';

const DELIMITERS = [',', ';', '\t', '|'];

/** Header names in lower case, without spaces and punctuation. */
const COLUMN_NAMES = {
  elapsed: ['elapseds', 'elapsedsec', 'elapsed'],
  time: ['time', 'timestamp', 'datetime'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  accuracy: ['accuracym', 'accuracy'],
  speed: ['speedmps']
};

/** Thirty days. A larger value is a Unix time or is in milliseconds. */
const MAX_ELAPSED_SEC = 2592000;
const MAX_REPORTED_ACCURACY_M = 1e6;
const MAX_REPORTED_SPEED_MPS = 1e4;

function findColumnIndexes(cells) {
  const names = cells.map(cell => cell.toLowerCase().replace(/[^\p{L}\d]/gu, ''));
  return Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([column, aliases]) => [column, names.findIndex(name => aliases.includes(name))])
  );
}

/** The header may follow title lines. It also decides the delimiter, which decimal commas in the rows would obscure. */
function findHeader(lines) {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of /lat/i.test(line) ? DELIMITERS : []) {
      const [cells] = Papa.parse(line, { delimiter }).data;
      const indexes = findColumnIndexes(cells);
      if (indexes.lat >= 0 && indexes.lon >= 0 && (indexes.elapsed >= 0 || indexes.time >= 0)) {
        return { lineIndex, delimiter, indexes, columnCount: cells.length };
      }
    }
  }
  throw new RecordingError('expected GPX, or CSV with the header elapsed_s,lat,lon,accuracy_m');
}

/** iOS reports an unknown speed as -1. */
function parseSpeed(text, location) {
  return text?.trim() ? { speedMps: parseNumber(text, `${location}: speed_mps`, [-1, MAX_REPORTED_SPEED_MPS]) } : {};
}

function parseRow(cells, { indexes, columnCount }, location) {
  if (cells.slice(columnCount).some(cell => cell.trim())) {
    throw new RecordingError(`${location}: expected ${columnCount} values, got ${cells.length}`);
  }
  const accuracyText = cells[indexes.accuracy]?.trim() || DEFAULT_ACCURACY_M;
  return {
    timeSec:
      indexes.elapsed >= 0
        ? parseNumber(cells[indexes.elapsed], `${location}: elapsed_s`, [0, MAX_ELAPSED_SEC])
        : parseTimeSec(cells[indexes.time], `${location}: time`),
    ...parsePosition({ lat: cells[indexes.lat], lon: cells[indexes.lon] }, location),
    accuracyM: parseNumber(accuracyText, `${location}: accuracy_m`, [0, MAX_REPORTED_ACCURACY_M]),
    ...parseSpeed(cells[indexes.speed], location)
  };
}

/** Returns `{ timeSec, lat, lon, accuracyM }` for each row, with `speedMps` where the row has one. */
export function readCsv(text) {
  const lines = text.split(/\r\n?|\n/);
  const header = findHeader(lines);
  const rows = Papa.parse(lines.slice(header.lineIndex + 1).join('\n'), { delimiter: header.delimiter }).data;
  return rows.flatMap((cells, index) =>
    cells.some(cell => cell.trim()) ? [parseRow(cells, header, `line ${header.lineIndex + index + 2}`)] : []
  );
}
