const { createMetroConfig } = require('./create-metro-config');

module.exports = createMetroConfig(__dirname);
