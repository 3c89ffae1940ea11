#!/usr/bin/env bash
# Runs a command with OSF_TEST_DATABASE_URL naming a throwaway PostgreSQL on
# loopback. As root on Debian, it first installs PostgreSQL if there is none.
set -euo pipefail

newest_bin() {
  find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1 || true
}

if [ -z "$(newest_bin)" ]; then
  export DEBIAN_FRONTEND=noninteractive
  apt-get update -qq
  apt-get install -qq -y --no-install-recommends postgresql-common
  # The package would otherwise make a cluster of its own and leave it running.
  mkdir -p /etc/postgresql-common/createcluster.d
  echo "create_main_cluster = false" >/etc/postgresql-common/createcluster.d/no-main.conf
  apt-get install -qq -y --no-install-recommends postgresql
fi
bin=$(newest_bin)

folder=$(mktemp -d /tmp/osf-postgres.XXXXXX)
password=$(node -p "crypto.randomUUID()")
echo "$password" >"$folder/password"
# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown -R postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D data "${@:2}" >/dev/null); }
trap 'postgres pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  console.log(String(s.address().port)); s.close() })")
postgres initdb -U osf -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync
postgres pg_ctl start -w -l log -o "-h 127.0.0.1 -p $port -k $folder -c fsync=off"

OSF_TEST_DATABASE_URL="postgres://osf:$password@127.0.0.1:$port/postgres" "$@"
