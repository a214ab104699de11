#!/bin/bash
# The Xcode build phase that lets a debug build reach Metro and the dev server over HTTP.
# It edits the built Info.plist, so a release build keeps HTTPS only.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string "Connect to the dev server." "$info_plist"
fi
