// Name prefixes of the packages that ship ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  'lucide-react-native',
  'marked',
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
    ],
    clearMocks: true,
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 120_000 };
