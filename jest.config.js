const SUPPORT_DIRECTORY = '<rootDir>/test/support/jest';
const GENERATED_PATHS = ['<rootDir>/dist/', '<rootDir>/.data/'];

/** Packages that publish ES modules or Flow and must be compiled for the phone projects. */
const COMPILED_PHONE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase',
  'supercluster',
  'kdbush',
];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    modulePathIgnorePatterns: GENERATED_PATHS,
    setupFiles: [`${SUPPORT_DIRECTORY}/setupNode.js`],
    transform: { '\\.m?js$': `${SUPPORT_DIRECTORY}/esbuildTransformer.cjs` },
    transformIgnorePatterns: ['/node_modules/(?!@dicebear|supercluster|kdbush)'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/apps/mobile/**/*.test.js'],
    modulePathIgnorePatterns: GENERATED_PATHS,
    resolver: `${SUPPORT_DIRECTORY}/phoneResolver.cjs`,
    setupFiles: [`${SUPPORT_DIRECTORY}/setupPhone.js`],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/configureTestingLibrary.js`],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED_PHONE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  // The first render in a file compiles React Native, which takes a minute on a cold cache.
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    createNodeProject('node', ['shared', 'apps/functions', 'scripts', 'dev']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('rules', ['test/rules']),
    createNodeProject('functions', ['test/functions', 'test/services']),
  ],
};
