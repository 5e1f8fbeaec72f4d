import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory } from './expoCli';
import { generateNativeProjects, readLibraryFiles } from './nativeProjects';

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const projectDirectory = createTemporaryDirectory();

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

async function parsePermissions(manifestXml) {
  const { manifest } = await XML.parseXMLAsync(manifestXml);
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
}

function listApiReasons(privacyManifestXml) {
  return plist
    .parse(privacyManifestXml)
    .NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map(
        (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
      ),
    );
}

beforeAll(() => generateNativeProjects(projectDirectory));

describe('Android', () => {
  test('the app and its libraries request only network and vibration permissions', async () => {
    const manifests = [
      readProjectFile(ANDROID_MANIFEST_PATH),
      ...(await readLibraryFiles('src/main/AndroidManifest*.xml')),
    ];
    const permissions = (await Promise.all(manifests.map(parsePermissions))).flat();
    const requestedNames = new Set(permissions.map(({ name }) => name));
    for (const { name, isRemoved } of permissions) if (isRemoved) requestedNames.delete(name);

    expect([...requestedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('backup is off and device transfer excludes the secure store', async () => {
    const { manifest } = await XML.parseXMLAsync(readProjectFile(ANDROID_MANIFEST_PATH));

    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test.each([
    ['mipmap-anydpi-v26/ic_launcher.xml', '<monochrome'],
    ['values/colors.xml', '"splashscreen_background">#F6F6FA'],
    ['values-night/colors.xml', '"splashscreen_background">#000000'],
    ['xml/locales_config.xml', 'android:name="es"'],
  ])('%s contains %s', (resourcePath, expectedText) => {
    expect(readProjectFile(`android/app/src/main/res/${resourcePath}`)).toContain(expectedText);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/Kilowage/Info.plist'));

  test('declares no usage description, so no permission can be requested', () => {
    expect(Object.keys(readInfoPlist()).filter((key) => key.includes('UsageDescription'))).toEqual(
      [],
    );
  });

  test('follows the system appearance and language', () => {
    expect(readInfoPlist()).toMatchObject({
      UIUserInterfaceStyle: 'Automatic',
      CFBundleLocalizations: ['en', 'es'],
    });
  });

  test('the privacy manifest declares exactly the required-reason APIs of the libraries', async () => {
    const declaredReasons = listApiReasons(readProjectFile('ios/Kilowage/PrivacyInfo.xcprivacy'));
    const libraryReasons = (await readLibraryFiles('PrivacyInfo.xcprivacy')).flatMap(
      listApiReasons,
    );

    expect(new Set(declaredReasons)).toEqual(new Set(libraryReasons));
  });
});
