#!/usr/bin/env bash
# Installs the package in an empty folder, and checks that `carpool serve` runs the API and the app.
# It installs the tarball of this checkout, or else what is named, such as a git URL.
set -euo pipefail

folder=$(mktemp -d)
trap 'kill "${server:-}" 2>/dev/null || true; rm -rf "$folder"' EXIT
package=${1:-$folder/$(npm pack --silent --pack-destination "$folder")}
cd "$folder"
echo '{ "allowScripts": { "better-sqlite3": true } }' >package.json
npm install --no-audit --no-fund "$package"

PORT=0 node_modules/.bin/carpool serve >log &
server=$!
for _ in $(seq 100); do url=$(grep -o 'http://[0-9.:]*' log) && break; sleep 0.1; done

token=$(curl -fsS "$url/auth/signup" --json '{"email":"a@example.com","password":"walnut ferry lantern","displayName":"A"}' |
  node -p 'JSON.parse(fs.readFileSync(0)).token')
[[ $(curl -fsS "$url/healthz") == *true* ]]
[[ $(curl -fsS "$url/groups") == *'id="root"'* ]]
[[ $(curl -fsS "$url/api/server") == *'"demoAccounts":[]'* ]]
[[ $(curl -fsS "$url/api/places/search" -H "authorization: Bearer $token" --json '{"text":"Paris"}') == *France* ]]
echo "The package serves the API and the app on Node $(node -v)."
