import { Diagnostics, formatDiagnostic, MAX_DIAGNOSTICS_PER_GROUP } from '../diagnostics';

it('counts every repetition of a fault but keeps only the first ones', () => {
  const diagnostics = new Diagnostics();
  for (let line = 1; line <= MAX_DIAGNOSTICS_PER_GROUP + 7; line++)
    diagnostics.addError({ file: 'a.csv', line }, 'Bad');
  diagnostics.addError({ file: 'a.csv', line: 1 }, 'Other');

  expect(diagnostics.getCount('error')).toBe(MAX_DIAGNOSTICS_PER_GROUP + 8);
  expect(diagnostics.listDiagnostics().slice(MAX_DIAGNOSTICS_PER_GROUP).map(formatDiagnostic)).toEqual([
    'a.csv:1: error: Other',
    'a.csv: error: 7 more of: Bad',
  ]);
});

it('escapes control characters in a value', () => {
  const text = formatDiagnostic({
    file: 'a.csv',
    line: 2,
    severity: 'error',
    message: 'Bad',
    value: 'a\u001b\n',
  });
  expect(text).toBe('a.csv:2: error: Bad: "a\\u001b\\n"');
});

it('does not hide a programming error as a source error', async () => {
  const read = () => Promise.reject(new TypeError('Defect'));
  await expect(new Diagnostics().catchSourceError(read)).rejects.toThrow('Defect');
});
