const { createAppConfig } = require('@sonbit/mobile/create-app-config');

module.exports = createAppConfig('../mobile');
