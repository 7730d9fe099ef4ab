import { parseDatasetServerUrl } from '../datasetServerUrl';

describe('parseDatasetServerUrl', () => {
  it.each([
    ['https://data.example.com', 'https://data.example.com'],
    ['https://data.example.com/', 'https://data.example.com'],
    ['https://example.com:8443/carreira/', 'https://example.com:8443/carreira'],
  ])('reads %s as %s', (value, expectedUrl) => {
    expect(parseDatasetServerUrl(value)).toBe(expectedUrl);
  });

  it.each([undefined, ''])('names the variable when its value is %p', (value) => {
    expect(() => parseDatasetServerUrl(value)).toThrow('EXPO_PUBLIC_DATASET_SERVER_URL was not set');
  });

  it.each(['http://data.example.com', 'data.example.com', 'https://', 'https://example.com/?key=1'])(
    'rejects %s',
    (value) => {
      expect(() => parseDatasetServerUrl(value)).toThrow(`Invalid EXPO_PUBLIC_DATASET_SERVER_URL "${value}"`);
    },
  );
});
