import {
  BASE_FILES,
  buildSheets,
  buildValidSheets,
  createIslandSheet,
  TABLE_FILE,
  type SourceFiles,
} from '../../__tests__/sheetFixture';

function transformSheets(transform: (content: string) => string): SourceFiles {
  return Object.fromEntries(Object.entries(BASE_FILES).map(([file, content]) => [file, transform(content)]));
}

describe('sheets as people save them', () => {
  it.each<[string, (content: string) => string]>([
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['quoted decimal commas', (text) => text.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['empty rows', (text) => text.replaceAll('\n', '\n\n,,\n')],
    ['an empty first column', (text) => text.replace(/^/gm, ',')],
    ['trailing separators', (text) => text.replace(/$/gm, ',,')],
    ['title rows', (text) => `Horário de inverno\nEdited by,Maria\n\n${text}`],
    ['stray spaces', (text) => text.replaceAll(' ', ' \u00A0').replaceAll(',', ' , ')],
    ['quoted cells with semicolons', (text) => text.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ';')],
    ['decomposed accents', (text) => text.normalize('NFD')],
    [
      'upper-case keywords',
      (text) =>
        text.replace(/\b(name|lat|valid to|no|Line|outbound|Days|Daily)\b/g, (word) => word.toUpperCase()),
    ],
    ['7h30', (text) => text.replace(/0(\d):/g, '$1h')],
    ['7:30', (text) => text.replace(/0(\d):/g, '$1:')],
    ['07:30:00', (text) => text.replace(/\d\d:\d\d/g, '$&:00')],
    ['7:30 AM', (text) => text.replace(/0(\d:\d\d)/g, '$1 AM')],
    ['day-first dates', (text) => text.replace(/(\d{4})-0?(\d+)-0?(\d+)/g, '$3/$2/$1')],
  ])('gives the same dataset with %s', async (_name, transform) => {
    expect(await buildValidSheets(transformSheets(transform))).toEqual(await buildValidSheets());
  });

  it('matches stop names in any letter case and without accents', async () => {
    const table = BASE_FILES[TABLE_FILE].replace('São Carlos', 'SAO CARLOS');
    expect(await buildValidSheets({ [TABLE_FILE]: table })).toEqual(await buildValidSheets());
  });

  it('ignores the lock files of office programs', async () => {
    expect(await buildValidSheets({ 'tables/~$1.csv': '\0', '._stops.csv': '\0' })).toEqual(
      await buildValidSheets(),
    );
  });

  it('ignores the workbook beside a sheet', async () => {
    expect((await buildSheets({ 'tables/1.xlsx': '', 'stops.ods': '' })).errors).toEqual([]);
  });

  it("warns about a column of the maintainer's own", async () => {
    const { errors, warnings } = await buildSheets({ 'routes.csv': 'line,name,Remarks\n1,Coast,new' });
    expect(errors).toEqual([]);
    expect(warnings).toEqual(['routes.csv:1: warning: Ignored an unknown field: "Remarks"']);
  });
});

describe('sheets that cannot be read', () => {
  it.each<[string, SourceFiles, RegExp]>([
    ['Latin-1', { 'stops.csv': Buffer.from(BASE_FILES['stops.csv'], 'latin1') }, /^stops.csv:4: .*not UTF-8/],
    [
      'UTF-16',
      { 'routes.csv': Buffer.from('\uFEFFline,name\n1,A', 'utf16le') },
      /^routes.csv:1: .*not UTF-8/,
    ],
    ['an unclosed quote', { 'routes.csv': 'line,name\n1,"Coast' }, /^routes.csv:2: .*not valid CSV/],
    ['a missing sheet', { 'stops.csv': null }, /^stops.csv: .*missing/],
    ['no table', { [TABLE_FILE]: null }, /^tables: .*at least one/],
    ['a misnamed sheet', { 'holiday.csv': 'date,name' }, /^holiday.csv: .*Unknown sheet/],
    ['an empty sheet', { 'stops.csv': '' }, /^stops.csv: error: The sheet is empty$/],
    ['a sheet saved only as a workbook', { 'places.xlsx': '' }, /^places.xlsx: .*"places.csv"$/],
    ['a table saved only as a workbook', { 'tables/2.xlsx': '' }, /^tables\/2.xlsx: .*Only .csv/],
    ['a table in a subdirectory', { 'tables/summer/1.csv': '' }, /^tables\/summer: .*Only .csv/],
    [
      'a missing column',
      { 'stops.csv': 'name,lat\nAlfa,38.44' },
      /^stops.csv: .*columns name, lat, lon.*"name,lat"$/,
    ],
    ['a duplicate column', { 'routes.csv': 'line,name,Name\n1,A,B' }, /^routes.csv:1: .*Duplicate column/],
    ['a misspelt column', { 'routes.csv': 'line,name,colours\n1,A,' }, /:1: .*expected "colour": "colours"/],
    ['an unquoted comma', { 'routes.csv': 'line,name\n1,Coast, north' }, /:2: .*quote a value.*"north"/],
    [
      'an unquoted comma in a field',
      { 'island.csv': createIslandSheet({ credit: 'A, B' }) },
      /:3: .*one value/,
    ],
    [
      'a blank sample field',
      { 'island.csv': createIslandSheet({ sample: '' }) },
      /:8: .*"sample" is required/,
    ],
    ['a script URL', { 'island.csv': createIslandSheet({ website: 'javascript:void(0)' }) }, /:9: .*a URL/],
    [
      'a bad coordinate',
      { 'stops.csv': BASE_FILES['stops.csv'].replace('38.45', 'n/a') },
      /:3: .*"lat".*"n\/a"/,
    ],
    [
      'a sheet over 16 MB',
      { 'routes.csv': Buffer.alloc(17 * 1024 * 1024) },
      /^routes.csv: .*exceeds the limit/,
    ],
  ])('names the cause for %s', async (_name, files, expectedMessage) => {
    const { dataset, errors } = await buildSheets(files);
    expect(errors).toEqual([expect.stringMatching(expectedMessage)]);
    expect(dataset).toBeNull();
  });
});
