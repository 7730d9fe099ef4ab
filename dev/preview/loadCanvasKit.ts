/** Declared by /canvaskit.js. */
declare const CanvasKitInit: (options: { locateFile(fileName: string): string }) => Promise<unknown>;

/**
 * Sets the `CanvasKit` global that Skia draws with in a browser. A script element keeps CanvasKit out of the
 * bundle, which phones share. `copyCanvasKit` provides the two files.
 */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = () =>
      reject(new Error(`Cannot load ${script.src}; start the preview with "npm run dev"`));
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: (fileName) => `/${fileName}` }) });
}
