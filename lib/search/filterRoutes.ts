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

const getRouteIndexes = defineLazyIndex((timetable) => {
  const { routes, stops, trips } = timetable;
  const stopNamesByRouteId = new Map(routes.map(({ id }) => [id, new Set<string>()]));
  for (const { stopIndexes, tripIndexes } of getPatterns(timetable)) {
    new Set(tripIndexes.map((tripIndex) => trips[tripIndex].routeId)).forEach((routeId) => {
      const stopNames = stopNamesByRouteId.get(routeId)!;
      stopIndexes.forEach((stopIndex) => stopNames.add(stops[stopIndex].name));
    });
  }

  const documents = listRouteSummaries(timetable).map((summary) => {
    const { id, shortName, longName } = summary.route;
    return { summary, name: `${shortName} ${longName}`, shortName, stopNames: stopNamesByRouteId.get(id)! };
  });
  return {
    nameIndex: createTextIndex(
      documents.map(({ summary, name, shortName }) => ({ summary, name, aliases: [shortName] })),
    ),
    stopIndex: createTextIndex(
      documents.map(({ summary, name, stopNames }) => ({ summary, name, aliases: Array.from(stopNames) })),
    ),
  };
});

function matchRoutes(timetable: Timetable, tokens: string[], allowTypos: boolean): RouteMatch[] {
  const { nameIndex, stopIndex } = getRouteIndexes(timetable);
  const query = { tokens, allowTypos, limit: timetable.routes.length };
  const namedSummaries = matchText(nameIndex, query).map(({ document }) => document.summary);
  const stopMatches = matchText(stopIndex, query)
    .filter(({ document }) => !namedSummaries.includes(document.summary))
    .map(({ document, alias }) => ({ summary: document.summary, stopName: alias }));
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
