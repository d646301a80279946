#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL on loopback.
set -euo pipefail

bin=$(find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1 || true)
bin=${bin:-$(dirname "$(command -v initdb)")}
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close() })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown nobody "$folder"
  as_owner=(runuser -u nobody --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
postgres initdb -U postgres -A trust -E UTF8 --no-sync
postgres pg_ctl start -w -l "$folder/log" -o "-p $port -k $folder -c listen_addresses=127.0.0.1 -c max_connections=300"

# For trials that take the database away.
export TEST_DATABASE_RESTART="cd $folder && ${as_owner[*]} $bin/pg_ctl -D data -l log -m fast -w restart"
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
