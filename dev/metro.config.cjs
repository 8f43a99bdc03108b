const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's source is outside this Expo project, and Metro watches only workspaces by default.
config.watchFolders = [path.dirname(__dirname)];
// The barcode decoder is served as an asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
