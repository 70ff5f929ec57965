const untranspiledPackages = [
  '@react-native',
  '@react-navigation',
  '@exodus',
  '@fortawesome',
  '@gorhom',
  '@shopify',
  'react-native',
];

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, a file's first test also transforms React Native.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/native/'],
      modulePathIgnorePatterns: ['<rootDir>/(server|\\.data)/'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.tsx', '**/platform/native/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/testing/setupJest.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
      ],
    },
  ],
};
