exports.clipPlugins = [];
