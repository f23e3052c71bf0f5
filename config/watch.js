exports.watchPlugins = [];
