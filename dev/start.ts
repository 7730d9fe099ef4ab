import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getAzoresTime } from '../lib/timetable/calendar';
import { DEFAULT_APP_PORT, getServerPorts, getServerUrls } from './ports';
import { copyCanvasKit } from './preview/copyCanvasKit';
import { publishAllIslands } from './publishAllIslands';
import { startServers } from './startServers';

/** Phones reach the servers through the local network. */
const HOST = '0.0.0.0';
const MIN_APP_PORT = 1024;
const MAX_APP_PORT = 65_533;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_APP_PORT) },
      'dev-client': { type: 'boolean', default: false },
      clear: { type: 'boolean', default: false },
    },
  });
  const appPort = Number(values.port);
  if (!Number.isInteger(appPort) || appPort < MIN_APP_PORT || appPort > MAX_APP_PORT) {
    throw new Error(
      `Invalid --port "${values.port}": expected an integer from ${MIN_APP_PORT} to ${MAX_APP_PORT}`,
    );
  }
  const expoArguments = [
    values['dev-client'] ? '--dev-client' : '--go',
    ...(values.clear ? ['--clear'] : []),
  ];
  return { appPort, expoArguments };
}

/** Expo would prompt for another port, on which the app could not find the other servers. */
async function assertPortsAvailable(appPort: number): Promise<void> {
  const ports = [appPort, ...Object.values(getServerPorts(appPort))];
  for (const port of ports) {
    const probeServer = createServer().listen(port, HOST);
    await once(probeServer, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is in use, and the development servers need ports ${ports.join(', ')}.\n` +
          `Stop the process that uses it, or choose other ports: npm run dev -- --port ${appPort + 10}`,
      );
    });
    await once(probeServer.close(), 'close');
  }
}

function printInstructions(appPort: number): void {
  const previewUrl = `http://localhost:${appPort}`;
  const { datasetServerUrl } = getServerUrls(previewUrl);
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const phoneInstructions = networkAddress
    ? `on the same network, scan Expo's QR code or open exp://${networkAddress}:${appPort} in Expo Go`
    : 'connect this computer to the same network as the phone, then start again';
  console.log(`
  Phone            ${phoneInstructions}
                   (for a development build: npm run dev -- --dev-client)
  Browser preview  ${previewUrl}
  Datasets         ${datasetServerUrl}/datasets/manifest.json
  Update controls  ${datasetServerUrl}/controls

  Ctrl-C stops all servers.
`);
}

/** Resolves to Expo's exit code. Expo owns the terminal, so a Ctrl-C can reach it alone. */
async function startExpo(appPort: number, expoArguments: string[]): Promise<number> {
  const expoProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', String(appPort), ...expoArguments],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Without a terminal, nobody can open the debugger that Expo would download.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        ...process.env,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  const [exitCode] = await once(expoProcess, 'exit');
  return exitCode ?? 0;
}

async function startDevelopment(): Promise<number> {
  const { appPort, expoArguments } = parseOptions();
  await assertPortsAvailable(appPort);

  console.log('Building the datasets...');
  const datasetDirectory = path.resolve(__dirname, `../build/dev-datasets-${appPort}`);
  await publishAllIslands(datasetDirectory, getAzoresTime(Date.now()).date);
  await copyCanvasKit();
  await startServers({ host: HOST, appPort, datasetDirectory });

  printInstructions(appPort);
  return startExpo(appPort, expoArguments);
}

// Exiting closes the servers of this process, with any response that the controls have stalled.
startDevelopment().then(
  (exitCode) => process.exit(exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
