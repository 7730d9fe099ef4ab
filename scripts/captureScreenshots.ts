import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '../lib/i18n/languages';

const USAGE = `Usage: npm run screenshots -- [name pattern ...] [--width 320..430] [--language ${LANGUAGES.join('|')}] [--font-scale 1..2]`;

const optionsSchema = z.object({
  width: z.coerce.number().int().min(320).max(430).optional(),
  language: z.enum(LANGUAGES).optional(),
  'font-scale': z.coerce.number().min(1).max(2).optional(),
});

function captureScreenshots(): number {
  const { values, positionals: namePatterns } = parseArgs({
    allowPositionals: true,
    options: { width: { type: 'string' }, language: { type: 'string' }, 'font-scale': { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));

  // Playwright matches against "<project> <file> <scene name>", and a scene name has no space.
  const grepArguments =
    namePatterns.length > 0 ? ['--grep', `screenshots\\.ts \\S*(${namePatterns.join('|')})`] : [];
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', '--project=screenshots', ...grepArguments],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        SCREENSHOT_WIDTH: values.width,
        SCREENSHOT_LANGUAGE: values.language,
        SCREENSHOT_FONT_SCALE: values['font-scale'],
      },
    },
  );
  if (status === 0) console.log('The screenshots are in build/screenshots.');
  return status ?? 1;
}

try {
  process.exitCode = captureScreenshots();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 1;
}
