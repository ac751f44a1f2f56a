require("tsx/cjs");

const { name, slug, scheme, version, experiments } = require("../app.config").default;

module.exports = { name, slug, scheme, version, experiments, platforms: ["ios", "android", "web"] };
