import { statSync } from 'node:fs';

import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'expected an IP address or a host name')
    .default('127.0.0.1'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'expected an integer from 0 to 65535')
    .transform(Number)
    .default(8787),
  DATASET_DIRECTORY: z
    .string()
    .refine((directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory(), {
      error: 'expected an existing directory; create it with npm run datasets:build',
    })
    .prefault('build/datasets'),
});

interface ServerConfig {
  host: string;
  port: number;
  datasetDirectory: string;
}

/** Throws one error that names every invalid variable and its value. */
export function parseServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(environment, { reportInput: true });
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `Invalid ${String(issue.path[0])} "${String(issue.input)}": ${issue.message}`,
    );
    throw new Error(messages.join('\n'));
  }
  return { host: result.data.HOST, port: result.data.PORT, datasetDirectory: result.data.DATASET_DIRECTORY };
}
