// Only the tests that need React Native run under Jest. All the others use `node --test`.
export default {
  projects: ["android", "ios"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/app/native"],
    // Animation and Sentry timers would otherwise outlive their test and keep Jest running.
    fakeTimers: { enableGlobally: true, advanceTimers: true },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/support/mockNativeModules.js",
    ],
  })),
};
