import { statSync } from 'node:fs';
import path from 'node:path';
import { buildTiles } from './build-tiles';

try {
  // npm runs a script in the project's root, and keeps the user's directory in INIT_CWD.
  const [extractPath, outputPath] = process.argv.slice(2).map(name => path.resolve(process.env.INIT_CWD ?? '', name));
  if (!extractPath?.endsWith('.pbf') || !outputPath?.endsWith('.pmtiles')) {
    throw new Error('Usage: npm run build:tiles -- EXTRACT.osm.pbf OUTPUT.pmtiles');
  }
  buildTiles(extractPath, outputPath);
  console.log(`Wrote ${outputPath}: ${(statSync(outputPath).size / 1e6).toFixed(1)} MB`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
