const preset = require("jest-expo/jest-preset");

const [untransformed, ...others] = preset.transformIgnorePatterns;
const ES_MODULES = "@noble|@scure|@shopify/flash-list|p-limit|yocto-queue";

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["<rootDir>/{lib,modules,plugins}/**/*.test.{ts,tsx,js}"],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    untransformed.replace("(?!(", `(?!(${ES_MODULES}|`),
    ...others,
  ],
};
