// Name prefixes of the packages that ship ES modules or JSX, which Babel must transform.
const UNCOMPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@noble",
];

// Only the tests that need React Native run under Jest. All the others use `node --test`.
export default {
  // With an empty cache, Babel transforms most of React Native during the first test.
  testTimeout: 180_000,
  projects: ["android", "ios"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/app/native"],
    // Animation and Sentry timers would otherwise outlive their test and keep Jest running.
    fakeTimers: { enableGlobally: true, advanceTimers: true },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/support/mockNativeModules.js",
    ],
  })),
};
