module.exports = {
  ...require("../../jest.node.cjs"),
  testPathIgnorePatterns: ["\\.postgres\\.test\\.ts$"],
};
