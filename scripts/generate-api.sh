#!/usr/bin/env bash
# Writes server/openapi.json and the app's API types. With --check, fails if either is out of date.
set -euo pipefail
cd "$(dirname "$0")/.."

cargo build-debug --quiet --locked --manifest-path server/Cargo.toml
document=$("${CARGO_TARGET_DIR:-server/target}/debug/pullthru-server" openapi)

if [[ "${1:-}" != --check ]]; then
  echo "$document" > server/openapi.json
elif ! diff -u server/openapi.json - <<< "$document"; then
  echo 'server/openapi.json is out of date: run npm run generate:api' >&2
  exit 1
fi

npx openapi-typescript server/openapi.json --output src/shared/api/schema.d.ts "$@"
