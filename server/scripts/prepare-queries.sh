#!/usr/bin/env bash
# Regenerates server/.sqlx/, the query metadata that lets the server build without a database.
# With --check, changes nothing and fails if the directory is out of date.
#
# Queries are described in a temporary database on the PostgreSQL server of DATABASE_URL.
# Needs cargo, node and psql.
set -euo pipefail
cd "$(dirname "$0")/.."

if [[ $# -gt 0 && $* != --check ]]; then
  echo "usage: $0 [--check]" >&2
  exit 2
fi

build_database_url() {
  DATABASE_NAME=$1 node --print '
    const url = new URL(process.env.DATABASE_URL || "postgres://127.0.0.1");
    url.pathname = process.env.DATABASE_NAME;
    url.href'
}

run_psql() {
  PGOPTIONS='-c client_min_messages=error' psql --no-psqlrc --quiet --set ON_ERROR_STOP=1 "$@" >/dev/null
}

find_apalis_directory() {
  cargo metadata --format-version 1 --filter-platform "$(rustc --print host-tuple)" | node --print '
    const { packages } = JSON.parse(fs.readFileSync(0));
    path.dirname(packages.find(({ name }) => name === "apalis-postgres").manifest_path)'
}

database_name=pullthru_queries_$$_$RANDOM
maintenance_url=$(build_database_url postgres)
database_url=$(build_database_url "$database_name")
run_psql "$maintenance_url" --command "create database $database_name"
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"; run_psql "$maintenance_url" --command "drop database $database_name with (force)"' EXIT

migration_files=("$(find_apalis_directory)"/migrations/*.sql migrations/*.sql)
run_psql "$database_url" --single-transaction "${migration_files[@]/#/--file=}"

# Cargo applies this wrapper to our crate alone. Setting the SQLx variables for the whole build
# would recompile the dependencies that read them.
wrapper_path=$PWD/scripts/rustc-with-database.sh
touch src/lib.rs
QUERY_DATABASE_URL=$database_url QUERY_OUTPUT_DIRECTORY=$output_directory \
  RUSTC_WORKSPACE_WRAPPER=$wrapper_path cargo check --lib

if [[ $# -eq 0 ]]; then
  rm -rf .sqlx
  mkdir .sqlx
  cp "$output_directory"/*.json .sqlx
elif ! diff --recursive --brief .sqlx "$output_directory"; then
  echo "server/.sqlx is out of date: run server/scripts/prepare-queries.sh" >&2
  exit 1
fi
