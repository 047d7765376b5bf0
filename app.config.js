const NAVY = '#1E3A6E';

export default {
  name: 'Sandblasting Job Estimating',
  slug: 'sandblasting-job-estimating',
  version: '1.0.0',
  orientation: 'portrait',
  // Dark on white is what reads in direct sun.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.example.sandblasting',
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: 'com.example.sandblasting',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    // Android's own backup would copy the sign-in and the records to Google.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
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
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
  ],
  extra: { backendUrl: process.env.BACKEND_URL },
};
