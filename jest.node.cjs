// Shared by every package whose tests run on plain Node.
module.exports = {
  testMatch: ["<rootDir>/src/**/*.test.ts"],
  testTimeout: 60_000,
  transform: {
    "\\.[jt]s$": [
      "babel-jest",
      {
        presets: [
          ["@babel/preset-env", { targets: { node: "current" } }],
          "@babel/preset-typescript",
        ],
      },
    ],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: [
    "/node_modules/(?!(.*/)?(@noble|@scure|p-limit|yocto-queue)/)",
  ],
};
