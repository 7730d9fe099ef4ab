import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { readManifest } from '../output/outputDirectory';
import { createTemporaryDirectory, writeSheets } from './sheetFixture';

function runCommand(...commandArguments: string[]) {
  const commandPath = join(__dirname, '../buildCommand.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', commandPath, ...commandArguments], {
    encoding: 'utf8',
  });
}

it('publishes only timetables/ by default', async () => {
  const outputDirectory = createTemporaryDirectory();
  expect(runCommand('--output-directory', outputDirectory).status).toBe(0);
  const { islands } = await readManifest(outputDirectory);
  expect(islands.map((entry) => entry.id)).toEqual(expect.arrayContaining(['faial', 'pico']));
  expect(islands.filter((entry) => entry.isSample)).toEqual([]);
});

it('exits with 1 and prints the errors of a broken source', () => {
  const sourceArguments = ['--source-path', writeSheets({ 'stops.csv': null }), '--island-id', 'pico'];
  const { status, stderr } = runCommand(...sourceArguments, '--output-directory', createTemporaryDirectory());
  expect(status).toBe(1);
  expect(stderr).toContain('stops.csv: error: The required sheet is missing');
});

it('exits with 2 when --source-path has no --island-id', () => {
  const { status, stderr } = runCommand(
    '--source-path',
    'a',
    '--output-directory',
    createTemporaryDirectory(),
  );
  expect(status).toBe(2);
  expect(stderr).toContain('must be given together');
});
