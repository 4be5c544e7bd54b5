const { createTransformer } = require('babel-jest');

const babelTransformer = createTransformer({ caller: { name: 'metro', bundler: 'jest' } });
const resultsBySource = new Map();

/** Compiles React Native once for both presets. It selects a platform by file name, so its output is the same. */
module.exports = {
  getCacheKey: babelTransformer.getCacheKey,
  process(source, path, options) {
    const key = `${path}\n${source}`;
    if (!resultsBySource.has(key)) resultsBySource.set(key, babelTransformer.process(source, path, options));
    return resultsBySource.get(key);
  },
};
