exports.recordingPermissions = [];

exports.recordingPlugins = [];
