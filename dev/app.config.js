import appConfig from "../app.config.js";

const { name, slug, version, extra } = appConfig;

export default {
  name,
  slug,
  version,
  extra,
  platforms: ["web"],
  web: { favicon: "../src/assets/icon.png" },
};
