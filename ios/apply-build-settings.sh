#!/bin/sh
# An Xcode script phase: adds the values that are untracked, or that differ by configuration, to the built Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
cd "$SRCROOT/.."

maps_api_key=$("$NODE_BINARY" --print "require('./build.config').bundleSettings.GOOGLE_MAPS_API_KEY")
plutil -replace GMSApiKey -string "$maps_api_key" "$info_plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development server use cleartext HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true "$info_plist"
fi
