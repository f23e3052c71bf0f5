exports.mediaPlugins = [];
