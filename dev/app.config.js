const { name, slug, backgroundColor } = require('../app.config');

module.exports = { name, slug, platforms: ['web'], web: { backgroundColor, favicon: '../assets/icon.png' } };
