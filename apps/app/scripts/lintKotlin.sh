#!/usr/bin/env bash
# Lints the native module's Kotlin, passing any arguments (such as --format) on.
# Without ktlint on PATH, it installs one from conda-forge into the user's cache.
set -euo pipefail
cd "$(dirname "$0")/../modules/nearby-radio/android"

if ! command -v ktlint >/dev/null; then
  export CONDA_PREFIX="${XDG_CACHE_HOME:-$HOME/.cache}/osf/ktlint"
  if [ ! -x "$CONDA_PREFIX/bin/ktlint" ]; then
    if ! command -v micromamba >/dev/null; then
      echo "Install ktlint, or micromamba so that this script can." >&2
      exit 1
    fi
    micromamba create --yes --quiet --prefix "$CONDA_PREFIX" \
      --override-channels --channel conda-forge "ktlint=1.8"
  fi
  export JAVA_HOME="$CONDA_PREFIX/lib/jvm"
  export PATH="$CONDA_PREFIX/bin:$PATH"
fi

ktlint --relative "$@" "src/**/*.kt"
