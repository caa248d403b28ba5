#!/usr/bin/env bash
# Fails unless autolinking resolves the native modules on both platforms. Prints the linked modules.
set -euo pipefail
cd "$(dirname "$0")/.."

for platform in ios android; do
  printf '%s: ' "$platform"
  npx expo-modules-autolinking react-native-config --json --platform "$platform" |
    node --print "Object.keys(JSON.parse(fs.readFileSync(0)).dependencies).join(' ')"
done

npx expo-modules-autolinking verify
