const ENTRY_POINT_PATH = '/index.tsx';
const SHIPPED_SOURCE_PATTERN = /^\/(index\.tsx$|(app|assets|components|lib|modules|node_modules)[/?])/;
/** Metro's own prelude and polyfills have no file. */
const VIRTUAL_SOURCE_PATTERN = /^(\0|__prelude__$)/;
const UNIT_TEST_PATTERN = /^\/(?!node_modules\/).*\/__tests__\//;

const EXPECTED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'PlayfairDisplay_600SemiBold',
  'Ionicons',
];
/** expo-router imports this font for its native tabs, whether or not an app uses them. */
const ROUTER_FONT_PATTERN = /^MaterialSymbols_/;

/** `sourcePaths` are a source map's `sources`, which start at the project's root. */
export function findSourceViolations(sourcePaths: readonly string[]): string[] {
  // Without this check, a change in the format of the paths would let every bundle pass.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) return [`the source map does not list ${ENTRY_POINT_PATH}`];
  return sourcePaths
    .filter((sourcePath) => !VIRTUAL_SOURCE_PATTERN.test(sourcePath))
    .filter((sourcePath) => !SHIPPED_SOURCE_PATTERN.test(sourcePath) || UNIT_TEST_PATTERN.test(sourcePath))
    .map((sourcePath) => `the bundle contains ${sourcePath}`);
}

export function findFontViolations(sourcePaths: readonly string[]): string[] {
  const fontNames = sourcePaths.flatMap((sourcePath) => /([^/]+)\.[ot]tf$/.exec(sourcePath)?.[1] ?? []);
  const unexpectedNames = fontNames.filter(
    (name) => !EXPECTED_FONT_NAMES.includes(name) && !ROUTER_FONT_PATTERN.test(name),
  );
  const missingNames = EXPECTED_FONT_NAMES.filter((name) => !fontNames.includes(name));
  return [
    ...unexpectedNames.map((name) => `the bundle contains the unused font ${name}`),
    ...missingNames.map((name) => `the bundle lacks the font ${name}`),
  ];
}
