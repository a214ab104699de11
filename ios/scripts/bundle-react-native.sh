#!/bin/bash
# The Xcode build phase that bundles the JavaScript.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [ "$CONFIGURATION" != Debug ]; then
  "$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseEnvironment.js"
fi

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Sentry's wrapper also uploads source maps. Without a token the upload would fail the build.
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle_script"
else
  "$bundle_script"
fi
