/** Release builds refuse plain HTTP. A query or fragment would swallow the appended path. */
const SERVER_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Validates the value of EXPO_PUBLIC_DATASET_SERVER_URL and removes trailing slashes. */
export function parseDatasetServerUrl(value: string | undefined): string {
  if (!value) {
    throw new Error(
      'EXPO_PUBLIC_DATASET_SERVER_URL was not set when this bundle was built. ' +
        'Set it as docs/release.md describes, or start the development entry point with "npm run dev".',
    );
  }
  if (!SERVER_URL_PATTERN.test(value)) {
    throw new Error(
      `Invalid EXPO_PUBLIC_DATASET_SERVER_URL "${value}": expected an https:// URL without a query or fragment`,
    );
  }
  return value.replace(/\/+$/, '');
}
