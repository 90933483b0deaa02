const APPLICATION_ID = 'tw.gatuo.app';
const BACKGROUND_COLOR = '#05060A';

// EAS sets EAS_BUILD_PROFILE on its builders, where prebuild evaluates this file before compiling.
const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE);
if (isReleaseBuild) require('./src/services/configuration.js').readConfiguration();

// Paths are absolute because the project root in dev/ reuses this configuration.
const INTER_FONTS = [
  {
    weight: 400,
    path: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  },
  { weight: 500, path: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf') },
  { weight: 700, path: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf') },
  {
    weight: 800,
    path: require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
  },
];

module.exports = {
  name: '尬陀',
  slug: 'gatuo',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: require.resolve('./src/assets/images/icon.png'),
  // Google sign-in redirects to `<applicationId>:/oauthredirect`.
  scheme: ['gatuo', APPLICATION_ID],
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'zh-Hant',
      // A development build reaches Metro and the emulators over HTTP on the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isReleaseBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve('./src/assets/images/adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Merged in by the install referrer library that expo-application depends on.
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./src/assets/images/splash.png'),
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          '尬陀用你的位置搜尋 5 公里內的玩家和場地，其他玩家只會看到大概的範圍。',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: '尬陀用相機拍攝你的陀螺、頭像和場地照片。',
        photosPermission: '尬陀從相簿選取你的陀螺、頭像和場地照片。',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    '@rnmapbox/maps',
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
};
