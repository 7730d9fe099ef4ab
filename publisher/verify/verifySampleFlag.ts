import { realpath } from 'node:fs/promises';
import { resolve, sep } from 'node:path';

import type { Diagnostics } from '../source/diagnostics';
import type { SourceMetadata } from '../source/sourceModel';
import { DEVELOPMENT_DIRECTORY, TIMETABLES_DIRECTORY } from '../sourceDirectories';

/** timetables/ holds only real times and dev/ only samples, whether a source is stored there or linked. */
export async function verifySampleFlag(
  sourcePath: string,
  { provenance: { isSample }, location: { file } }: SourceMetadata,
  diagnostics: Diagnostics,
): Promise<void> {
  const paths = [resolve(sourcePath), await realpath(sourcePath)];
  const isInside = (directory: string) => paths.some((path) => (path + sep).startsWith(directory + sep));
  if (isSample && isInside(TIMETABLES_DIRECTORY)) {
    diagnostics.addError(
      { file },
      'A sample cannot be published from timetables/; move it to dev/timetables/',
    );
  }
  if (!isSample && isInside(DEVELOPMENT_DIRECTORY)) {
    diagnostics.addError({ file }, 'A source in dev/ is a sample; set "sample" to yes in island.csv');
  }
}
