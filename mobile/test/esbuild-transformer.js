const { transformSync } = require('esbuild');

/** Compiles a library's ES modules, JSX or TypeScript for Jest, in a fraction of Babel's time. */
module.exports = {
  process(source, path, { transformerConfig: { platform } }) {
    return transformSync(source, {
      loader: path.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      // The next three match what babel-preset-expo and babel.config.js do.
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  },
};
