import { createServer } from './createServer';
import { parseServerConfig } from './serverConfig';

/** Longer than the app's 20-second download timeout. */
const SHUTDOWN_TIMEOUT_MILLISECONDS = 25_000;
const IDLE_CHECK_INTERVAL_MILLISECONDS = 100;

async function startServer(): Promise<void> {
  const { host, port, datasetDirectory } = parseServerConfig(process.env);
  const server = createServer(datasetDirectory, { logger: true });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info(`Received ${signal}; closing after the responses in progress`);
      // `close` ends only the keep-alive connections that are idle when it is called.
      setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MILLISECONDS).unref();
      setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MILLISECONDS).unref();
      void server.close();
    });
  }

  await server.listen({ host, port });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
