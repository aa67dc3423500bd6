import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP = path.join(__dirname, '..');
const IOS = 'ios/WaterMarketplace';
const copy = mkdtempSync(path.join(tmpdir(), 'water-prebuild-'));
const read = (file: string) => readFileSync(path.join(copy, file), 'utf8');
const manifestOf = async (variant: string) => {
  const file = path.join(copy, `android/app/src/${variant}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
};
const infoPlist = () => plist.parse(read(`${IOS}/Info.plist`));

let prebuild: SpawnSyncReturns<string>;

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'constants', 'plugins']) {
    cpSync(path.join(APP, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(APP, '../../node_modules'), path.join(copy, 'node_modules'), 'junction');
  prebuild = spawnSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install'],
    {
      cwd: copy,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000',
        APP_ID: 'org.example.water',
        BUILD_NUMBER: '7',
        GOOGLE_MAPS_ANDROID_KEY: 'android-key',
        GOOGLE_MAPS_IOS_KEY: '',
      },
    },
  );
});
afterAll(() => rmSync(copy, { recursive: true }));

test('prebuild gives no warning', () => {
  expect(prebuild).toMatchObject({ status: 0, stderr: '' });
  expect(prebuild.stdout).not.toMatch(/»|warn/i);
});

test('both projects are light only, and hold the chime', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /expo_system_ui_user_interface_style[^>]*>light</,
  );
  expect(infoPlist().UIUserInterfaceStyle).toBe('Light');
  for (const folder of ['android/app/src/main/res/raw', IOS])
    expect(read(`${folder}/chime.wav`)).toBe(read('assets/chime.wav'));
});

describe('the Android project', () => {
  test('asks for no permission but those that the app uses', async () => {
    const permissions = (await manifestOf('main'))['uses-permission']!;
    const named = (removed: boolean) =>
      permissions
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
    // CAMERA and the network's state come from the libraries' own manifests.
    expect(named(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(named(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('sees UPI apps and speech recognisers', async () => {
    const intents = (await manifestOf('main')).queries.flatMap((query) => query.intent ?? []);
    expect(intents).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'upi', 'android:host': 'pay' } }],
    });
    expect(intents).toContainEqual({
      action: [{ $: { 'android:name': 'android.speech.RecognitionService' } }],
    });
  });

  test('allows plain HTTP in debug builds only, even when given an http:// server', async () => {
    const allows = async (variant: string) =>
      (await manifestOf(variant)).application![0]!.$['android:usesCleartextTraffic'];
    expect([await allows('main'), await allows('debug')]).toEqual(['false', 'true']);
  });

  test('keeps its data out of backups and transfers', async () => {
    expect((await manifestOf('main')).application![0]!.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backups',
    });
    const rules = read('android/app/src/main/res/xml/no_backups.xml');
    for (const way of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(rules).toMatch(new RegExp(`<${way}>.*<exclude domain="${domain}".*</${way}>`));
      }
    }
  });

  test('takes its id, number and Maps key from the environment, and no updates', async () => {
    const settings = (await manifestOf('main')).application![0]!['meta-data']!;
    expect(
      Object.fromEntries(settings.map(({ $ }) => [$['android:name'], $['android:value']])),
    ).toMatchObject({
      'com.google.android.geo.API_KEY': 'android-key',
      'expo.modules.updates.ENABLED': 'false',
    });
    expect(read('android/app/build.gradle')).toMatch(
      /applicationId 'org\.example\.water'[^}]*versionCode 7\b/,
    );
  });
});

describe('the iOS project', () => {
  test('gives its own reason for each permission, in English and Hindi', () => {
    const info = infoPlist();
    // The development client adds the local network's, and takes it out of a release.
    const keys = Object.keys(info).filter((key) => /^NS(?!LocalNet).*UsageDescription$/.test(key));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
    for (const key of keys) {
      expect(read(`${IOS}/Supporting/en.lproj/InfoPlist.strings`)).toContain(`"${info[key]}"`);
      expect(read(`${IOS}/Supporting/hi.lproj/InfoPlist.strings`)).toMatch(
        new RegExp(`${key}"? = "\\p{Script=Devanagari}`, 'u'),
      );
    }
  });

  test('runs in the background for location alone, sees UPI apps and skips backups', () => {
    expect(infoPlist()).toMatchObject({
      UIBackgroundModes: ['location'],
      LSApplicationQueriesSchemes: ['upi', 'tez', 'phonepe', 'paytmmp'],
      RCTAsyncStorageExcludeFromBackup: true,
      CFBundleVersion: '7',
    });
  });

  test('allows plain HTTP on the local network only, and in debug builds only', () => {
    expect({ ...infoPlist().NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(
      /shellScript = "\[ \\"\$CONFIGURATION\\" = Debug \] \|\| .*NSAllowsLocalNetworking false/,
    );
  });

  test('links and starts Google Maps even with no key, since the map would crash', () => {
    expect(read('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
    expect(read(`${IOS}/AppDelegate.swift`)).toContain('GMSServices.provideAPIKey("not-set")');
  });
});

test('both projects have our icon and splash', () => {
  expect(read('android/app/src/main/res/values/colors.xml')).toMatch(
    /name="splashscreen_background">#1F4F8C/,
  );
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    'ic_launcher_foreground',
  );
  expect(read(`${IOS}/Images.xcassets/AppIcon.appiconset/Contents.json`)).toContain('App-Icon');
  expect(read(`${IOS}/SplashScreen.storyboard`)).toContain('SplashScreenLogo');
});
