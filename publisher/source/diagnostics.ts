import { isSystemError } from '../systemError';
import type { SourceLocation } from './sourceModel';

/** An error stops publication. A note reports a correction that the publisher made. */
export type Severity = 'error' | 'warning' | 'note';

interface Diagnostic extends SourceLocation {
  severity: Severity;
  message: string;
  /** The offending value, as the source wrote it. */
  value?: string;
}

/** Bounds memory and output when one systematic fault affects every row of a large file. */
export const MAX_DIAGNOSTICS_PER_GROUP = 100;

const MAX_VALUE_LENGTH = 120;

/** A problem after which the file cannot be read any further, such as an exceeded limit. */
export class SourceError extends Error {
  constructor(
    readonly location: SourceLocation,
    message: string,
    readonly value?: string,
  ) {
    super(message);
  }
}

/** Collects every problem of one source, so that a single run reports them all. */
export class Diagnostics {
  private readonly entries: Diagnostic[] = [];
  private readonly groups = new Map<string, { last: Diagnostic; count: number }>();
  private readonly counts: Record<Severity, number> = { error: 0, warning: 0, note: 0 };

  addError(location: SourceLocation, message: string, value?: string): void {
    this.add('error', location, message, value);
  }

  addWarning(location: SourceLocation, message: string, value?: string): void {
    this.add('warning', location, message, value);
  }

  addNote(location: SourceLocation, message: string, value?: string): void {
    this.add('note', location, message, value);
  }

  /** Records a `SourceError` or file system error of `read` and returns null. Any other error propagates. */
  async catchSourceError<Result>(read: () => Promise<Result>): Promise<Result | null> {
    try {
      return await read();
    } catch (error) {
      if (error instanceof SourceError) this.addError(error.location, error.message, error.value);
      else if (isSystemError(error)) this.addError({ file: error.path ?? '.' }, error.message);
      else throw error;
      return null;
    }
  }

  getCount(severity: Severity): number {
    return this.counts[severity];
  }

  hasErrors(): boolean {
    return this.counts.error > 0;
  }

  /** Lists the diagnostics in order of detection, then one count for each group that was truncated. */
  listDiagnostics(): Diagnostic[] {
    const overflows = [...this.groups.values()]
      .filter(({ count }) => count > MAX_DIAGNOSTICS_PER_GROUP)
      .map(({ last: { severity, file, message }, count }) => ({
        severity,
        file,
        message: `${count - MAX_DIAGNOSTICS_PER_GROUP} more of: ${message}`,
      }));
    return [...this.entries, ...overflows];
  }

  /** Diagnostics form a group when severity, file and message agree, so variable text belongs in `value`. */
  private add(severity: Severity, { file, line }: SourceLocation, message: string, value?: string): void {
    const diagnostic = { severity, file, line, message, value };
    const groupKey = `${severity}\n${file}\n${message}`;
    const group = this.groups.get(groupKey);
    const isRepetition = group && group.last.line === line && group.last.value === value;
    if (isRepetition) return;
    const count = (group?.count ?? 0) + 1;
    this.groups.set(groupKey, { last: diagnostic, count });
    this.counts[severity] += 1;
    if (count <= MAX_DIAGNOSTICS_PER_GROUP) this.entries.push(diagnostic);
  }
}

/** Formats as `file:line: severity: message: "value"`. */
export function formatDiagnostic({ file, line, severity, message, value }: Diagnostic): string {
  const prefix = `${file}${line === undefined ? '' : `:${line}`}: ${severity}: ${message}`;
  if (value === undefined) return prefix;
  const shortValue = value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;
  return `${prefix}: ${JSON.stringify(shortValue)}`;
}
