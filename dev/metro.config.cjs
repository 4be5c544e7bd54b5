const { createMetroConfig } = require('@sonbit/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
