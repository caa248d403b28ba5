//! Results of routed access checks, shared by all replicas.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::corridor::CandidateKey;
use crate::events::{ServerEvent, publish_event};
use crate::places::StopBlock;

pub struct AccessResult {
    /// The import whose restrictions were checked.
    pub map_import_id: i64,
    /// `None` if the rig reaches the stop.
    pub block: Option<StopBlock>,
}

pub type AccessResults = HashMap<CandidateKey, AccessResult>;

pub async fn read_access_results(pool: &PgPool, route_id: Uuid) -> anyhow::Result<AccessResults> {
    let rows = sqlx::query!(
        r#"select place_id, route_centimile, map_import_id, block as "block: Json<StopBlock>"
           from stop_access where route_id = $1"#,
        route_id,
    )
    .fetch_all(pool)
    .await?;
    rows.into_iter()
        .map(|row| {
            let key = CandidateKey {
                place_id: row.place_id.parse()?,
                route_centimile: row.route_centimile,
            };
            let block = row.block.map(|Json(block)| block);
            Ok((
                key,
                AccessResult {
                    map_import_id: row.map_import_id,
                    block,
                },
            ))
        })
        .collect()
}

/// Stores `results`, and tells the route's owner if any is new. Does nothing for a deleted route.
///
/// A later import's result replaces a stored one. Within one import, only a block replaces a fit.
pub async fn store_access_results(
    pool: &PgPool,
    route_id: Uuid,
    results: AccessResults,
) -> anyhow::Result<()> {
    if results.is_empty() {
        return Ok(());
    }
    let (keys, results): (Vec<_>, Vec<_>) = results.into_iter().unzip();
    let blocks: Vec<Option<String>> = results
        .iter()
        .map(|result| result.block.as_ref().map(serde_json::to_string).transpose())
        .try_collect()?;
    // Rows are inserted in key order, so that concurrent writers cannot deadlock.
    let owner_id = sqlx::query_scalar!(
        "with stored as (
             insert into stop_access (route_id, place_id, route_centimile, map_import_id, block)
             select routes.id, place_id, route_centimile, map_import_id, block::json
             from routes, unnest($2::text[], $3::integer[], $4::bigint[], $5::text[])
                 as results (place_id, route_centimile, map_import_id, block)
             where routes.id = $1
             order by place_id, route_centimile
             on conflict (route_id, place_id, route_centimile) do update
             set map_import_id = excluded.map_import_id, block = excluded.block
             where (stop_access.map_import_id, stop_access.block is not null)
                 < (excluded.map_import_id, excluded.block is not null)
             returning route_id
         )
         select account_id from routes where id in (select route_id from stored)",
        route_id,
        &keys
            .iter()
            .map(|key| key.place_id.to_string())
            .collect_vec(),
        &keys.iter().map(|key| key.route_centimile).collect_vec(),
        &results
            .iter()
            .map(|result| result.map_import_id)
            .collect_vec(),
        &blocks as &[Option<String>],
    )
    .fetch_optional(pool)
    .await?;
    if let Some(account_id) = owner_id {
        publish_event(pool, account_id, ServerEvent::StopsChanged { route_id }).await?;
    }
    Ok(())
}
