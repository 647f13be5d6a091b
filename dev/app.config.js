const { expo } = require('../app.json');

// Config plugins apply only to native builds, which start from the repository root.
module.exports = { ...expo, platforms: [...expo.platforms, 'web'], icon: `../${expo.icon}`, android: {}, plugins: [] };
