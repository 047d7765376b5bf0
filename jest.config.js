const plainNode = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const inFolder = (folder) => ({
  displayName: folder,
  testMatch: [`<rootDir>/tests/${folder}/*.test.js`],
});

export default {
  testTimeout: 60_000,
  projects: [
    { ...plainNode, ...inFolder('rules') },
    { ...plainNode, ...inFolder('server') },
  ],
};
