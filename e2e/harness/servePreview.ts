import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { copyCanvasKit } from '../../dev/preview/copyCanvasKit';
import { publishAllIslands } from '../../dev/publishAllIslands';
import { startServers } from '../../dev/startServers';
import { runExpo } from '../../scripts/runExpo';
import { TEST_DATE } from '../../tests/harness/testClock';
import { APP_URL } from './environment';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Serves a static export of the preview. Its port opens last, and Playwright waits for that. */
async function servePreview(): Promise<void> {
  const { hostname: host, port } = new URL(APP_URL);
  const datasetDirectory = path.join(PROJECT_DIRECTORY, `build/e2e-datasets-${port}`);
  const devDirectory = path.join(PROJECT_DIRECTORY, 'dev');

  await publishAllIslands(datasetDirectory, TEST_DATE);
  await startServers({ host, appPort: Number(port), datasetDirectory });
  await copyCanvasKit();
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { projectDirectory: devDirectory });

  const server = Fastify();
  await server.register(fastifyStatic, { root: path.join(devDirectory, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await server.listen({ host, port: Number(port) });
}

void servePreview();
