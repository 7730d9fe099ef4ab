import type { z } from 'zod';

import { normalizeName } from '../../lib/search/tokenize';
import { provenanceSchema } from '../../lib/timetable/datasetSchema';
import type { SourceMetadata } from '../source/sourceModel';
import { createKeywordFormat, DATE_FORMAT, TEXT_FORMAT, type CellFormat } from './cellValues';
import { listFilledCells, readSheet, type SheetDirectory } from './sheetFile';
import { readFieldRecord } from './sheetRecord';

export const ISLAND_FILE = 'island.csv';

const FIELD_NAMES = [
  'name',
  'operator',
  'source',
  'credit',
  'checked on',
  'valid from',
  'valid to',
  'valid to set by',
  'sample',
  'website',
  'phone',
  'email',
] as const;

function createSchemaFormat(schema: z.ZodType, expectation: string): CellFormat<string> {
  return { expectation, parse: (text) => (schema.safeParse(text).success ? text : null) };
}

const contactSchemas = provenanceSchema.shape.operatorContact.shape;
const WEBSITE_FORMAT = createSchemaFormat(
  contactSchemas.website,
  'a URL that starts with https:// or http://',
);
const EMAIL_FORMAT = createSchemaFormat(contactSchemas.email, 'an email address');
const SET_BY_FORMAT = createKeywordFormat(provenanceSchema.shape.validToSetBy.options);
const YES_NO_FORMAT = createKeywordFormat(['yes', 'no']);

/**
 * Returns null when the file is unreadable. An invalid field is reported and replaced by a blank value, so that
 * the other fields can still be verified.
 */
export async function readIslandSheet(
  directory: SheetDirectory,
  { isWindowRequired }: { isWindowRequired: boolean },
): Promise<SourceMetadata | null> {
  const sheet = await readSheet(directory, ISLAND_FILE, {
    description: 'a row "operator" with the name of the operator',
    matches: (cells) => cells.slice(0, -1).some((cell) => normalizeName(cell) === 'operator'),
  });
  if (!sheet) return null;

  const rows = sheet.rows.filter((row) => normalizeName(listFilledCells(row).join(' ')) !== 'field value');
  const record = readFieldRecord(rows, ISLAND_FILE, FIELD_NAMES, directory.diagnostics);
  const getWindowDate = (name: 'valid from' | 'valid to') =>
    isWindowRequired ? record.getRequired(name, DATE_FORMAT) : record.getOptional(name, DATE_FORMAT);
  return {
    location: record.getLocation('valid to'),
    islandName: record.getOptional('name', TEXT_FORMAT),
    operatorName: record.getRequired('operator', TEXT_FORMAT) ?? '',
    validFrom: getWindowDate('valid from'),
    validTo: getWindowDate('valid to'),
    provenance: {
      source: record.getRequired('source', TEXT_FORMAT) ?? '',
      credit: record.getRequired('credit', TEXT_FORMAT) ?? '',
      checkedOn: record.getRequired('checked on', DATE_FORMAT),
      operatorContact: {
        website: record.getOptional('website', WEBSITE_FORMAT),
        phone: record.getOptional('phone', TEXT_FORMAT),
        email: record.getOptional('email', EMAIL_FORMAT),
      },
      validToSetBy: record.getRequired('valid to set by', SET_BY_FORMAT) ?? 'maintainer',
      isSample: record.getRequired('sample', YES_NO_FORMAT) === 'yes',
    },
  };
}
