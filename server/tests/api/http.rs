use crate::support::TestApp;

#[tokio::test]
async fn health_needs_no_token() {
    let app = TestApp::builder().with_workers().start().await;

    app.create_guest_client().await.connect_events().await;
    app.server.get("/health").await.assert_status_ok();
}
