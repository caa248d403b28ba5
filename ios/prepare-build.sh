#!/bin/sh
# Xcode build phase: validates the build settings and copies the car display's icon font.
set -eu

if [ -z "${GOOGLE_MAPS_API_KEY:-}" ]; then
  echo 'error: GOOGLE_MAPS_API_KEY is not set: see ios/Pullthru.xcconfig' >&2
  exit 1
fi

case "$CONFIGURATION ${EXPO_PUBLIC_API_URL:-}" in
  'Debug '* | *' https://'?*) ;;
  *)
    echo 'error: A release build needs an https address in EXPO_PUBLIC_API_URL: see ios/Pullthru.xcconfig' >&2
    exit 1
    ;;
esac

cp "$SRCROOT/../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf" \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/car_icons.ttf"
