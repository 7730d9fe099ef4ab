import { z } from 'zod';

import { pathSegmentSchema, serviceDateSchema } from '../timetable/datasetSchema';

export const manifestEntrySchema = z.object({
  id: pathSegmentSchema,
  datasetVersion: pathSegmentSchema,
  /** Any integer, so that an app can detect a format that is newer than itself. */
  formatVersion: z.int().positive(),
  operatorName: z.string().min(1),
  isSample: z.boolean(),
  validFrom: serviceDateSchema,
  validTo: serviceDateSchema,
  stopCount: z.int().nonnegative(),
  routeCount: z.int().nonnegative(),
  /** `<id>/<datasetVersion>.json`, relative to the manifest. */
  url: z.string().regex(/^[\w-]+\/[\w-]+\.json$/),
  /** SHA-256 of the file's bytes, in lower-case hexadecimal. */
  checksum: z.string().regex(/^[0-9a-f]{64}$/),
  byteLength: z.int().positive(),
});

export const manifestSchema = z.object({ islands: z.array(manifestEntrySchema) });

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function findManifestEntry(manifest: Manifest | undefined, islandId: string): ManifestEntry | null {
  return manifest?.islands.find(({ id }) => id === islandId) ?? null;
}
