import type { SourceStop } from '../source/sourceModel';
import type { FeedReader } from './feedReader';
import { STOPS_TABLE } from './tableSchemas';

const STOP_LOCATION_TYPE = '0';
const STATION_LOCATION_TYPE = '1';

/**
 * Returns the locations at which a bus can call, with their GTFS ids. A platform takes its parent station's name,
 * and keeps its own as an alias, because the app treats nearby stops of one name as one stop.
 */
export async function readStops(reader: FeedReader): Promise<SourceStop[]> {
  const records = await reader.listRecords(STOPS_TABLE);
  const stationRecords = records.filter((record) => record.location_type === STATION_LOCATION_TYPE);
  const stationById = new Map(stationRecords.map((record) => [record.stop_id, record]));
  const stops: SourceStop[] = [];

  for (const record of records) {
    if (record.location_type !== STOP_LOCATION_TYPE) continue;
    const { stop_id: id, stop_name: ownName, parent_station: stationId, location } = record;
    const station = stationId === undefined ? undefined : stationById.get(stationId);
    if (stationId !== undefined && !station && !reader.isIdRejected('stop_id', stationId)) {
      reader.diagnostics.addError(location, 'parent_station is not a station in stops.txt', stationId);
    }

    const name = station?.stop_name ?? ownName;
    const lat = record.stop_lat ?? station?.stop_lat;
    const lon = record.stop_lon ?? station?.stop_lon;
    if (name === undefined || lat === undefined || lon === undefined) {
      reader.diagnostics.addError(location, 'A stop requires stop_name, stop_lat and stop_lon', id);
      reader.rejectId('stop_id', id);
      continue;
    }
    stops.push({ id, name, aliases: ownName && ownName !== name ? [ownName] : [], lat, lon, location });
  }
  return stops;
}
