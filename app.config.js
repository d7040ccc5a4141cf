const {version} = require('./package.json');

const BACKGROUND_COLOR = '#1F1F1F';
const APP_ID = process.env.SHACKDIAL_APP_ID ?? 'app.shackdial';

// iOS delivers discovery broadcasts only with this entitlement, which Apple
// grants on request. A team without the grant cannot sign an app that has it.
const entitlements =
  process.env.SHACKDIAL_NO_MULTICAST === '1'
    ? {}
    : {'com.apple.developer.networking.multicast': true};

module.exports = {
  name: 'ShackDial',
  slug: 'shackdial',
  scheme: 'shackdial',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/img/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'ShackDial uses your local network to find and control your radio.',
      // A development build loads its bundle from the local network over HTTP.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/img/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    allowBackup: false,
    permissions: ['android.permission.CHANGE_WIFI_MULTICAST_STATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // react-native-tcp-socket needs it only for its `interface` option.
      'android.permission.CHANGE_NETWORK_STATE',
      // expo-secure-store needs these only for `requireAuthentication`.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', {faceIDPermission: false}],
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    [
      'expo-splash-screen',
      {
        image: './assets/img/splash.png',
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
};
