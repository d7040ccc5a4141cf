// Checks the Info.plist, entitlements and Android manifest that app.config.js
// generates. Expo merges in existing ios/ and android/ directories; delete them first.
const assert = require('node:assert/strict');
const {test} = require('node:test');
const {runExpo} = require('./runExpo');

const ALL_ORIENTATIONS = [
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationPortraitUpsideDown',
  'UIInterfaceOrientationLandscapeLeft',
  'UIInterfaceOrientationLandscapeRight',
];

function generateNativeConfig(environmentOverrides) {
  const output = runExpo(
    ['config', '--type', 'introspect', '--json'],
    environmentOverrides,
  );
  return JSON.parse(output)._internal.modResults;
}

const {ios, android} = generateNativeConfig({SHACKDIAL_NO_MULTICAST: ''});
const {infoPlist} = ios;
const {manifest} = android.manifest;
// `$` holds the attributes of an XML element.
const applicationAttributes = manifest.application[0].$;
const activityAttributes = manifest.application[0].activity[0].$;

function listPermissions({isBlocked}) {
  return manifest['uses-permission']
    .map(element => element.$)
    .filter(attributes => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(attributes => attributes['android:name'])
    .sort();
}

test('iOS explains its use of the local network', () => {
  assert.match(infoPlist.NSLocalNetworkUsageDescription, /^ShackDial .*radio/);
});

test('iOS declares no other usage description', () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
});

test('iPhone supports every orientation', () => {
  assert.deepEqual(
    infoPlist.UISupportedInterfaceOrientations,
    ALL_ORIENTATIONS,
  );
});

test('iPad supports every orientation', () => {
  assert.deepEqual(
    infoPlist['UISupportedInterfaceOrientations~ipad'],
    ALL_ORIENTATIONS,
  );
});

test('iPad supports split view', () => {
  assert.equal(infoPlist.UIRequiresFullScreen, false);
});

test('iOS requires HTTPS outside the local network', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('iOS has only the multicast entitlement', () => {
  assert.deepEqual(ios.entitlements, {
    'com.apple.developer.networking.multicast': true,
  });
});

test('iOS has no entitlement with SHACKDIAL_NO_MULTICAST=1', () => {
  const config = generateNativeConfig({SHACKDIAL_NO_MULTICAST: '1'});
  assert.deepEqual(config.ios.entitlements, {});
});

// ACCESS_LOCAL_NETWORK would cancel the LAN access that INTERNET grants up to
// targetSdk 36. Gradle adds ACCESS_NETWORK_STATE and ACCESS_WIFI_STATE from the
// library manifests, which introspection does not merge.
test('Android requests exactly the expected permissions', () => {
  assert.deepEqual(listPermissions({isBlocked: false}), [
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android blocks the unused permissions of the template and libraries', () => {
  assert.deepEqual(listPermissions({isBlocked: true}), [
    'android.permission.CHANGE_NETWORK_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not allow cleartext HTTP', () => {
  assert.notEqual(
    applicationAttributes['android:usesCleartextTraffic'],
    'true',
  );
  assert.equal(
    applicationAttributes['android:networkSecurityConfig'],
    undefined,
  );
});

test('Android excludes the records from cloud backup', () => {
  assert.equal(applicationAttributes['android:allowBackup'], 'false');
});

// Sheets and the layout editor close through BackHandler.
test('Android opts out of predictive Back', () => {
  assert.equal(
    applicationAttributes['android:enableOnBackInvokedCallback'],
    'false',
  );
});

// adjustPan would move the window in addition to KeyboardAvoidingView's padding.
test('Android uses the adjustResize keyboard mode', () => {
  assert.equal(
    activityAttributes['android:windowSoftInputMode'],
    'adjustResize',
  );
});

test('Android supports every orientation', () => {
  assert.equal(activityAttributes['android:screenOrientation'], 'unspecified');
});
