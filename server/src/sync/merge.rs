//! Moves a guest's records into the account that the guest signs in to.

use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::store::{RecordKey, allocate_change_number, find_record_state, save_record};
use crate::events::{ServerEvent, publish_event};

/// The caller's transaction must hold the row locks of both accounts.
///
/// A record keeps its ID, revision and write log, so the phone's outbox stays valid. If the account
/// has the same ID with other content, both versions are kept.
pub async fn merge_guest_records(
    connection: &mut PgConnection,
    guest_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<()> {
    let guest_records = sqlx::query!(
        "select kind, id, revision, content from records where account_id = $1
         order by change_number",
        guest_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    for record in guest_records {
        let key = RecordKey {
            account_id,
            kind: &record.kind,
            id: &record.id,
        };
        let stored = find_record_state(connection, key, record.content.as_ref()).await?;
        match (stored, record.content) {
            (None, _) => move_record(connection, guest_id, key).await?,
            (Some(stored), Some(content)) if !stored.has_same_content => {
                raise_revision(connection, key, record.revision).await?;
                save_copy(connection, key, content).await?;
            }
            // An equal record adds nothing, and a guest's tombstone deletes nothing of the account.
            (Some(_), _) => {}
        }
    }
    publish_event(connection, account_id, ServerEvent::AccountChanged).await
}

async fn move_record(
    connection: &mut PgConnection,
    guest_id: Uuid,
    key: RecordKey<'_>,
) -> sqlx::Result<()> {
    let change_number = allocate_change_number(connection, key.account_id).await?;
    sqlx::query!(
        "update records set account_id = $4, change_number = $5
         where account_id = $1 and kind = $2 and id = $3",
        guest_id,
        key.kind,
        key.id,
        key.account_id,
        change_number,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps an unsent edit of the guest's version from matching the account's revision by chance.
async fn raise_revision(
    connection: &mut PgConnection,
    key: RecordKey<'_>,
    guest_revision: i64,
) -> sqlx::Result<()> {
    let change_number = allocate_change_number(connection, key.account_id).await?;
    sqlx::query!(
        "update records set revision = $4::bigint + 1, change_number = $5
         where account_id = $1 and kind = $2 and id = $3 and revision <= $4",
        key.account_id,
        key.kind,
        key.id,
        guest_revision,
        change_number,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn save_copy(
    connection: &mut PgConnection,
    key: RecordKey<'_>,
    mut content: Value,
) -> sqlx::Result<()> {
    let id = Uuid::new_v4().to_string();
    content["id"] = id.as_str().into();
    save_record(connection, RecordKey { id: &id, ..key }, 1, Some(&content)).await
}
