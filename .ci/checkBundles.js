// Exports the Android and iOS bundles, lists their contents, and fails if either holds dev or test code.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { runExpo } from "../dev/runExpo.js";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../dist", import.meta.url));
const PLATFORMS = ["android", "ios"];
// Source maps give each path from the project's root.
const NON_PRODUCT_SOURCE = /^\/(dev|test|bench|server)\//;
const BROWSER_PACKAGES = [
  "leaflet",
  "react-dom",
  "react-native-web",
  "barcode-detector",
];
const LISTED_PACKAGE_COUNT = 12;

const readJson = (fileName) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName)));
const getFileSize = (fileName) =>
  statSync(path.join(OUTPUT_DIRECTORY, fileName)).size;
const formatSize = (byteCount) =>
  `${Math.round(byteCount / 1000)} kB`.padStart(9);

const getPackageName = (source) =>
  source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? "(the app)";

const sumSourceSizesByPackage = ({ sources, sourcesContent }) => {
  const sizes = new Map();
  sources.forEach((source, index) => {
    const name = getPackageName(source);
    sizes.set(
      name,
      (sizes.get(name) ?? 0) + Buffer.byteLength(sourcesContent[index] ?? ""),
    );
  });
  return sizes;
};

const printContents = (platform, { bundle, assets }, packageSizes) => {
  const assetBytes = assets.reduce(
    (total, asset) => total + getFileSize(asset.path),
    0,
  );
  console.log(`\n${platform}`);
  console.log(`${formatSize(getFileSize(bundle))}  minified JavaScript`);
  console.log(`${formatSize(assetBytes)}  in ${assets.length} assets`);
  console.log("Largest packages, by the size of their source:");
  const largestPackages = [...packageSizes].sort(
    (first, second) => second[1] - first[1],
  );
  for (const [name, size] of largestPackages.slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`${formatSize(size)}  ${name}`);
  }
};

runExpo([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  // Hermes ships no bytecode compiler for Arm Linux, and the check needs only the source maps.
  "--no-bytecode",
  ...["--output-dir", OUTPUT_DIRECTORY],
]);

for (const platform of PLATFORMS) {
  const files = readJson("metadata.json").fileMetadata[platform];
  const sourceMap = readJson(`${files.bundle}.map`);
  const packageSizes = sumSourceSizesByPackage(sourceMap);
  printContents(platform, files, packageSizes);

  // If the format of these paths changed, the check below would pass without checking anything.
  assert.ok(
    sourceMap.sources.includes("/src/device/index.js"),
    "Unexpected source map paths",
  );
  const unexpectedSources = [
    ...sourceMap.sources.filter((source) => NON_PRODUCT_SOURCE.test(source)),
    ...BROWSER_PACKAGES.filter((name) => packageSizes.has(name)),
  ];
  assert.deepEqual(
    unexpectedSources,
    [],
    `The ${platform} bundle holds ${unexpectedSources}`,
  );
  console.log(
    `None of its ${sourceMap.sources.length} modules is from dev/, test/, bench/ or server/.`,
  );
}
