import { parseServerConfig } from '../serverConfig';

describe('parseServerConfig', () => {
  it('listens on loopback by default', () => {
    expect(parseServerConfig({ DATASET_DIRECTORY: __dirname })).toEqual({
      host: '127.0.0.1',
      port: 8787,
      datasetDirectory: __dirname,
    });
  });

  it('reads HOST and PORT', () => {
    const config = parseServerConfig({ HOST: '::1', PORT: '9000', DATASET_DIRECTORY: __dirname });
    expect(config).toMatchObject({ host: '::1', port: 9000 });
  });

  it.each([
    ['PORT', ''],
    ['PORT', '80a'],
    ['PORT', '65536'],
    ['HOST', ''],
    ['HOST', 'two words'],
    ['DATASET_DIRECTORY', ''],
    ['DATASET_DIRECTORY', __filename],
  ])('names %s and its invalid value "%s"', (name, value) => {
    expect(() => parseServerConfig({ DATASET_DIRECTORY: __dirname, [name]: value })).toThrow(
      `Invalid ${name} "${value}"`,
    );
  });
});
