#!/bin/sh
# Xcode build phase: stops a release that lacks its API address, and removes cleartext HTTP from it.
set -eu

[ "$CONFIGURATION" = "Release" ] || exit 0

# The bundling phase reads the same file.
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi

case "${EXPO_PUBLIC_API_URL:-}" in
  https://*) ;;
  *)
    echo "error: EXPO_PUBLIC_API_URL must be an https:// URL for a release build" >&2
    exit 1
    ;;
esac

/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
