import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../app/assets/data');

/** Writes minified `geojson` to `app/assets/data/<fileName>` and prints its size. */
export function writeGeoJson(fileName, geojson) {
  const text = `${JSON.stringify(geojson)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
  console.log(`Wrote ${fileName}: ${Math.round(Buffer.byteLength(text) / 1000)} kB`);
}

/** Writes data that is only drawn as one JSON string, which the app hands to the map without parsing or serialising. */
export function writeSerializedGeoJson(fileName, geojson) {
  writeGeoJson(fileName, JSON.stringify(geojson));
}
