// Name prefixes of the packages that ship ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@dr.pogodin',
  '@rn-primitives',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'standard-navigation',
  'd3-',
  'internmap',
  'victory',
  'yocto-queue',
];

// Babel is needed only for React Native's Flow, and for hoisting `jest.mock` in the tests.
const REACT_NATIVE_FILES = '/node_modules/@?react-native/.+\\.js$';
const ESBUILD_FILES =
  '/node_modules/(?!@?react-native/).+\\.m?[jt]sx?$|/(mobile|contract)/src/.+(?<!\\.test)\\.tsx?$';

// Only tests of code that differs between the two phones run under both presets.
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/src/native/**/*.test.ts',
  '<rootDir>/src/features/files/**/*.test.tsx',
  '<rootDir>/test/device/phone.test.ts',
  '<rootDir>/test/routes.test.ts',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/setup.ts'],
    transform: {
      [ESBUILD_FILES]: ['<rootDir>/test/esbuild-transformer.js', { platform }],
      [REACT_NATIVE_FILES]: '<rootDir>/test/react-native-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), { ...createProject('android'), testMatch: PLATFORM_DEPENDENT_TESTS }],
  // Most of a first run is spent transforming libraries, which every further worker would repeat.
  maxWorkers: 1,
  // The first test of a file also compiles the modules that it loads.
  testTimeout: 600_000,
};
