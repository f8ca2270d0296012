#!/bin/sh
# Copies SOURCE_DIRECTORY/v1 to DESTINATION/v1, the manifests last. DESTINATION is an rsync path.
set -eu

if [ "$#" -ne 2 ]; then
  echo "usage: $0 SOURCE_DIRECTORY DESTINATION" >&2
  exit 2
fi
source_directory=$1
destination=$2

# The manifests are snapshotted first, so that a publish during the transfer cannot make them
# announce a day that was not copied.
snapshot_directory=$(mktemp -d)
trap 'rm -rf "$snapshot_directory"' EXIT
rsync --archive --exclude days "$source_directory/v1" "$snapshot_directory/"

rsync --archive --compress --timeout 60 --checksum --exclude manifest.json "$source_directory/v1" "$destination/"
rsync --archive --compress --timeout 60 --checksum "$snapshot_directory/v1" "$destination/"
