// The same suite, and the tests that need several instances.
module.exports = {
  ...require("../../jest.node.cjs"),
  testPathIgnorePatterns: ["\\.sqlite\\.test\\.ts$"],
};
