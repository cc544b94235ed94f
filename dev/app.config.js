const { name, slug, version, scheme, orientation, backgroundColor } = require("../app.config");

// Plugin and asset paths are omitted: Expo would resolve them against dev/. Only prebuild reads
// them, and it runs from the project root.
module.exports = { name, slug, version, scheme, orientation, backgroundColor };
