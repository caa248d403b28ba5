//! Conditional, idempotent writes.

use anyhow::Context;
use axum::http::StatusCode;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::store::{RecordKey, check_record_count, find_record_state, lock_account, save_record};
use super::{Record, WriteBase};
use crate::http::{ApiError, ApiResult};

/// A retry has the same record, base revision and content as the write that it repeats.
struct WriteKey<'a> {
    record: RecordKey<'a>,
    base_revision: i64,
    content_hash: &'a [u8],
}

/// Returns the revision that has the content of `record`.
pub async fn put_record<R: Record>(
    pool: &PgPool,
    account_id: Uuid,
    record: &R,
    base: WriteBase,
) -> ApiResult<i64> {
    let key = RecordKey {
        account_id,
        kind: R::KIND,
        id: record.id(),
    };
    let base_revision = base.base_revision.map_or(0, i64::from);
    let content = serde_json::to_value(record).context("cannot serialize the record")?;
    let content_hash = Sha256::digest(content.to_string());
    let write_key = WriteKey {
        record: key,
        base_revision,
        content_hash: &content_hash,
    };

    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, account_id).await?;
    if let Some(revision) = find_logged_revision(&mut transaction, &write_key).await? {
        return Ok(revision);
    }
    let revision = match find_record_state(&mut transaction, key, Some(&content)).await? {
        Some(stored) if stored.has_same_content => stored.revision,
        Some(stored) if stored.revision != base_revision => return Err(build_conflict_error()),
        // An unknown record is accepted with any base, as when a renewed guest uploads again.
        stored => {
            save_record(&mut transaction, key, base_revision + 1, Some(&content)).await?;
            if stored.is_none_or(|stored| stored.is_tombstone) {
                check_record_count::<R>(&mut transaction, account_id).await?;
            }
            base_revision + 1
        }
    };
    log_write(&mut transaction, &write_key).await?;
    transaction.commit().await?;
    Ok(revision)
}

/// Replaces the record with a tombstone. Succeeds if it is unknown or already deleted.
pub async fn delete_record<R: Record>(
    pool: &PgPool,
    account_id: Uuid,
    id: &str,
    base: WriteBase,
) -> ApiResult<()> {
    let key = RecordKey {
        account_id,
        kind: R::KIND,
        id,
    };
    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, account_id).await?;
    if let Some(stored) = find_record_state(&mut transaction, key, None).await?
        && !stored.is_tombstone
    {
        if base.base_revision.map_or(stored.revision, i64::from) != stored.revision {
            return Err(build_conflict_error());
        }
        save_record(&mut transaction, key, stored.revision + 1, None).await?;
    }
    Ok(transaction.commit().await?)
}

fn build_conflict_error() -> ApiError {
    let message = "This was also changed on another phone.";
    ApiError::new(StatusCode::CONFLICT, "revision_conflict", message)
}

async fn find_logged_revision(
    connection: &mut PgConnection,
    key: &WriteKey<'_>,
) -> sqlx::Result<Option<i64>> {
    sqlx::query_scalar!(
        "select revision from record_writes
         where (account_id, kind, record_id, base_revision, content_hash) = ($1, $2, $3, $4, $5)",
        key.record.account_id,
        key.record.kind,
        key.record.id,
        key.base_revision,
        key.content_hash,
    )
    .fetch_optional(connection)
    .await
}

async fn log_write(connection: &mut PgConnection, key: &WriteKey<'_>) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into record_writes
             (account_id, kind, record_id, base_revision, content_hash, revision, route_id)
         select account_id, kind, id, $4, $5, revision, route_id
         from records where account_id = $1 and kind = $2 and id = $3",
        key.record.account_id,
        key.record.kind,
        key.record.id,
        key.base_revision,
        key.content_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}
