// Dates in tests mean the same on every machine. A test that needs another zone sets its own.
process.env.TZ = 'UTC';

/** Native modules, and what stands in for each. See docs/testing.md. */
const STAND_INS = [
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-localization',
  'expo-sqlite',
];

const moduleNameMapper = {
  ...Object.fromEntries(STAND_INS.map((name) => [`^${name}$`, `<rootDir>/test/stand-ins/${name}`])),
  '^@react-native-async-storage/async-storage$': '<rootDir>/test/stand-ins/async-storage',
  '^@/(.*)$': '<rootDir>/$1',
};

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|nanoid))',
  ],
};

/** The whole app as one platform, compiled as it is for release. */
function phone(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    transform: {
      '/(app|components|providers)/(?<!node_modules.*).*\\.tsx?$': ['babel-jest', { caller }],
      ...preset.transform,
    },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...moduleNameMapper, ...preset.moduleNameMapper },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/device-setup.ts',
      '<rootDir>/test/support/screens-setup.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{libs,services,release}/**/*.test.ts'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/support/device-setup.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
