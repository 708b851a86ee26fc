/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { RESTRICTIONS_FILE, writeParkSources } from '../test/support/parkSources';

function runImport(overrides) {
  const directory = writeParkSources(overrides);
  const outputDirectory = path.join(directory, 'output');
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      ...['--import', 'tsx', path.join(__dirname, 'importParks.ts'), directory],
      ...['--restrictions', path.join(directory, RESTRICTIONS_FILE)],
      ...['--output-directory', outputDirectory],
    ],
    { encoding: 'utf8' },
  );
  return { status, stderr, outputDirectory };
}

function readJson(directory, fileName) {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

test('the import writes the parks and the usable Toronto postal areas', () => {
  const { outputDirectory } = runImport();

  expect(readJson(outputDirectory, 'parks.json')).toMatchObject({
    sourceDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    parks: [{ name: 'Alder Park' }, { name: 'Walnut Park' }],
  });
  expect(readJson(outputDirectory, 'postalAreas.json')).toEqual({
    M4K: { lat: 43.68, lon: -79.35 },
  });
});

test('a fault in the last source names its file and row, and writes nothing', () => {
  const { status, stderr, outputDirectory } = runImport({
    postalAreas: 'zipcode,latitude,longitude\nM4K,north,-79.35\n',
  });

  expect(status).toBe(1);
  expect(stderr).toMatch(/geonames-canada-fsa\.csv, row 2: latitude .* found north/);
  expect(existsSync(outputDirectory)).toBe(false);
});
