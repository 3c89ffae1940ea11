packages:
  - apps/*
  - packages/*
  - e2e

# Metro and React Native's autolinking expect one flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
