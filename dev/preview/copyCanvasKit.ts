import { copyFile } from 'node:fs/promises';
import path from 'node:path';

const PUBLIC_DIRECTORY = path.resolve(__dirname, '../public');

/** Copies the files that `loadCanvasKit` requests into the preview's static directory. */
export async function copyCanvasKit(): Promise<void> {
  const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    await copyFile(path.join(sourceDirectory, fileName), path.join(PUBLIC_DIRECTORY, fileName));
  }
}
