import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

const PRODUCT_PATHS = [
  "./index.js",
  "./App.js",
  "./src",
  "./rules",
  "./server",
];

// A server area imports only from its own layer and earlier ones. Events travel the other way.
const SERVER_LAYERS = [
  ["accounts", "networks", "routing", "custody", "notifications"],
  ["orders"],
  ["dispatch", "tracking", "reports"],
  ["portal", "admin", "realtime"],
].map((areas) => areas.map((area) => `./server/${area}`));

const serverLayerZones = SERVER_LAYERS.slice(0, -1).map(
  (target, layerIndex) => ({
    target,
    from: SERVER_LAYERS.slice(layerIndex + 1).flat(),
  }),
);

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "prefer-const": "error",
      "no-use-before-define": ["error", { variables: false }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: PRODUCT_PATHS, from: ["./dev", "./test", "./bench"] },
            { target: ["./rules", "./server"], from: "./src" },
            { target: ["./rules", "./src"], from: "./server" },
            {
              target: "./src/services",
              from: ["./src/hooks", "./src/components", "./src/screens"],
            },
            {
              target: ["./src/hooks", "./src/components"],
              from: "./src/screens",
            },
            ...serverLayerZones,
          ],
        },
      ],
      // These rules parse every imported library, and misreport CommonJS default exports.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["index.js", "App.js", "src/**"], rules: { "no-console": "error" } },
  {
    files: [
      "server/**",
      "dev/**",
      "test/**",
      "bench/**",
      ".ci/**",
      "*.config.*",
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/app/native/**"], languageOptions: { globals: globals.jest } },
]);
