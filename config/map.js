exports.mapPlugins = [];
