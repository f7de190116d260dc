#!/bin/bash
# A build phase of EbblineSafari: builds the web extension and puts it at the root of the extension's bundle.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi
PATH="$(dirname "${NODE_BINARY:?Set NODE_BINARY in ios/.xcode.env.local}"):$PATH"

cd "$SRCROOT/.."
npm run "$EBBLINE_EXTENSION_SCRIPT" -- --browser safari
mkdir -p "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
cp -R "$EBBLINE_EXTENSION_FOLDER/." "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
