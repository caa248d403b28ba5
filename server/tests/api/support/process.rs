//! The server as a child process, on the database and mocks of a `TestApp`.

use std::process::Stdio;

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

use super::{TestApp, wait_for};

pub fn build_command(app: &TestApp, subcommand: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_pullthru-server"));
    command
        .arg(subcommand)
        .current_dir(std::env::temp_dir())
        .env("DATABASE_URL", app.database_url())
        .env("RUST_LOG", "pullthru_server=debug,tower_http=debug")
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    command
}

pub fn build_serve_command(app: &TestApp) -> Command {
    let mut command = build_command(app, "serve");
    command
        .env("ROUTER_URL", app.router.uri())
        .env("GEOCODER_URL", app.geocoder.uri())
        .env("WEATHER_URL", app.weather.uri())
        .env("OVERPASS_URL", app.overpass.uri())
        .env("SMTP_URL", &app.smtp.url)
        .env("MAIL_FROM", "Pullthru <codes@pullthru.test>")
        .env("AUTH_SECRET", &app.state.config.auth_secret)
        .env("BIND_ADDRESS", "127.0.0.1:0");
    command
}

pub struct ServerProcess {
    child: Child,
    /// Reads continuously, since a full pipe would block the server.
    log_reader: JoinHandle<String>,
    base_url: String,
}

impl ServerProcess {
    pub async fn start(app: &TestApp) -> Self {
        let mut child = build_serve_command(app).spawn().unwrap();
        let mut lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let base_url = loop {
            let line = wait_for("a log line", lines.next_line()).await.unwrap();
            if let Some((_, address)) = line
                .expect("the server exited")
                .split_once("listening address=")
            {
                break format!("http://{address}");
            }
        };
        let log_reader = tokio::spawn(async move {
            let mut log = String::new();
            lines.into_inner().read_to_string(&mut log).await.unwrap();
            log
        });
        Self {
            child,
            log_reader,
            base_url,
        }
    }

    pub fn build_request(&self, method: &str, path: &str) -> reqwest::RequestBuilder {
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        client.request(method.parse().unwrap(), format!("{}{path}", self.base_url))
    }

    pub async fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -{signal_name} {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    /// Sends SIGKILL, and waits for the exit.
    pub async fn kill(mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM, expects exit code 0, and returns the log since start-up.
    pub async fn terminate(mut self) -> String {
        self.send_signal("TERM").await;
        let log = wait_for("the process exits", self.log_reader)
            .await
            .unwrap();
        assert!(self.child.wait().await.unwrap().success(), "{log}");
        log
    }
}
