import type { Route } from '../../lib/timetable/datasetSchema';
import type { SourceRoute } from '../source/sourceModel';
import type { FeedReader } from './feedReader';
import type { NameFormatter } from './nameFormatter';
import { ROUTES_TABLE } from './tableSchemas';

/** Bus and trolleybus, and the extended types for coach (200s), bus (700s) and trolleybus (800). */
const BUS_ROUTE_TYPE_PATTERN = /^(3|11|[27]\d\d|800)$/;

export async function readRoutes(
  reader: FeedReader,
  shapeByRouteId: ReadonlyMap<string, Route['shape']>,
  formatName: NameFormatter,
): Promise<SourceRoute[]> {
  const routes: SourceRoute[] = [];
  for (const record of await reader.listRecords(ROUTES_TABLE)) {
    const { route_id: id, route_type: routeType, location } = record;
    const longName = record.route_long_name ? formatName(record.route_long_name) : record.route_short_name;
    if (longName === undefined) {
      reader.diagnostics.addError(location, 'A route requires route_short_name or route_long_name', id);
      reader.rejectId('route_id', id);
      continue;
    }
    if (routeType !== undefined && !BUS_ROUTE_TYPE_PATTERN.test(String(routeType))) {
      const message = 'route_type is not a bus, but the app shows every route as a bus';
      reader.diagnostics.addWarning(location, message, String(routeType));
    }
    routes.push({
      id,
      shortName: record.route_short_name ?? longName,
      longName,
      color: record.route_color?.replace('#', '').toUpperCase() ?? null,
      shape: shapeByRouteId.get(id) ?? [],
      location,
    });
  }
  return routes;
}
