// A compile error in the watch target fails the iPhone build, so EXCLUDE_WATCH_APP=true leaves it out.
exports.watchPlugins = process.env.EXCLUDE_WATCH_APP === 'true' ? [] : ['@bacons/apple-targets'];
