import { readdir } from 'node:fs/promises';

import { normalizeName } from '../../lib/search/tokenize';
import { reportMisnamedFiles } from '../source/fileNames';
import type { SourcePlace, SourceTimetable } from '../source/sourceModel';
import { HOLIDAYS_FILE, readHolidaysSheet } from './calendarSheets';
import { ISLAND_FILE, readIslandSheet } from './islandSheet';
import { PLACES_FILE, readPlacesSheet } from './networkSheets';
import type { SheetDirectory } from './sheetFile';
import { createStopLookup } from './stopLookup';

const SIDE_SHEET_FILES = [ISLAND_FILE, PLACES_FILE, HOLIDAYS_FILE];

/** A maintainer's place replaces the generated one of the same name or id, and inherits its stops by default. */
function mergePlaces(sheetPlaces: SourcePlace[], generatedPlaces: SourcePlace[]): SourcePlace[] {
  const generatedByName = new Map(generatedPlaces.map((place) => [normalizeName(place.name), place]));
  const sheetNames = new Set(sheetPlaces.map((place) => normalizeName(place.name)));
  const sheetIds = new Set(sheetPlaces.map((place) => place.id));
  return [
    ...sheetPlaces.map((place) => {
      const generated = generatedByName.get(normalizeName(place.name));
      const inheritsStops = generated && place.stopIds.length === 0 && place.kind !== 'sight';
      return inheritsStops ? { ...place, stopIds: generated.stopIds } : place;
    }),
    ...generatedPlaces.filter(
      (place) => !sheetNames.has(normalizeName(place.name)) && !sheetIds.has(place.id),
    ),
  ];
}

/** Applies the optional island.csv, places.csv and holidays.csv of `directory` to a GTFS feed. */
export async function applySideSheets(
  feed: SourceTimetable,
  directory: SheetDirectory,
): Promise<SourceTimetable> {
  const fileNames = await readdir(directory.path);
  reportMisnamedFiles(fileNames, SIDE_SHEET_FILES, directory.diagnostics);
  const sheetFiles = SIDE_SHEET_FILES.filter((file) => fileNames.includes(file));
  for (const file of sheetFiles) directory.diagnostics.addNote({ file }, 'Read from beside the feed');

  const source = { ...feed };
  if (sheetFiles.includes(ISLAND_FILE)) {
    const metadata = (await readIslandSheet(directory, { isWindowRequired: false })) ?? feed.metadata;
    const { validFrom = feed.metadata.validFrom, validTo = feed.metadata.validTo } = metadata;
    source.metadata = { ...metadata, validFrom, validTo };
  }
  if (sheetFiles.includes(PLACES_FILE)) {
    source.places = mergePlaces(await readPlacesSheet(directory, createStopLookup(feed.stops)), feed.places);
  }
  if (sheetFiles.includes(HOLIDAYS_FILE)) source.holidays = await readHolidaysSheet(directory);
  return source;
}
