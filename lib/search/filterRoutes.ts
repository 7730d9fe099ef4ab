import { getPatterns } from '../timetable/patterns';
import { listRouteSummaries, type RouteSummary } from '../timetable/routeSummaries';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import { createTextIndex } from './textIndex';
import { matchText } from './textMatching';
import { tokenizeQuery } from './tokenize';

export interface RouteMatch {
  summary: RouteSummary;
  /** The stop that matched, when neither the route's number nor its name did. */
  stopName: string | null;
}

const getRouteNameIndex = defineLazyIndex((timetable) =>
  createTextIndex(
    listRouteSummaries(timetable).map((summary) => {
      const { shortName, longName } = summary.route;
      return { summary, name: `${shortName} ${longName}`, aliases: [shortName] };
    }),
  ),
);

const getStopNameIndex = defineLazyIndex((timetable) => {
  const { stops, trips } = timetable;
  const documents = stops.map(({ name, aliases }) => ({ name, aliases, routeIds: new Set<string>() }));
  for (const { stopIndexes, tripIndexes } of getPatterns(timetable)) {
    new Set(tripIndexes.map((tripIndex) => trips[tripIndex].routeId)).forEach((routeId) => {
      stopIndexes.forEach((stopIndex) => documents[stopIndex].routeIds.add(routeId));
    });
  }
  return createTextIndex(documents);
});

function matchRoutes(timetable: Timetable, tokens: string[], allowTypos: boolean): RouteMatch[] {
  const query = { tokens, allowTypos, limit: Infinity };
  const namedSummaries = matchText(getRouteNameIndex(timetable), query).map(
    ({ document }) => document.summary,
  );

  const stopNameByRouteId = new Map<string, string>();
  for (const { document } of matchText(getStopNameIndex(timetable), query)) {
    document.routeIds.forEach((routeId) => {
      if (!stopNameByRouteId.has(routeId)) stopNameByRouteId.set(routeId, document.name);
    });
  }
  const stopMatches = listRouteSummaries(timetable)
    .filter((summary) => stopNameByRouteId.has(summary.route.id) && !namedSummaries.includes(summary))
    .map((summary) => ({ summary, stopName: stopNameByRouteId.get(summary.route.id)! }));
  return [...namedSummaries.map((summary) => ({ summary, stopName: null })), ...stopMatches];
}

/** Lists the routes that match `text` by number or name, then by a stop. Blank text lists every route. */
export function filterRoutes(timetable: Timetable, text: string): RouteMatch[] {
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0)
    return listRouteSummaries(timetable).map((summary) => ({ summary, stopName: null }));
  const literalMatches = matchRoutes(timetable, tokens, false);
  return literalMatches.length > 0 ? literalMatches : matchRoutes(timetable, tokens, true);
}
