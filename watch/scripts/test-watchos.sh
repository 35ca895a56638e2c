#!/usr/bin/env bash
# Tests the Swift core against the vectors. Swift that imports Apple's frameworks cannot be
# compiled without Xcode, so every Swift file of the repository is parsed and linted.
set -euo pipefail
cd "$(dirname "$0")/../.."

if ! command -v swift >/dev/null; then
  echo "test:watchos needs swift (6.0 or later) on PATH." >&2
  exit 1
fi

swift test --disable-swift-testing --package-path watch/watchos
git ls-files -z --cached --others --exclude-standard '*.swift' | xargs -0 swift format lint --strict
