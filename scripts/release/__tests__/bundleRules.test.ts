import { findFontViolations, findSourceViolations } from '../bundleRules';

const SHIPPED_SOURCES = ['__prelude__', '/index.tsx', '/app/_layout.tsx', '/node_modules/zod/index.js'];
const USED_FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'PlayfairDisplay_600SemiBold',
  'Ionicons',
].map((name) => `/node_modules/fonts/${name}.ttf`);

describe('findSourceViolations', () => {
  it('accepts the production sources', () => {
    expect(findSourceViolations(SHIPPED_SOURCES)).toEqual([]);
  });

  it.each([
    '/dev/billing/fakeStore.ts',
    '/tests/harness/index.ts',
    '/publisher/report.ts',
    '/lib/map/__tests__/tiles.ts',
  ])('reports %s', (sourcePath) => {
    expect(findSourceViolations([...SHIPPED_SOURCES, sourcePath])).toEqual([
      `the bundle contains ${sourcePath}`,
    ]);
  });

  it('reports a source map without the entry point', () => {
    expect(findSourceViolations([])).toEqual(['the source map does not list /index.tsx']);
  });
});

describe('findFontViolations', () => {
  it('accepts the fonts that the app uses', () => {
    expect(findFontViolations(USED_FONTS)).toEqual([]);
  });

  it('reports another icon set', () => {
    expect(findFontViolations([...USED_FONTS, '/node_modules/fonts/Feather.ttf'])).toEqual([
      'the bundle contains the unused font Feather',
    ]);
  });

  it('reports a missing font', () => {
    expect(findFontViolations(USED_FONTS.slice(1))).toEqual(['the bundle lacks the font Inter_400Regular']);
  });
});
