use std::time::Duration;

const TIMEOUT: Duration = Duration::from_secs(90);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Awaits `future`, and fails the test instead of hanging.
pub async fn wait_for<T>(description: &str, future: impl Future<Output = T>) -> T {
    tokio::time::timeout(TIMEOUT, future)
        .await
        .unwrap_or_else(|_| panic!("timed out after {TIMEOUT:?}: {description}"))
}

/// Polls `get_value` until it returns a value.
pub async fn wait_until<T>(description: &str, mut get_value: impl AsyncFnMut() -> Option<T>) -> T {
    wait_for(description, async {
        loop {
            if let Some(value) = get_value().await {
                return value;
            }
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    })
    .await
}
