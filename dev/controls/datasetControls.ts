import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse as parseQueryString } from 'node:querystring';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { readPublishedDatasets } from '../readPublishedDatasets';
import { createScenarioResponse, scenarioSchema, type DatasetScenario } from './datasetScenarios';

/** Selects a scenario for one request, as a query string. Parallel tests use it and share no state. */
export const SCENARIO_HEADER = 'x-dataset-scenario';

/** Adds `/controls` to the dataset server. Under the `normal` scenario, the server's own routes answer. */
export function registerDatasetControls(server: FastifyInstance, datasetDirectory: string): void {
  let selectedScenario: DatasetScenario = { name: 'normal' };

  server.get('/controls', async (_request, reply) =>
    reply.type('text/html').send(await readFile(path.join(__dirname, 'controls.html'))),
  );

  server.get('/controls/scenario', async () => selectedScenario);

  server.put('/controls/scenario', async (request, reply) => {
    const scenario = scenarioSchema.safeParse(request.query);
    if (!scenario.success) return reply.code(400).send({ error: z.prettifyError(scenario.error) });
    selectedScenario = scenario.data;
    return selectedScenario;
  });

  // A browser sends a preflight request for the app's Cache-Control header. Phones send none.
  server.options('/datasets/*', async (_request, reply) =>
    reply.code(204).header('access-control-allow-headers', 'cache-control').send(),
  );

  server.addHook('onRequest', async (request, reply) => {
    if (request.method === 'OPTIONS' || !request.url.startsWith('/datasets/')) return;
    const header = request.headers[SCENARIO_HEADER];
    const scenario = scenarioSchema.safeParse(header ? parseQueryString(String(header)) : selectedScenario);
    if (!scenario.success) return reply.code(400).send({ error: z.prettifyError(scenario.error) });
    if (scenario.data.name === 'normal') return;

    const datasets = readPublishedDatasets(datasetDirectory);
    const { status, body, isStalled } = createScenarioResponse(datasets, scenario.data, request.url);
    // The routes' gzip hook would cache one scenario's body for another, and wait for a stalled body to end.
    reply.hijack();
    reply.raw.writeHead(status, {
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
      'content-type': 'application/json',
    });
    reply.raw.write(body);
    if (!isStalled) reply.raw.end();
  });
}
