import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent, get, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

/** Larger than the socket buffers, so the response is still in progress when the signal arrives. */
const DATASET_BYTE_LENGTH = 32 * 1024 * 1024;

it('finishes a download in progress after SIGTERM and exits with code 0', async () => {
  const datasetDirectory = await mkdtemp(path.join(tmpdir(), 'carreira-server-'));
  await mkdir(path.join(datasetDirectory, 'pico'));
  await writeFile(path.join(datasetDirectory, 'pico/v1.json'), Buffer.alloc(DATASET_BYTE_LENGTH));
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../main.ts')], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATASET_DIRECTORY: datasetDirectory },
  });
  const agent = new Agent({ keepAlive: true });

  try {
    const [startupLog] = await once(serverProcess.stdout, 'data');
    const origin = String(startupLog).match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      get(`${origin}/datasets/pico/v1.json`, { agent }, resolve).on('error', reject);
    });
    const exitEvent = once(serverProcess, 'exit');
    serverProcess.kill('SIGTERM');
    await once(serverProcess.stdout, 'data');

    expect((await buffer(response)).length).toBe(DATASET_BYTE_LENGTH);
    expect(await exitEvent).toEqual([0, null]);
  } finally {
    agent.destroy();
    serverProcess.kill('SIGKILL');
    await rm(datasetDirectory, { recursive: true });
  }
}, 60_000);
