import { provenanceSchema, type Provenance } from '../../lib/timetable/datasetSchema';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceMetadata } from '../source/sourceModel';
import type { FeedReader, FeedRecord } from './feedReader';
import {
  AGENCY_TABLE,
  ATTRIBUTIONS_TABLE,
  CALENDAR_DATES_TABLE,
  CALENDAR_TABLE,
  FEED_INFO_TABLE,
} from './tableSchemas';

export const AZORES_TIME_ZONE = 'Atlantic/Azores';
const PORTUGUESE_TIME_ZONES = [AZORES_TIME_ZONE, 'Atlantic/Madeira', 'Europe/Lisbon'];

type AgencyRecord = FeedRecord<typeof AGENCY_TABLE>;

interface FeedMetadata {
  metadata: SourceMetadata;
  /** GTFS requires one time zone for all agencies, so the first agency stands for the feed. */
  firstAgency: AgencyRecord | undefined;
  isPortuguese: boolean;
}

function joinUniqueNames(names: string[]): string {
  return [...new Set(names)].join('; ');
}

/** Omits an invalid address with a warning, because the timetable is correct without it. */
function getOperatorContact(agency: AgencyRecord, diagnostics: Diagnostics): Provenance['operatorContact'] {
  const fieldSchemas = provenanceSchema.shape.operatorContact.shape;
  const readField = (
    field: keyof typeof fieldSchemas,
    column: 'agency_url' | 'agency_phone' | 'agency_email',
  ) => {
    const result = fieldSchemas[field].safeParse(agency[column]);
    if (!result.success)
      diagnostics.addWarning(agency.location, `Omitted an invalid ${column}`, agency[column]);
    return result.data;
  };
  return {
    website: readField('website', 'agency_url'),
    phone: readField('phone', 'agency_phone'),
    email: readField('email', 'agency_email'),
  };
}

/** Derives the operator, window and provenance from what the feed states. It states no date of a check. */
export async function readMetadata(reader: FeedReader): Promise<FeedMetadata> {
  const agencies = await reader.listRecords(AGENCY_TABLE);
  const firstAgency = agencies.at(0);
  if (!firstAgency && !reader.diagnostics.hasErrors()) {
    reader.diagnostics.addError({ file: AGENCY_TABLE.file }, 'The file lists no agency');
  }
  const feedInfo = (await reader.listRecords(FEED_INFO_TABLE)).at(0);
  const attributions = await reader.listRecords(ATTRIBUTIONS_TABLE);

  const operatorName = joinUniqueNames(agencies.map((agency) => agency.agency_name));
  const publisherName = feedInfo?.feed_publisher_name ?? operatorName;
  const versionSuffix = feedInfo?.feed_version ? `, version ${feedInfo.feed_version}` : '';
  const language = firstAgency?.agency_lang ?? feedInfo?.feed_lang;
  const calendarTable = reader.files.fileNames.includes(CALENDAR_TABLE.file)
    ? CALENDAR_TABLE
    : CALENDAR_DATES_TABLE;

  return {
    metadata: {
      location: feedInfo?.feed_end_date ? feedInfo.location : { file: calendarTable.file },
      operatorName,
      validFrom: feedInfo?.feed_start_date,
      validTo: feedInfo?.feed_end_date,
      provenance: {
        source: `GTFS feed: ${publisherName}${versionSuffix}`,
        credit: joinUniqueNames([publisherName, ...attributions.map((record) => record.organization_name)]),
        // A dataset has one contact, which would be wrong for the routes of a second agency.
        operatorContact: agencies.length === 1 ? getOperatorContact(agencies[0], reader.diagnostics) : {},
        validToSetBy: 'operator',
        isSample: false,
      },
    },
    firstAgency,
    isPortuguese: language
      ? /^pt\b/i.test(language)
      : PORTUGUESE_TIME_ZONES.includes(firstAgency?.agency_timezone ?? ''),
  };
}
