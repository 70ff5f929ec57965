#!/bin/sh
# Run by the "Configure app bundle" build phase.
set -eu

# Only a debug build may use cleartext HTTP, to reach Metro and the development server.
if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist"
fi

# The file is optional, so it cannot be listed among the project's resources.
firebase_config="$PROJECT_DIR/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
