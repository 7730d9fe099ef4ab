import { createServer } from '../server/createServer';
import { registerDatasetControls } from './controls/datasetControls';
import { createFakeServer } from './fakeServer';
import { getServerPorts } from './ports';

interface ServerOptions {
  host: string;
  appPort: number;
  datasetDirectory: string;
}

/** Starts the real dataset server with the development controls, and the fake store and tile provider. */
export async function startServers({ host, appPort, datasetDirectory }: ServerOptions): Promise<void> {
  const { datasetServerPort, fakeServerPort } = getServerPorts(appPort);
  const datasetServer = createServer(datasetDirectory);
  registerDatasetControls(datasetServer, datasetDirectory);
  const fakeServer = await createFakeServer();

  await datasetServer.listen({ host, port: datasetServerPort });
  await fakeServer.listen({ host, port: fakeServerPort });
}
