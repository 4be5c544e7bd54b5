// Metro applies this preset by default, but jest-expo's platform presets need it named.
module.exports = { presets: ['babel-preset-expo'] };
