#!/bin/sh
# Xcode build phase: copies the tiles of AREA_DIRECTORY into the app bundle.
set -eu

output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/tiles"

cd "$PROJECT_DIR/../../.."
rm -rf "$output_directory"
cp -R "${AREA_DIRECTORY:-areas/demo}/tiles" "$output_directory"
