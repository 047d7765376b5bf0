// Jest loads CommonJS, and these are published only as ES modules.
const ESM_ONLY = 'p-limit|yocto-queue';

const plainNode = {
  testEnvironment: 'node',
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

const STAND_INS = '<rootDir>/tests/support/standIns';

// Native modules, replaced by stand-ins on a real SQLite and real files.
const nativeModules = {
  '^(expo-(?:sqlite|crypto|constants|file-system|print|sharing|notifications|location|image-picker|image-manipulator|background-task|task-manager))$': `${STAND_INS}/$1.js`,
  '^@react-native-[\\w-]+/(async-storage|netinfo)$': `${STAND_INS}/$1.js`,
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
};

const testsIn = (folder, displayName = folder) => ({
  displayName,
  testMatch: [`<rootDir>/tests/${folder}/*.test.js`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
});

const onPhone = (platform) => ({
  ...testsIn('phone', platform),
  preset: `jest-expo/${platform}`,
  moduleNameMapper: nativeModules,
  setupFiles: ['<rootDir>/tests/support/phoneSetup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|${ESM_ONLY}))`,
  ],
});

export default {
  testTimeout: 120_000,
  projects: [
    { ...plainNode, ...testsIn('rules') },
    { ...plainNode, ...testsIn('server') },
    { ...plainNode, ...testsIn('packaging') },
    {
      ...plainNode,
      ...testsIn('client'),
      moduleNameMapper: { ...nativeModules, '^react-native$': `${STAND_INS}/react-native.js` },
    },
    onPhone('ios'),
    onPhone('android'),
    { ...plainNode, ...testsIn('browser') },
  ],
};
