import type { Manifest, ManifestEntry } from '../lib/datasets/manifestSchema';
import type { ServiceDate } from '../lib/timetable/calendar';
import type { Dataset } from '../lib/timetable/datasetSchema';
import { buildDataset, type BuildOptions } from './buildDataset';
import { checkDatasetByteLength } from './limits';
import { listChanges } from './output/changeReport';
import { serializeDataset, type DatasetFile } from './output/datasetFile';
import { readManifest, readPublishedDataset, writePublication } from './output/outputDirectory';
import { Diagnostics } from './source/diagnostics';
import type { IslandSource } from './sourceDirectories';
import { verifyCurrentPeriodKept } from './verify/verifyDates';

interface PublicationOptions {
  sources: IslandSource[];
  outputDirectory: string;
  /** The current date in the Azores. */
  today: ServiceDate;
}

export interface DatasetSummary {
  entry: ManifestEntry;
  placeCount: number;
  tripCount: number;
  stopTimeCount: number;
  /** One line for each kind of change against the published version. */
  changes: string[];
}

export interface IslandResult extends IslandSource {
  diagnostics: Diagnostics;
  /** Null when `diagnostics` has an error. */
  summary: DatasetSummary | null;
}

export interface PublicationResult {
  isPublished: boolean;
  outputDirectory: string;
  islands: IslandResult[];
  /** Concerns the output directory and not one source. */
  diagnostics: Diagnostics;
}

/** Returns the change report. Throws a `SourceError` when `dataset` must not replace the published version. */
async function compareWithPublished(
  dataset: Dataset,
  { publishedEntry, sourcePath, today }: BuildOptions,
  outputDirectory: string,
) {
  if (!publishedEntry) return ['First publication'];
  if (publishedEntry.datasetVersion === dataset.island.datasetVersion) return ['Unchanged'];
  const heading = `Replaces version ${publishedEntry.datasetVersion}`;
  const publishedDataset = await readPublishedDataset(outputDirectory, publishedEntry);
  if (!publishedDataset) return [`${heading}, whose file is unreadable`];
  verifyCurrentPeriodKept(dataset, publishedDataset, today, { file: sourcePath });
  return [heading, ...listChanges(publishedDataset, dataset)];
}

function prepareIsland(options: BuildOptions, outputDirectory: string, diagnostics: Diagnostics) {
  return diagnostics.catchSourceError(async () => {
    const dataset = await buildDataset(options, diagnostics);
    if (!dataset) return null;
    const file = serializeDataset(dataset);
    checkDatasetByteLength(file.bytes.length, { file: options.sourcePath });
    const summary: DatasetSummary = {
      entry: file.entry,
      placeCount: dataset.places.length,
      tripCount: dataset.trips.length,
      stopTimeCount: dataset.stopTimes.length,
      changes: await compareWithPublished(dataset, options, outputDirectory),
    };
    return { file, summary };
  });
}

/** A production build into a directory that once held samples would go on serving them. */
function warnAboutKeptSamples(
  manifest: Manifest,
  { sources, outputDirectory }: PublicationOptions,
  diagnostics: Diagnostics,
) {
  for (const { id, isSample } of manifest.islands) {
    if (!isSample || sources.some((source) => source.islandId === id)) continue;
    diagnostics.addWarning(
      { file: outputDirectory },
      'The manifest keeps a sample from an earlier publication',
      id,
    );
  }
}

/** Publishes every source, or none when any has an error. Bad input is reported in the result, not thrown. */
export async function publishSources(options: PublicationOptions): Promise<PublicationResult> {
  const { sources, outputDirectory, today } = options;
  const islands: IslandResult[] = [];
  const diagnostics = new Diagnostics();
  const result = { isPublished: false, outputDirectory, islands, diagnostics };
  if (sources.length === 0 || new Set(sources.map((source) => source.islandId)).size < sources.length) {
    const islandIds = sources.map((source) => source.islandId).join(', ');
    diagnostics.addError(
      { file: outputDirectory },
      'Expected one or more sources with distinct island ids',
      islandIds,
    );
  }
  const publishedManifest = await diagnostics.catchSourceError(() => readManifest(outputDirectory));

  const files: DatasetFile[] = [];
  for (const source of sources) {
    const publishedEntry = publishedManifest?.islands.find((entry) => entry.id === source.islandId);
    const islandDiagnostics = new Diagnostics();
    const prepared = await prepareIsland(
      { ...source, today, publishedEntry },
      outputDirectory,
      islandDiagnostics,
    );
    islands.push({ ...source, diagnostics: islandDiagnostics, summary: prepared?.summary ?? null });
    if (prepared) files.push(prepared.file);
  }
  if (diagnostics.hasErrors() || files.length < sources.length) return result;

  const manifest = await diagnostics.catchSourceError(() => writePublication(outputDirectory, files));
  if (manifest) warnAboutKeptSamples(manifest, options, diagnostics);
  return { ...result, isPublished: manifest !== null };
}
