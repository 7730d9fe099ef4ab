import type { Diagnostics } from './diagnostics';

const TABULAR_FILE_PATTERN = /\.(csv|tsv|txt|xlsx?|ods|numbers)$/i;

/** Identifies the hidden and lock files that macOS and office programs leave beside a document. */
export function isHiddenFile(fileName: string): boolean {
  return /^[.~]/.test(fileName);
}

/** Folds letter case, extensions and a plural, so that "Place.csv.txt" and "places.csv" compare equal. */
function getFileNameKey(fileName: string): string {
  return fileName.toLowerCase().split('.')[0].replace(/s$/, '');
}

/** Reports a file that looks like an absent one of `expectedNames`, because ignoring it changes the timetable. */
export function reportMisnamedFiles(
  fileNames: readonly string[],
  expectedNames: readonly string[],
  diagnostics: Diagnostics,
): void {
  const tabularNames = fileNames.filter((name) => TABULAR_FILE_PATTERN.test(name));
  for (const expectedName of expectedNames.filter((name) => !fileNames.includes(name))) {
    for (const file of tabularNames.filter((name) => getFileNameKey(name) === getFileNameKey(expectedName))) {
      diagnostics.addError(
        { file },
        'The file is not read under this name; save it as CSV and name it',
        expectedName,
      );
    }
  }
}
