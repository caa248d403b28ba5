//! The in-memory request rate limit of one replica.

use std::num::NonZeroU32;
use std::sync::atomic::{AtomicU64, Ordering};

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};
use uuid::Uuid;

use super::{ApiError, ApiResult, ClientAddress};

/// governor keeps a key until it is told to evict the idle ones.
const REQUESTS_PER_EVICTION: u64 = 10_000;

#[derive(Clone, PartialEq, Eq, Hash)]
pub enum RateLimitKey {
    Account(Uuid),
    /// For requests that have no session.
    Client(ClientAddress),
}

pub struct RateLimiter {
    limiter: DefaultKeyedRateLimiter<RateLimitKey>,
    request_count: AtomicU64,
}

impl RateLimiter {
    pub fn new(requests_per_minute: NonZeroU32) -> Self {
        Self {
            limiter: governor::RateLimiter::keyed(Quota::per_minute(requests_per_minute)),
            request_count: AtomicU64::new(0),
        }
    }

    /// Counts one request, and fails with 429 if `key` is over its quota.
    pub fn count_request(&self, key: RateLimitKey) -> ApiResult<()> {
        let request_count = self.request_count.fetch_add(1, Ordering::Relaxed);
        if request_count.is_multiple_of(REQUESTS_PER_EVICTION) {
            self.limiter.retain_recent();
        }
        self.limiter.check_key(&key).map_err(|denial| {
            let retry_after = denial.wait_time_from(self.limiter.clock().now());
            ApiError::rate_limited("Too many requests. Try again in a moment.", retry_after)
        })
    }
}
