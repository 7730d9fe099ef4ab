import axios from 'axios';

import { formatTileKey, TileRateLimitError, type TileCoordinates, type TileSource } from './tileSource';

const REQUEST_TIMEOUT_MILLISECONDS = 20_000;
const URL_PLACEHOLDERS = ['{z}', '{x}', '{y}'];

interface TileProviderConfig {
  /** An XYZ URL such as `https://tiles.example.com/{z}/{x}/{y}@2x.png`. */
  urlTemplate: string | undefined;
  attribution: string | undefined;
}

function formatTileUrl(urlTemplate: string, { zoom, x, y }: TileCoordinates): string {
  return urlTemplate.replace('{z}', String(zoom)).replace('{x}', String(x)).replace('{y}', String(y));
}

/** Reads the delay-seconds form of a Retry-After header; returns null for any other value. */
function parseRetryAfter(headerValue: unknown): number | null {
  return typeof headerValue === 'string' && /^\d+$/.test(headerValue) ? Number(headerValue) * 1000 : null;
}

/** Returns null when `urlTemplate` is unset: there is no default provider. Throws for an incomplete `config`. */
export function createHttpTileSource({ urlTemplate, attribution }: TileProviderConfig): TileSource | null {
  if (!urlTemplate) return null;
  const missingPlaceholder = URL_PLACEHOLDERS.find((placeholder) => !urlTemplate.includes(placeholder));
  if (missingPlaceholder) throw new Error(`Tile urlTemplate lacks the ${missingPlaceholder} placeholder`);
  if (!attribution) throw new Error('Tile attribution is required when urlTemplate is set');

  return {
    attribution,
    async fetchTile(tile, signal) {
      const { status, headers, data } = await axios.get<ArrayBuffer>(formatTileUrl(urlTemplate, tile), {
        responseType: 'arraybuffer',
        timeout: REQUEST_TIMEOUT_MILLISECONDS,
        signal,
        validateStatus: (responseStatus) => responseStatus === 200 || responseStatus === 429,
      });
      if (status === 429) throw new TileRateLimitError(parseRetryAfter(headers['retry-after']));
      // A captive portal answers with status 200 and an HTML page, which must not enter the cache.
      const contentType = String(headers['content-type']);
      if (!contentType.startsWith('image/')) {
        throw new Error(`Tile ${formatTileKey(tile)} has content type "${contentType}", expected an image`);
      }
      return new Uint8Array(data);
    },
  };
}
