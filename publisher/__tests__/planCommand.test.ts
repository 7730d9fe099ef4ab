import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildDataset, TUESDAY } from '../../tests/builders/datasetBuilder';
import { createTemporaryDirectory } from './sheetFixture';

const DATASET_TEXT = JSON.stringify(
  buildDataset({
    stops: [{ id: 'B', name: 'São Mateus' }],
    trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:30'] }],
  }),
);
const QUERY_ARGUMENTS = ['--from', 'A', '--to', 's. mateus', '--date', TUESDAY];

function writeTemporaryFile(text: string): string {
  const filePath = join(createTemporaryDirectory(), 'input');
  writeFileSync(filePath, text);
  return filePath;
}

function runCommand(commandArguments: string[], datasetText = DATASET_TEXT) {
  const command = [join(__dirname, '../planCommand.ts'), '--dataset-path', writeTemporaryFile(datasetText)];
  return spawnSync(process.execPath, ['--import', 'tsx', ...command, ...commandArguments], {
    encoding: 'utf8',
  });
}

it('prints the legs between a stop id and search text, with estimated times marked', () => {
  expect(runCommand([...QUERY_ARGUMENTS, '--time', '07:00']).stdout).toContain(
    'Bus 1: 08:00 A to ~08:10 São Mateus',
  );
});

it('prints JSON for an arrive-by query', () => {
  const { stdout } = runCommand([...QUERY_ARGUMENTS, '--time', '09:00', '--arrive-by', '--json']);
  const times = { departureMinutes: 480, arrivalMinutes: 490 };
  expect(JSON.parse(stdout)).toMatchObject({
    status: 'ok',
    itineraries: [
      { ...times, transferCount: 0, legs: [{ type: 'bus', fromStopId: 'A', toStopId: 'B', ...times }] },
    ],
  });
});

it('answers every line of a queries file, and names the line of a bad query', () => {
  const query = { from: 'A', to: 'C', date: TUESDAY, time: '07:00', mode: 'departAfter' };
  const lines = [
    query,
    { ...query, date: '2027-02-30' },
    { ...query, to: 'Nowhere' },
    { ...query, mode: 'arriveBy' },
  ];
  const queriesPath = writeTemporaryFile(lines.map((line) => JSON.stringify(line)).join('\n'));
  const { status, stdout, stderr } = runCommand(['--queries-path', queriesPath]);

  const statuses = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).status);
  expect([status, statuses]).toEqual([1, ['ok', 'invalidQuery', 'invalidQuery', 'noneAtThisTime']]);
  expect(stderr).toContain(':2: date is "2027-02-30"');
});

it('exits with 1 for a file that is not a dataset', () => {
  const { status, stderr } = runCommand([...QUERY_ARGUMENTS, '--time', '07:00'], '{}');
  expect([status, stderr]).toEqual([1, expect.stringContaining('is not a usable dataset')]);
});

it('exits with 2 when --time is missing', () => {
  const { status, stderr } = runCommand(QUERY_ARGUMENTS);
  expect([status, stderr]).toEqual([2, expect.stringContaining('--time are required')]);
});
