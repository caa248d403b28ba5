#!/usr/bin/env bash
# The rustc wrapper of prepare-queries.sh. Makes SQLx describe each query and save the result.
SQLX_OFFLINE=false DATABASE_URL=$QUERY_DATABASE_URL SQLX_OFFLINE_DIR=$QUERY_OUTPUT_DIRECTORY exec "$@"
