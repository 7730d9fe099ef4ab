import type { Route } from '../../lib/timetable/datasetSchema';
import type { Coordinates } from '../../lib/timetable/geometry';
import type { FeedReader } from './feedReader';
import { findMainTrips, type FeedTrip } from './readTrips';
import { simplifyLine } from './simplifyLine';
import { SHAPES_TABLE } from './tableSchemas';

const SHAPE_TOLERANCE_METERS = 5;
/** About 1 m. */
const COORDINATE_DECIMALS = 5;

interface ShapePoint extends Coordinates {
  sequence: number;
}

function toRouteShape(points: ShapePoint[]): Route['shape'] {
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMALS));
  points.sort((first, second) => first.sequence - second.sequence);
  const line = points.length < 2 ? [] : simplifyLine(points, SHAPE_TOLERANCE_METERS);
  return line.map(({ lat, lon }) => [roundDegrees(lat), roundDegrees(lon)]);
}

/** A route has one shape in a dataset: that of its main trip. Only those shapes are kept in memory. */
export async function readRouteShapes(
  reader: FeedReader,
  trips: readonly FeedTrip[],
): Promise<Map<string, Route['shape']>> {
  const shapedTrips = trips.filter((trip): trip is FeedTrip & { shapeId: string } => trip.shapeId !== null);
  if (shapedTrips.length > 0 && !reader.files.fileNames.includes(SHAPES_TABLE.file)) {
    const [{ location, shapeId }] = shapedTrips;
    const message = 'shape_id is set but the feed has no shapes.txt, so routes are drawn from stop to stop';
    reader.diagnostics.addWarning(location, message, shapeId);
    return new Map();
  }

  const mainTrips = [...findMainTrips(shapedTrips).values()];
  const pointsByShapeId = new Map(mainTrips.map((trip): [string, ShapePoint[]] => [trip.shapeId, []]));
  const shapeIds = new Set<string>();
  await reader.forEachRecord(SHAPES_TABLE, (record) => {
    shapeIds.add(record.shape_id);
    pointsByShapeId
      .get(record.shape_id)
      ?.push({ lat: record.shape_pt_lat, lon: record.shape_pt_lon, sequence: record.shape_pt_sequence });
  });

  for (const { shapeId, location } of shapedTrips) {
    if (!shapeIds.has(shapeId) && !reader.isIdRejected('shape_id', shapeId)) {
      reader.diagnostics.addError(location, 'shape_id is not in shapes.txt', shapeId);
    }
  }
  const shapeById = new Map([...pointsByShapeId].map(([shapeId, points]) => [shapeId, toRouteShape(points)]));
  return new Map(mainTrips.map((trip) => [trip.routeId, shapeById.get(trip.shapeId) ?? []]));
}
