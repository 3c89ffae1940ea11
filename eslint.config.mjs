import { builtinModules } from "node:module";
import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import imports from "eslint-plugin-import";
import hooks from "eslint-plugin-react-hooks";
import globals from "globals";
import ts from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "**/testing/**"];
const PLATFORM_MESSAGE = "Reach the platform through a port.";

/** Keeps code that runs on every platform from importing any one of them. */
function portable(folder, packagesAbove) {
  return {
    files: [`${folder}/src/**/*.ts`],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: builtinModules.map((name) => ({
            name,
            message: PLATFORM_MESSAGE,
          })),
          patterns: [
            {
              regex: "^(node:|react|expo|@expo|@react-native)",
              message: PLATFORM_MESSAGE,
            },
            {
              regex: `^@osf/(${packagesAbove.join("|")})`,
              message: "Imports point towards core, never away from it.",
            },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["Buffer", "process", "window", "document"].map((name) => ({
          name,
          message: PLATFORM_MESSAGE,
        })),
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/.cache/",
    "**/.demo/",
    "**/test-results/",
    "apps/app/android/",
    "apps/app/ios/",
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", "sibling", "index", "type"],
          "newlines-between": "never",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{js,cjs}", ...TESTS],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["apps/app/**/*.{ts,tsx}"],
    plugins: { "react-hooks": hooks },
    rules: {
      "no-console": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  portable("packages/core", ["app", "cli", "server", "simulator"]),
  portable("packages/simulator", ["app", "cli", "server"]),
);
