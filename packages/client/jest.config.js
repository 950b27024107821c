const ES_MODULE_PACKAGES =
  "(@?react-native|@react-navigation|@?expo|standard-navigation|lucide-react-native|@shopify/flash-list|graphql-request|react-error-boundary|d3-|internmap|@noble|p-limit|yocto-queue)";

function project(platform) {
  const babel = {
    presets: ["babel-preset-expo"],
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    testEnvironment: "<rootDir>/test/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: { "\\.[jt]sx?$": ["babel-jest", babel], "\\.mjs$": ["babel-jest", babel] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  };
}

export default {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/start-server.js",
  globalTeardown: "<rootDir>/test/stop-server.js",
  transform: {},
  maxWorkers: 2,
  testTimeout: 90_000,
  passWithNoTests: false,
};
