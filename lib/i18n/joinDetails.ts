const NO_BREAK_SPACE = '\u00A0';

/** Keeps a number on the line of the word after it, and a clock time on the line of the word before it. */
export function preventNumberBreaks(text: string): string {
  return text.replace(/(\d\.?) /g, `$1${NO_BREAK_SPACE}`).replace(/ (?=\d\d:)/g, NO_BREAK_SPACE);
}

/** Joins `details` with a " · " that never starts a line. */
export function joinDetails(details: readonly string[]): string {
  const text = details.map(preventNumberBreaks).join(`${NO_BREAK_SPACE}· `);
  // Portuguese weekday names are lower case.
  return text.charAt(0).toUpperCase() + text.slice(1);
}
