// Name prefixes of the packages that ship ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'standard-navigation',
  'yocto-queue',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Most of a first run is spent transforming libraries, which every further worker would repeat.
  maxWorkers: 1,
  testTimeout: 120_000,
};
