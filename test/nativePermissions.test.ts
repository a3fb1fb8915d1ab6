import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Android grants all of these at install time, without a prompt.
const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

function runExpoCommand(executable, commandLine) {
  const output = execFileSync(
    process.execPath,
    [path.join('node_modules/expo/bin', executable), ...commandLine.split(' '), '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** The permissions that Gradle would merge in from the manifests of the linked libraries. */
function getLibraryPermissions() {
  const { modules } = runExpoCommand('autolinking', 'resolve --platform android');
  const { dependencies, reactNativePath } = runExpoCommand(
    'autolinking',
    'react-native-config --platform android',
  );
  const projectDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  const manifests = projectDirectories
    .map((directory) => path.join(directory, 'src/main'))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => /AndroidManifest\w*\.xml$/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'));
  const matches = manifests.join('').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g);
  return Array.from(matches, ([, permission]) => permission);
}

const { android, ios } = runExpoCommand('cli', 'config --type introspect')._internal.modResults;
const { manifest } = android.manifest;

test('the Android app and its libraries request exactly the allowed permissions', () => {
  const permissions = new Set(getLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect([...permissions].sort()).toEqual(ALLOWED_ANDROID_PERMISSIONS);
});

test('the Android app declares no cloud backup and no background service', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.service ?? []).toEqual([]);
});

test('the Android app handles back in JavaScript and is told the keyboard height', () => {
  const [application] = manifest.application;
  expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  expect(application.activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
});

test('the iOS app declares no permission, background mode or entitlement', () => {
  const keys = Object.keys(ios.infoPlist);
  expect(keys).toContain('CFBundleDisplayName');
  expect(
    keys.filter((key) => /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/.test(key)),
  ).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test('the iOS app allows no cleartext request outside the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    // A debug build loads its bundle from Metro.
    NSAllowsLocalNetworking: true,
  });
});

test('the Android app keeps its light system bars in dark mode', () => {
  expect(android.strings.resources.string).toContainEqual({
    $: { name: 'expo_system_ui_user_interface_style', translatable: 'false' },
    _: 'light',
  });
});
