// West of Paris, so that a rule that uses the phone's calendar day fails its test.
process.env.TZ = "America/New_York";
// Babel inlines this in the files that it compiles; the others read it at run time.
process.env.EXPO_OS = "ios";

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/__tests__", "<rootDir>/app", "<rootDir>/components", "<rootDir>/lib"],
  testMatch: ["**/*.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  // The preset looks for babel.config.js in the working directory, which is the repository's root.
  transform: {
    "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "jest", platform: "ios", engine: "hermes" } }],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list))",
    // Already CommonJS. Compiling them again would only slow the first run.
    "/node_modules/(react-native-[^/]+/lib/commonjs|expo-router/build)/.+\\.js$",
    "/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)",
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  maxWorkers: 2,
  // A file's first test also compiles and loads the whole app.
  testTimeout: 120_000,
};
