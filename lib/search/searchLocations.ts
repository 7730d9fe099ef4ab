import { GAZETTEERS, type IslandGazetteer } from '../islands';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import { sortByIsland } from './islandOrder';
import { createKnownPlaceCatalog, getLocationCatalog, type CatalogEntry } from './locationCatalog';
import { createTextIndex, type TextIndex } from './textIndex';
import { matchText, type TextMatch } from './textMatching';
import { tokenizeQuery } from './tokenize';
import type { SearchResult } from './types';

/** Longer text matches nothing. */
export const MAX_SEARCH_TEXT_LENGTH = 200;

interface SearchOptions {
  text: string;
  /** The downloaded islands. */
  timetables: readonly Timetable[];
  activeIslandId: string | null;
  limit: number;
}

interface SearchSource {
  island: { id: string; name: string };
  index: TextIndex<CatalogEntry>;
}

type CatalogMatch = TextMatch<CatalogEntry>;

const getLocationIndex = defineLazyIndex((timetable) => createTextIndex(getLocationCatalog(timetable)));

const KNOWN_PLACE_SOURCES = GAZETTEERS.map(defineKnownPlaceSource);

function defineKnownPlaceSource(island: IslandGazetteer): SearchSource {
  let index: TextIndex<CatalogEntry> | undefined;
  return {
    island,
    get index() {
      return (index ??= createTextIndex(createKnownPlaceCatalog(island)));
    },
  };
}

/** Lists the downloaded islands, then the gazetteer of every other island, each nearest first. */
function listSources({ timetables, activeIslandId }: SearchOptions): SearchSource[] {
  const downloadedSources = timetables.map((timetable) => ({
    island: timetable.island,
    index: getLocationIndex(timetable),
  }));
  const otherSources = KNOWN_PLACE_SOURCES.filter(
    ({ island }) => !timetables.some((timetable) => timetable.island.id === island.id),
  );
  return [downloadedSources, otherSources].flatMap((sources: SearchSource[]) =>
    sortByIsland(sources, ({ island }) => island.id, activeIslandId),
  );
}

/** Reads "Ribeirinha Faial" as "Ribeirinha" on Faial. */
function matchWithoutIslandName(
  { island, index }: SearchSource,
  tokens: string[],
  limit: number,
): CatalogMatch[] {
  const islandTokens = tokenizeQuery(island.name);
  const placeTokens = tokens.slice(0, -islandTokens.length);
  const endsWithIslandName = tokens.slice(placeTokens.length).join() === islandTokens.join();
  if (!endsWithIslandName || placeTokens.length === 0) return [];
  return matchText(index, { tokens: placeTokens, allowTypos: false, limit });
}

function matchLiterally(source: SearchSource, tokens: string[], limit: number): CatalogMatch[] {
  const matches = matchText(source.index, { tokens, allowTypos: false, limit });
  return matches.length > 0 ? matches : matchWithoutIslandName(source, tokens, limit);
}

/** The sort is stable, so matches of equal quality keep the order of their sources. */
function rankMatches(matches: CatalogMatch[], activeIslandId: string | null): CatalogMatch[] {
  const getIslandRank = ({ document }: CatalogMatch) => (document.result.islandId === activeIslandId ? 0 : 1);
  return matches.sort(
    (first, second) => getIslandRank(first) - getIslandRank(second) || first.quality - second.quality,
  );
}

/** Searches names and aliases on every island. docs/search.md describes the matching and the ranking. */
export function searchLocations(options: SearchOptions): SearchResult[] {
  const { text, activeIslandId, limit } = options;
  const tokens = text.length > MAX_SEARCH_TEXT_LENGTH ? [] : tokenizeQuery(text);
  if (tokens.length === 0) return [];

  const sources = listSources(options);
  const literalMatches = sources.flatMap((source) => matchLiterally(source, tokens, limit));

  // Typo matches are noise beside a literal match, except that the active island is never left without one.
  const hasActiveIslandMatch = literalMatches.some(
    ({ document }) => document.result.islandId === activeIslandId,
  );
  const typoMatches = sources
    .filter(({ island }) =>
      island.id === activeIslandId ? !hasActiveIslandMatch : literalMatches.length === 0,
    )
    .flatMap(({ index }) => matchText(index, { tokens, allowTypos: true, limit }));

  return [...rankMatches(literalMatches, activeIslandId), ...rankMatches(typoMatches, activeIslandId)]
    .slice(0, limit)
    .map(({ document, alias }) => ({ ...document.result, alias }));
}
