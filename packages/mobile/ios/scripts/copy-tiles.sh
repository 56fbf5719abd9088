#!/bin/sh
# Xcode build phase: copies the tiles of AREA_DIRECTORY into the app bundle.
set -e

cd "$PROJECT_DIR/../../.."
rsync --archive --delete "${AREA_DIRECTORY:-areas/demo}/tiles/" \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/tiles"
