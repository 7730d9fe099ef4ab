import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findFontViolations, findSourceViolations } from './release/bundleRules';
import {
  findAndroidViolations,
  findIosViolations,
  parseManifestPermissions,
  type PermissionRequest,
} from './release/permissionRules';
import { runExpo } from './runExpo';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const CHECK_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release-check');
const PLATFORMS = ['ios', 'android'];
const LIBRARY_MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'android/src/main/AndroidManifestNew.xml',
  'android/src/release/AndroidManifest.xml',
  'ReactAndroid/src/main/AndroidManifest.xml',
];

/** The part of `expo config --type introspect` that holds the native files after every config plugin. */
interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: {
        manifest: {
          manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] };
        };
      };
    };
  };
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** Libraries' permissions are absent from the app's own manifest until Gradle merges them. */
function listLibraryPermissionRequests(): PermissionRequest[] {
  const { packages } = readJson<{ packages: object }>(path.join(PROJECT_DIRECTORY, 'package-lock.json'));
  const localModules = readdirSync(path.join(PROJECT_DIRECTORY, 'modules')).map((name) => `modules/${name}`);
  return [...Object.keys(packages), ...localModules]
    .flatMap((directory) => LIBRARY_MANIFEST_PATHS.map((manifestPath) => path.join(directory, manifestPath)))
    .filter((source) => existsSync(path.join(PROJECT_DIRECTORY, source)))
    .flatMap((source) =>
      parseManifestPermissions(readFileSync(path.join(PROJECT_DIRECTORY, source), 'utf8')).map(
        (permission) => ({ permission, source }),
      ),
    );
}

function checkPermissions(): string[] {
  const output = runExpo(['config', '--type', 'introspect', '--json'], {
    projectDirectory: PROJECT_DIRECTORY,
  });
  const { ios, android } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
  const requests = listLibraryPermissionRequests();
  const blockedPermissions: string[] = [];
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    const permission = attributes['android:name'];
    if (attributes['tools:node'] === 'remove') blockedPermissions.push(permission);
    else requests.push({ permission, source: "The app's manifest" });
  }
  return [
    ...findAndroidViolations(requests, blockedPermissions),
    ...findIosViolations(Object.keys(ios.infoPlist)),
  ];
}

function checkBundles(): string[] {
  const outputDirectory = path.join(CHECK_DIRECTORY, 'export');
  // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR. This export's must never reach a real build.
  const cacheDirectory = path.join(CHECK_DIRECTORY, 'cache');
  mkdirSync(cacheDirectory, { recursive: true });
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      projectDirectory: PROJECT_DIRECTORY,
      environment: { TMPDIR: cacheDirectory },
    },
  );

  return PLATFORMS.flatMap((platform) => {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const sourcePaths = readdirSync(bundleDirectory)
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => readJson<{ sources: string[] }>(path.join(bundleDirectory, fileName)).sources);
    console.log(`${platform}: ${sourcePaths.length} modules`);
    const violations = [...findSourceViolations(sourcePaths), ...findFontViolations(sourcePaths)];
    return violations.map((violation) => `${platform}: ${violation}`);
  });
}

const violations = [...checkPermissions(), ...checkBundles()];
if (violations.length > 0) {
  console.error(`The release check failed:\n${violations.map((violation) => `- ${violation}`).join('\n')}`);
  process.exitCode = 1;
} else {
  console.log(
    'The bundles hold only production code and fonts, and the permissions are within the allow-list.',
  );
}
