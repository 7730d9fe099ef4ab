import { execFileSync } from 'node:child_process';

interface ExpoRunOptions {
  projectDirectory: string;
  environment?: Record<string, string>;
}

/** Runs an Expo CLI command without network access, and returns its standard output. Throws when it fails. */
export function runExpo(expoArguments: string[], { projectDirectory, environment }: ExpoRunOptions): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}
