//! `GET /rigs` and `PUT /rigs`.

use axum::Json;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::profile::RigProfile;
use crate::auth::Session;
use crate::http::{ApiResult, ErrorBody, JsonObject, ValidQuery};
use crate::state::AppState;
use crate::sync::{self, ChangeQuery, WriteBase};

#[derive(Deserialize, ToSchema)]
struct RigWrite {
    #[serde(flatten)]
    profile: RigProfile,
    #[serde(flatten)]
    base: WriteBase,
}

#[derive(Serialize, ToSchema)]
struct SyncedRig {
    #[serde(flatten)]
    profile: RigProfile,
    revision: i64,
}

#[derive(Serialize, ToSchema)]
struct RigList {
    /// The most recently written first.
    rigs: Vec<SyncedRig>,
    /// The `since` of the next request.
    cursor: i64,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_rigs, put_rig))
}

/// List the account's rigs.
#[utoipa::path(
    get,
    path = "/rigs",
    params(ChangeQuery),
    responses((status = 200, description = "The rigs.", body = RigList))
)]
async fn list_rigs(
    State(state): State<AppState>,
    session: Session,
    ValidQuery(query): ValidQuery<ChangeQuery>,
) -> ApiResult<Json<RigList>> {
    let changes = sync::list_changes(&state.pool, session.account_id, query).await?;
    let rigs = changes.records.into_iter().filter_map(|record| {
        Some(SyncedRig {
            profile: record.content?.0,
            revision: record.revision,
        })
    });
    Ok(Json(RigList {
        rigs: rigs.collect(),
        cursor: changes.cursor,
    }))
}

/// Create or replace one rig. Repeating a request gives the same response.
#[utoipa::path(
    put,
    path = "/rigs",
    request_body = RigWrite,
    responses(
        (status = 200, description = "The rig, with its revision.", body = SyncedRig),
        (status = 409, description = "The rig has changed since `baseRevision`.", body = ErrorBody),
    )
)]
async fn put_rig(
    State(state): State<AppState>,
    session: Session,
    body: JsonObject,
) -> ApiResult<Json<SyncedRig>> {
    let write = RigWrite {
        profile: RigProfile::from_body(&body)?,
        base: body.parse()?,
    };
    let revision =
        sync::put_record(&state.pool, session.account_id, &write.profile, write.base).await?;
    Ok(Json(SyncedRig {
        profile: write.profile,
        revision,
    }))
}
