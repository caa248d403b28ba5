//! A saved rig.

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Rig;
use crate::http::validation::{check_id, check_name, check_timestamp};
use crate::http::{ApiError, ApiResult, JsonObject};
use crate::sync::Record;

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RigProfile {
    #[garde(custom(check_id))]
    #[schema(min_length = 1, max_length = 64)]
    id: String,
    #[garde(custom(check_name))]
    #[schema(max_length = 200)]
    name: String,
    #[garde(custom(check_timestamp))]
    #[schema(format = DateTime)]
    disclaimer_accepted_at: String,
    #[serde(flatten)]
    #[garde(skip)]
    rig: Rig,
}

impl RigProfile {
    pub fn from_body(body: &JsonObject) -> ApiResult<Self> {
        // The rig is validated on its own, so that its field errors have flat paths too.
        Ok(Self {
            rig: body.parse()?,
            ..body.parse()?
        })
    }
}

impl Record for RigProfile {
    const KIND: &'static str = "rig";
    const MAX_COUNT: i64 = 100;

    fn id(&self) -> &str {
        &self.id
    }

    fn build_count_error() -> ApiError {
        ApiError::unprocessable("too_many_rigs", "An account can have up to 100 rigs.")
    }
}
