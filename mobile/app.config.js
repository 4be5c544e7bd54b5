const { createAppConfig } = require('./create-app-config');

module.exports = createAppConfig('.');
