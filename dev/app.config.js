import appConfig from "../app.config.js";

const { name, slug, version, extra } = appConfig;

export default {
  name,
  slug,
  version,
  extra,
  platforms: ["web"],
  // Expo resolves this path from the working directory, which is the root of the project.
  web: { favicon: "src/assets/icon.png" },
};
