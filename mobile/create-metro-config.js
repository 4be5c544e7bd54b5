const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectRoot */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires defer each module until its first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Checkouts share Metro's cache, whose files hold the API URL and the PDF viewer's absolute path.
  config.cacheVersion = `${projectRoot} ${process.env.EXPO_PUBLIC_API_URL}`;
  return config;
}

module.exports = { createMetroConfig };
