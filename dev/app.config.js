const productionConfig = require('../app.config');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { lang: 'zh-Hant-TW', favicon: productionConfig.icon },
};
