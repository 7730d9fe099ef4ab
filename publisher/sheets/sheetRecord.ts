import { normalizeName } from '../../lib/search/tokenize';
import type { CsvRow } from '../source/csv';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceLocation } from '../source/sourceModel';
import { type CellFormat } from './cellValues';
import { listFilledCells, readSheet, type SheetDirectory } from './sheetFile';

interface Field {
  text: string;
  line: number;
}

/** The named values of one record. Each getter reports its own errors. */
export class SheetRecord<Name extends string> {
  constructor(
    readonly location: SourceLocation,
    private readonly fields: ReadonlyMap<Name, Field>,
    private readonly diagnostics: Diagnostics,
  ) {}

  getText(name: Name): string {
    return this.fields.get(name)?.text ?? '';
  }

  getLocation(name: Name): SourceLocation {
    return { file: this.location.file, line: this.fields.get(name)?.line ?? this.location.line };
  }

  /** Returns undefined for a blank or invalid value. */
  getOptional<Value>(name: Name, format: CellFormat<Value>): Value | undefined {
    const text = this.getText(name);
    if (text === '') return undefined;
    const value = format.parse(text);
    if (value !== null) return value;
    this.diagnostics.addError(this.getLocation(name), `"${name}" must be ${format.expectation}`, text);
    return undefined;
  }

  /** Returns undefined for a blank or invalid value. */
  getRequired<Value>(name: Name, format: CellFormat<Value>): Value | undefined {
    if (this.getText(name) === '') this.diagnostics.addError(this.getLocation(name), `"${name}" is required`);
    return this.getOptional(name, format);
  }
}

const NAME_SYNONYMS = new Map([
  ['color', 'colour'],
  ['latitude', 'lat'],
  ['longitude', 'lon'],
]);

const EXTRA_CELL_HINT = 'quote a value that contains the separator';

function findName<Name extends string>(names: readonly Name[], cell: string): Name | undefined {
  const key = normalizeName(cell).replaceAll(' ', '');
  return names.find((name) => name.replaceAll(' ', '') === (NAME_SYNONYMS.get(key) ?? key));
}

/**
 * Ignores a column or row of the maintainer's own, with a warning. One that resembles an absent field is an
 * error, because ignoring a misspelt "valid from" or "position" would change the timetable.
 */
function reportUnknownName(
  label: string,
  absentNames: string[],
  location: SourceLocation,
  diagnostics: Diagnostics,
) {
  const similarNames = absentNames.filter((name) => normalizeName(label).startsWith(name.slice(0, 3)));
  if (similarNames.length === 0) diagnostics.addWarning(location, 'Ignored an unknown field', label);
  else diagnostics.addError(location, `Unknown field; expected "${similarNames.join('" or "')}"`, label);
}

/** Reads a sheet with a header row and one record a row. Returns null when the file is unreadable. */
export async function readColumnRecords<Name extends string>(
  directory: SheetDirectory,
  file: string,
  columns: { required: readonly Name[]; optional: readonly Name[] },
): Promise<SheetRecord<Name>[] | null> {
  const { diagnostics } = directory;
  const sheet = await readSheet(directory, file, {
    description: `a header row with the columns ${columns.required.join(', ')}`,
    matches: (cells) => columns.required.every((name) => cells.some((cell) => findName([name], cell))),
  });
  if (!sheet) return null;

  const header = sheet.rows[sheet.headerIndex];
  const names = [...columns.required, ...columns.optional];
  const absentNames = names.filter((name) => !header.cells.some((cell) => findName([name], cell)));
  const indexByName = new Map<Name, number>();
  header.cells.forEach((cell, index) => {
    if (cell === '' || normalizeName(cell) === 'notes') return;
    const name = findName(names, cell);
    const location = { file, line: header.line };
    if (!name) reportUnknownName(cell, absentNames, location, diagnostics);
    else if (indexByName.has(name)) diagnostics.addError(location, 'Duplicate column', cell);
    else indexByName.set(name, index);
  });

  return sheet.rows.slice(sheet.headerIndex + 1).map(({ cells, line }) => {
    const extraCell = cells.find((cell, index) => cell !== '' && !header.cells[index]);
    if (extraCell !== undefined) {
      diagnostics.addError({ file, line }, `A cell has no column header; ${EXTRA_CELL_HINT}`, extraCell);
    }
    const fields = new Map(
      [...indexByName].map(([name, index]) => [name, { text: cells[index] ?? '', line }]),
    );
    return new SheetRecord({ file, line }, fields, diagnostics);
  });
}

/** Reads rows of a field name and one value. Other rows are titles, if they have one cell or come first. */
export function readFieldRecord<Name extends string>(
  rows: CsvRow[],
  file: string,
  names: readonly Name[],
  diagnostics: Diagnostics,
): SheetRecord<Name> {
  const absentNames = names.filter((name) => !rows.some((row) => findName([name], listFilledCells(row)[0])));
  const fields = new Map<Name, Field>();
  for (const row of rows) {
    const [label, text = '', extraCell] = listFilledCells(row);
    const name = findName(names, label);
    const location = { file, line: row.line };
    if (!name && text === '') {
      // "Valid to 2027-06-11" in one cell would otherwise pass as a title.
      const absentName = absentNames.find((candidate) => normalizeName(label).startsWith(`${candidate} `));
      if (absentName) diagnostics.addError(location, `"${absentName}" and its value need a cell each`, label);
    } else if (!name) {
      if (fields.size === 0) reportUnknownName(label, absentNames, location, diagnostics);
      else diagnostics.addError(location, `Unknown field; expected one of ${names.join(', ')}`, label);
    } else if (fields.has(name)) {
      diagnostics.addError(location, 'Duplicate row', label);
    } else {
      fields.set(name, { text, line: row.line });
      if (extraCell)
        diagnostics.addError(location, `"${name}" takes one value; ${EXTRA_CELL_HINT}`, extraCell);
    }
  }
  return new SheetRecord({ file }, fields, diagnostics);
}
