import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createParkData, formatParkData } from './parks/parkData';
import { formatPostalAreas, readPostalAreas } from './parks/postalAreas';
import { SourceError } from './parks/sourceFile';

const USAGE =
  'Usage: npm run import:parks -- <directory> [--restrictions <file>] [--output-directory <directory>]';

function importParks(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      restrictions: { type: 'string', default: path.join(__dirname, 'parks/restrictions.csv') },
      'output-directory': { type: 'string', default: path.join(__dirname, '../src/data') },
    },
  });
  const [sourceDirectory] = positionals;
  if (!sourceDirectory || positionals.length > 1) throw new SourceError(USAGE);

  // Every source is read and validated before either output is written.
  const parkData = createParkData(sourceDirectory, values.restrictions);
  const postalAreas = readPostalAreas(sourceDirectory);

  const outputDirectory = values['output-directory'];
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'parks.json'), formatParkData(parkData));
  writeFileSync(path.join(outputDirectory, 'postalAreas.json'), formatPostalAreas(postalAreas));
  console.log(
    `Wrote ${parkData.parks.length} parks and ${postalAreas.size} postal areas ` +
      `(version ${parkData.version}, source date ${parkData.sourceDate}).`,
  );
}

try {
  importParks();
} catch (error) {
  if (!(error instanceof SourceError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
