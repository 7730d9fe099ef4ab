import type { ManifestEntry } from '../lib/datasets/manifestSchema';
import { COVERED_ISLAND_IDS } from '../lib/islands';
import type { ServiceDate } from '../lib/timetable/calendar';
import { pathSegmentSchema, type Dataset } from '../lib/timetable/datasetSchema';
import { DatasetValidationError, validateDataset } from '../lib/timetable/datasetValidation';
import { compileDataset } from './compile/compileDataset';
import { resolveValidityWindow } from './compile/validityWindow';
import { assignVersion } from './output/datasetFile';
import { SourceError, type Diagnostics } from './source/diagnostics';
import { readSource } from './source/readSource';
import type { IslandSource } from './sourceDirectories';
import { verifyExpiry, verifyReplacement, verifyServiceCoverage } from './verify/verifyDates';
import { verifySampleFlag } from './verify/verifySampleFlag';
import { verifySource } from './verify/verifySource';

export interface BuildOptions extends IslandSource {
  /** The current date in the Azores. It affects the diagnostics, and never the dataset. */
  today: ServiceDate;
  /** The version that the dataset would replace. */
  publishedEntry?: ManifestEntry;
}

async function compileSource(options: BuildOptions, diagnostics: Diagnostics): Promise<Dataset | null> {
  const { islandId, sourcePath, today, publishedEntry } = options;
  const source = await readSource(sourcePath, diagnostics);
  if (!source) return null;

  await verifySampleFlag(sourcePath, source.metadata, diagnostics);
  verifySource(source, islandId, diagnostics);
  const window = resolveValidityWindow(source, diagnostics);
  if (!window) return null;
  verifyExpiry(window, source.metadata, today, diagnostics);
  if (publishedEntry) verifyReplacement(window, source.metadata, publishedEntry, today, diagnostics);
  if (diagnostics.hasErrors()) return null;

  const dataset = compileDataset(source, islandId, window, diagnostics);
  verifyServiceCoverage(dataset, source.metadata, diagnostics);
  return dataset;
}

/** Reads, verifies and compiles one source, and writes nothing. Returns null when `diagnostics` has an error. */
export function buildDataset(options: BuildOptions, diagnostics: Diagnostics): Promise<Dataset | null> {
  const location = { file: options.sourcePath };
  return diagnostics.catchSourceError(async () => {
    if (!pathSegmentSchema.safeParse(options.islandId).success) {
      const message =
        'The island id must be 1 to 64 ASCII letters, digits, "-" or "_", and start with no symbol';
      throw new SourceError(location, message, options.islandId);
    }
    if (!COVERED_ISLAND_IDS.includes(options.islandId)) {
      diagnostics.addWarning(
        location,
        `The app shows only the ids ${COVERED_ISLAND_IDS.join(', ')}`,
        options.islandId,
      );
    }
    const compiledDataset = await compileSource(options, diagnostics);
    if (!compiledDataset) return null;
    const dataset = assignVersion(compiledDataset);
    try {
      await validateDataset(dataset);
    } catch (error) {
      if (!(error instanceof DatasetValidationError)) throw error;
      throw new SourceError(location, `The app would reject this dataset: ${error.message}`);
    }
    return dataset;
  });
}
