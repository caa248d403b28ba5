//! Row access that writes and merges share.

use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Record;
use crate::events::{ServerEvent, publish_event};
use crate::http::{ApiError, ApiResult};

/// A new field must default to null. Any other change to the JSON needs a migration that increments
/// each `revision`, since phones take other content at a known revision for a conflict.
const FORMAT_VERSION: i16 = 1;

#[derive(Clone, Copy)]
pub struct RecordKey<'a> {
    pub account_id: Uuid,
    pub kind: &'a str,
    pub id: &'a str,
}

pub struct RecordState {
    pub revision: i64,
    pub is_tombstone: bool,
    /// Whether the stored content equals the content that was passed to `find_record_state`.
    pub has_same_content: bool,
}

/// Serializes the account's writes until the transaction ends, so that change numbers commit in
/// order and a cursor never skips one. Fails with 401 if the account has been deleted.
pub async fn lock_account(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "select id from accounts where id = $1 for no key update",
        account_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    Ok(())
}

pub async fn find_record_state(
    connection: &mut PgConnection,
    key: RecordKey<'_>,
    content: Option<&Value>,
) -> sqlx::Result<Option<RecordState>> {
    sqlx::query_as!(
        RecordState,
        r#"select revision, content is null as "is_tombstone!",
               content is not distinct from $4 as "has_same_content!"
           from records where account_id = $1 and kind = $2 and id = $3"#,
        key.account_id,
        key.kind,
        key.id,
        content,
    )
    .fetch_optional(connection)
    .await
}

/// Stores `content`, or a tombstone for `None`, and notifies the account's phones on commit.
pub async fn save_record(
    connection: &mut PgConnection,
    key: RecordKey<'_>,
    revision: i64,
    content: Option<&Value>,
) -> sqlx::Result<()> {
    let change_number = allocate_change_number(connection, key.account_id).await?;
    sqlx::query!(
        "insert into records (account_id, kind, id, revision, change_number, format_version, content)
         values ($1, $2, $3, $4, $5, $6, $7)
         on conflict (account_id, kind, id) do update
         set revision = $4, change_number = $5, format_version = $6, content = $7, updated_at = now()",
        key.account_id,
        key.kind,
        key.id,
        revision,
        change_number,
        FORMAT_VERSION,
        content,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, key.account_id, ServerEvent::AccountChanged).await
}

pub async fn allocate_change_number(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "update accounts set last_change_number = last_change_number + 1 where id = $1
         returning last_change_number",
        account_id,
    )
    .fetch_one(connection)
    .await
}

/// Called after a write and before its commit, so that a failure rolls the write back.
pub async fn check_record_count<R: Record>(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<()> {
    let record_count = sqlx::query_scalar!(
        r#"select count(*) as "count!" from records
           where account_id = $1 and kind = $2 and content is not null"#,
        account_id,
        R::KIND,
    )
    .fetch_one(connection)
    .await?;
    if record_count > R::MAX_COUNT {
        return Err(R::build_count_error());
    }
    Ok(())
}
