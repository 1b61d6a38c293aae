#!/bin/sh
# Xcode build phase. In a Release build it refuses a non-HTTPS API_URL and removes the App
# Transport Security exception that Debug builds need for Metro and a local server.
set -eu

[ "$CONFIGURATION" = "Release" ] || exit 0

# react-native-config writes the values of .env to this header.
if ! grep -q '^#define API_URL  *https://' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
  echo "error: API_URL in .env must start with https:// in a release build" >&2
  exit 1
fi

/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
