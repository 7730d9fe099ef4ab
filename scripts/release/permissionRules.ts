const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  // NetInfo reads the connection state.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  // Haptics.
  'android.permission.VIBRATE',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const ALLOWED_IOS_KEYS = ['NSLocalNetworkUsageDescription'];
const IOS_CAPABILITY_KEY_PATTERN = /UsageDescription|^NSLocation|^UIBackgroundModes$/;

export interface PermissionRequest {
  permission: string;
  /** The manifest that requests it. */
  source: string;
}

export function parseManifestPermissions(manifestXml: string): string[] {
  const elements = manifestXml.matchAll(/<uses-permission[^>]*?android:name\s*=\s*["']([^"']+)/g);
  return Array.from(elements, ([, permission]) => permission);
}

/** Gradle's manifest merge removes `blockedPermissions`, whichever library requests them. */
export function findAndroidViolations(
  requests: readonly PermissionRequest[],
  blockedPermissions: readonly string[],
): string[] {
  return requests
    .filter(({ permission }) => !ALLOWED_ANDROID_PERMISSIONS.includes(permission))
    .filter(({ permission }) => permission.includes('LOCATION') || !blockedPermissions.includes(permission))
    .map(({ permission, source }) => `${source} requests ${permission}`);
}

export function findIosViolations(infoPlistKeys: readonly string[]): string[] {
  return infoPlistKeys
    .filter((key) => IOS_CAPABILITY_KEY_PATTERN.test(key) && !ALLOWED_IOS_KEYS.includes(key))
    .map((key) => `Info.plist has ${key}`);
}
