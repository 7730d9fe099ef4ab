import { deviceFileStorage as storage } from '../deviceFileStorage';

// jest-expo replaces the native module with expo-file-system's own in-memory mock.

function writeText(path: string, text: string): Promise<void> {
  return storage.writeBytes(path, new TextEncoder().encode(text));
}

afterEach(() => storage.deleteDirectory('data'));

describe('deviceFileStorage', () => {
  it('creates missing parent directories and reads the bytes back', async () => {
    await storage.writeBytes('data/pico/tile.png', new Uint8Array([0, 128, 255]));
    expect(Array.from((await storage.readBytes('data/pico/tile.png')) ?? [])).toEqual([0, 128, 255]);
  });

  it('reads text as UTF-8', async () => {
    await writeText('data/name.txt', 'São João');
    expect(await storage.readText('data/name.txt')).toBe('São João');
  });

  it('replaces the whole content of an existing file', async () => {
    await writeText('data/name.txt', 'Madalena');
    await writeText('data/name.txt', 'Horta');
    expect(await storage.readText('data/name.txt')).toBe('Horta');
  });

  it('resolves to null for a missing file', async () => {
    expect(await storage.readText('data/missing.txt')).toBeNull();
    expect(await storage.readBytes('data/missing.txt')).toBeNull();
  });

  it('moves a file over an existing target', async () => {
    await writeText('data/source.txt', 'new');
    await writeText('data/target.txt', 'old');
    await storage.moveFile('data/source.txt', 'data/target.txt');
    expect(await storage.readText('data/target.txt')).toBe('new');
    expect(await storage.readText('data/source.txt')).toBeNull();
  });

  it('moves a file into a directory that does not exist yet', async () => {
    await writeText('data/source.txt', 'new');
    await storage.moveFile('data/source.txt', 'data/pico/target.txt');
    expect(await storage.readText('data/pico/target.txt')).toBe('new');
  });

  it('keeps the target when the source of a move is missing', async () => {
    await writeText('data/target.txt', 'old');
    await expect(storage.moveFile('data/missing.txt', 'data/target.txt')).rejects.toThrow('data/missing.txt');
    expect(await storage.readText('data/target.txt')).toBe('old');
  });

  it('deletes a file', async () => {
    await writeText('data/name.txt', 'Horta');
    await storage.deleteFile('data/name.txt');
    expect(await storage.readText('data/name.txt')).toBeNull();
  });

  it('deletes a directory recursively, and not one whose name it prefixes', async () => {
    await writeText('data/pico/12/tile.png', 'tile');
    await writeText('data/pico-2/tile.png', 'tile');
    await storage.deleteDirectory('data/pico');
    expect(await storage.readText('data/pico/12/tile.png')).toBeNull();
    expect(await storage.readText('data/pico-2/tile.png')).toBe('tile');
  });

  it('ignores the deletion of a missing file or directory', async () => {
    await expect(storage.deleteFile('data/missing.txt')).resolves.toBeUndefined();
    await expect(storage.deleteDirectory('data/missing')).resolves.toBeUndefined();
  });

  it('lists the files directly inside a directory, with their byte lengths', async () => {
    await writeText('data/name.txt', 'São');
    await writeText('data/pico/tile.png', 'tile');
    expect(await storage.listFiles('data')).toEqual([{ name: 'name.txt', byteLength: 4 }]);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await storage.listFiles('data/missing')).toEqual([]);
  });
});
