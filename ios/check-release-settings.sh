#!/bin/sh
# Xcode build phase: fails a Release build unless API_URL uses HTTPS.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^(export +)?API_URL *= *[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file is not an https:// URL; a release build requires HTTPS" >&2
  exit 1
fi
