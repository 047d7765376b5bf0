// Expo takes the version from package.json, and loads .env before it reads this file.
const NAVY = '#1E3A6E';

export default {
  name: 'Sandblasting Job Estimating',
  slug: 'sandblasting-job-estimating',
  orientation: 'portrait',
  // Dark on white is what reads in direct sun. On Android it holds only with expo-system-ui installed.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.example.sandblasting',
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // iOS says whether it has an app for a kind of link only if that kind is listed.
      LSApplicationQueriesSchemes: ['tel', 'sms', 'maps'],
    },
  },
  android: {
    package: 'com.example.sandblasting',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    // Android's own backup would copy the sign-in and the records to Google.
    allowBackup: false,
    // Expo's template asks to draw over other apps, which this one never does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // First, since the plugin listed first has the last word.
    './scripts/withoutPush.cjs',
    // Built with Xcode 27, an app without scenes crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera takes before, during and after photos of your jobs.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Your library is where you pick your logo and job photos.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location marks a job site, so that its forecast can be checked for flash rust.',
        // Never shown. The library links Apple's motion calls, so the App Store wants a text.
        motionUsagePermission:
          'This app does not read your motion activity. Its location library can, so iOS needs this notice.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
  ],
  extra: { backendUrl: process.env.BACKEND_URL?.trim().replace(/\/+$/, '') || undefined },
};
