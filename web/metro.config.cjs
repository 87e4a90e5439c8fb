module.exports = require('../scripts/metroConfig.cjs').createMetroConfig(module.path);
