import { findAndroidViolations, findIosViolations, parseManifestPermissions } from '../permissionRules';

const CAMERA = 'android.permission.CAMERA';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

describe('parseManifestPermissions', () => {
  it('reads elements that span lines or have other attributes first', () => {
    const manifestXml = `<manifest>
      <uses-permission
        android:name="${CAMERA}" />
      <uses-permission-sdk-23 android:maxSdkVersion="32" android:name="${LOCATION}"/>
      <activity android:name=".MainActivity" />
    </manifest>`;
    expect(parseManifestPermissions(manifestXml)).toEqual([CAMERA, LOCATION]);
  });
});

describe('findAndroidViolations', () => {
  it('accepts a permission of the allow-list', () => {
    expect(
      findAndroidViolations([{ permission: 'android.permission.INTERNET', source: 'a.xml' }], []),
    ).toEqual([]);
  });

  it('names the manifest that requests another permission', () => {
    expect(findAndroidViolations([{ permission: CAMERA, source: 'a.xml' }], [])).toEqual([
      `a.xml requests ${CAMERA}`,
    ]);
  });

  it('accepts a permission that the app blocks', () => {
    expect(findAndroidViolations([{ permission: CAMERA, source: 'a.xml' }], [CAMERA])).toEqual([]);
  });

  it('reports a request for location even when the app blocks it', () => {
    expect(findAndroidViolations([{ permission: LOCATION, source: 'a.xml' }], [LOCATION])).toHaveLength(1);
  });
});

describe('findIosViolations', () => {
  it('reports usage descriptions and background modes only', () => {
    expect(
      findIosViolations(['CFBundleName', 'NSLocationWhenInUseUsageDescription', 'UIBackgroundModes']),
    ).toEqual(['Info.plist has NSLocationWhenInUseUsageDescription', 'Info.plist has UIBackgroundModes']);
  });
});
