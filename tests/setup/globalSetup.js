const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Publishes the six islands once for all screen tests. Workers inherit the environment variable. */
module.exports = function publishTestDatasets() {
  const directory = mkdtempSync(path.join(tmpdir(), 'carreira-datasets-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    path.join(__dirname, 'publishTestDatasets.ts'),
    directory,
  ]);
  process.env.TEST_DATASET_DIRECTORY = directory;
};
