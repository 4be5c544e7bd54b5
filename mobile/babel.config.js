module.exports = {
  // Metro applies this preset by default, but jest-expo's platform presets need it named.
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
