if (!process.env.OSF_TEST_DATABASE_URL) {
  throw new Error(
    "Set OSF_TEST_DATABASE_URL, or run this through scripts/withPostgres.sh.",
  );
}

// The same suite, and the tests that need several instances.
module.exports = {
  ...require("../../jest.node.cjs"),
  testPathIgnorePatterns: ["\\.sqlite\\.test\\.ts$"],
};
