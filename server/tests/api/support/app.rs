use std::net::{SocketAddr, TcpListener};
use std::num::NonZeroU32;
use std::sync::Arc;

use axum::http::StatusCode;
use axum_test::{TestRequest, TestServer};
use pullthru_server::config::Config;
use pullthru_server::state::{AppContext, AppState};
use pullthru_server::{database, events, http, jobs};
use serde_json::json;
use tracing_subscriber::EnvFilter;
use wiremock::MockServer;

use super::smtp::MockSmtpServer;
use super::{TestClient, TestDatabase};

type ConfigOverride = Box<dyn FnOnce(&mut Config)>;

/// The server on an ephemeral port, with its own database and mocks of the outside services.
pub struct TestApp {
    pub state: AppState,
    /// Sends requests without a token.
    pub server: Arc<TestServer>,
    pub router: Arc<MockServer>,
    pub overpass: Arc<MockServer>,
    pub geocoder: Arc<MockServer>,
    pub weather: Arc<MockServer>,
    pub smtp: Arc<MockSmtpServer>,
    pub database: Arc<TestDatabase>,
}

impl TestApp {
    /// Starts a server with no job workers and no `OVERPASS_URL`.
    pub async fn start() -> Self {
        Self::builder().start().await
    }

    pub fn builder() -> TestAppBuilder {
        TestAppBuilder::default()
    }

    /// Starts a second server, with empty caches, on the same database and mocks.
    pub async fn start_replica(&self) -> Self {
        self.start_replica_at(self.database_url()).await
    }

    /// Like `start_replica`, with `database_url` as the address of the same database.
    pub async fn start_replica_at(&self, database_url: &str) -> Self {
        let (state, server) = start_server(self.state.config.clone(), database_url).await;
        Self {
            state,
            server,
            router: self.router.clone(),
            overpass: self.overpass.clone(),
            geocoder: self.geocoder.clone(),
            weather: self.weather.clone(),
            smtp: self.smtp.clone(),
            database: self.database.clone(),
        }
    }

    pub fn database_url(&self) -> &str {
        &self.database.url
    }

    pub fn start_workers(&self) {
        let state = self.state.clone();
        tokio::spawn(async move { jobs::run_workers(&state).await });
    }

    pub async fn create_guest_client(&self) -> TestClient {
        TestClient::from_session_response(&self.server, &self.server.post("/auth/guest").await)
    }

    pub async fn create_signed_in_client(&self, email: &str) -> TestClient {
        let code = self.request_code(email).await;
        TestClient::from_session_response(&self.server, &self.verify_code(email, &code).await)
    }

    /// Signs in with the token of `client` attached, as a phone does.
    pub async fn sign_in_from(&self, client: &TestClient, email: &str) -> TestClient {
        let code = self.request_code(email).await;
        let request = self
            .verify_code(email, &code)
            .authorization_bearer(&client.token);
        TestClient::from_session_response(&self.server, &request.await)
    }

    /// Returns the code that the mail relay received.
    pub async fn request_code(&self, email: &str) -> String {
        self.post_code_request(email)
            .await
            .assert_status(StatusCode::NO_CONTENT);
        self.smtp.read_last_code()
    }

    pub fn post_code_request(&self, email: &str) -> TestRequest {
        self.server
            .post("/auth/code")
            .json(&json!({"email": email}))
    }

    pub fn verify_code(&self, email: &str, code: &str) -> TestRequest {
        self.server
            .post("/auth/verify")
            .json(&json!({"email": email, "code": code}))
    }

    /// Returns a client that sends the session of `client` to this replica.
    pub fn reuse_session(&self, client: &TestClient) -> TestClient {
        TestClient {
            server: self.server.clone(),
            ..client.clone()
        }
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

#[derive(Default)]
pub struct TestAppBuilder {
    has_workers: bool,
    has_overpass: bool,
    database_dump: Option<&'static str>,
    config_overrides: Vec<ConfigOverride>,
}

impl TestAppBuilder {
    pub fn with_workers(mut self) -> Self {
        self.has_workers = true;
        self
    }

    pub fn with_overpass(mut self) -> Self {
        self.has_overpass = true;
        self
    }

    /// Restores `dump` before the server applies its migrations.
    pub fn with_database_dump(mut self, dump: &'static str) -> Self {
        self.database_dump = Some(dump);
        self
    }

    pub fn with_config(mut self, override_config: impl FnOnce(&mut Config) + 'static) -> Self {
        self.config_overrides.push(Box::new(override_config));
        self
    }

    pub async fn start(self) -> TestApp {
        initialize_logging();
        let database = Arc::new(TestDatabase::create().await);
        if let Some(dump) = self.database_dump {
            database.restore_dump(dump).await;
        }
        let router = Arc::new(MockServer::builder().start().await);
        let overpass = Arc::new(MockServer::builder().start().await);
        let geocoder = Arc::new(MockServer::builder().start().await);
        let weather = Arc::new(MockServer::builder().start().await);
        let smtp = Arc::new(MockSmtpServer::start().await);
        let mut config = Config {
            router_url: router.uri().parse().unwrap(),
            geocoder_url: geocoder.uri().parse().unwrap(),
            weather_url: weather.uri().parse().unwrap(),
            overpass_url: self.has_overpass.then(|| overpass.uri().parse().unwrap()),
            smtp_url: smtp.url.parse().unwrap(),
            mail_from: "Pullthru <codes@pullthru.test>".parse().unwrap(),
            auth_secret: "secret-of-the-test-server".to_owned(),
            bind_address: "127.0.0.1:0".parse().unwrap(),
            rate_limit_per_minute: NonZeroU32::new(1_000_000).unwrap(),
            sign_in_limit_per_hour: 1000,
            trusted_proxy_count: 0,
            operator_contact: None,
            cors_allowed_origin: None,
        };
        for override_config in self.config_overrides {
            override_config(&mut config);
        }
        let (state, server) = start_server(config, &database.url).await;
        let app = TestApp {
            state,
            server,
            router,
            overpass,
            geocoder,
            weather,
            smtp,
            database,
        };
        if self.has_workers {
            app.start_workers();
        }
        app
    }
}

/// Shows the server's warnings in the output of a failed test.
fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or("pullthru_server=warn".into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_test_writer()
        .try_init()
        .ok();
}

async fn start_server(config: Config, database_url: &str) -> (AppState, Arc<TestServer>) {
    let pool = database::connect_pool(database_url).await.unwrap();
    database::apply_migrations(&pool).await.unwrap();
    let listener = TcpListener::bind(config.bind_address).unwrap();
    let state = Arc::new(AppContext::new(config, pool).unwrap());
    events::start_listener(&state).await.unwrap();
    let service = http::build_app(&state).into_make_service_with_connect_info::<SocketAddr>();
    let server = TestServer::builder()
        .http_transport_with_tcp_listener(listener)
        .build(service);
    (state, Arc::new(server))
}
