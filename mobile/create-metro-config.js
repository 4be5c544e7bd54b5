const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectRoot */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires defer each module until its first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The URL is inlined into transformed files, so a cache built with another URL is stale.
  config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';
  return config;
}

module.exports = { createMetroConfig };
