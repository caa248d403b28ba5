//! Tests of the `pullthru-server` process.

use std::process::Stdio;

use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStderr, Command};

use crate::support::{TestApp, wait_for};

const PASSWORD: &str = "confidential";

fn build_serve_command(app: &TestApp) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_pullthru-server"));
    command
        .arg("serve")
        .current_dir(std::env::temp_dir())
        .env("DATABASE_URL", app.database_url())
        .env("ROUTER_URL", app.router.uri())
        .env("GEOCODER_URL", app.geocoder.uri())
        .env("WEATHER_URL", app.weather.uri())
        .env("OVERPASS_URL", app.overpass.uri())
        .env("SMTP_URL", &app.smtp.url)
        .env("MAIL_FROM", "Pullthru <codes@pullthru.test>")
        .env("AUTH_SECRET", &app.state.config.auth_secret)
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("RUST_LOG", "pullthru_server=debug,tower_http=debug")
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    command
}

async fn read_failure_output(command: &mut Command) -> String {
    let output = wait_for("the process exits", command.output())
        .await
        .unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
}

struct ServerProcess {
    child: Child,
    log: BufReader<ChildStderr>,
    base_url: String,
}

impl ServerProcess {
    async fn start(app: &TestApp) -> Self {
        let mut child = build_serve_command(app).spawn().unwrap();
        let mut lines = BufReader::new(child.stderr.take().unwrap()).lines();
        loop {
            let line = wait_for("a log line", lines.next_line()).await.unwrap();
            if let Some((_, address)) = line
                .expect("the server exited")
                .split_once("listening address=")
            {
                return Self {
                    child,
                    log: lines.into_inner(),
                    base_url: format!("http://{address}"),
                };
            }
        }
    }

    fn build_request(&self, method: &str, path: &str) -> reqwest::RequestBuilder {
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        client.request(method.parse().unwrap(), format!("{}{path}", self.base_url))
    }

    /// Sends SIGTERM, expects exit code 0, and returns the log since start-up.
    async fn terminate(mut self) -> String {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        let mut log = String::new();
        wait_for("the process exits", self.log.read_to_string(&mut log))
            .await
            .unwrap();
        assert!(self.child.wait().await.unwrap().success(), "{log}");
        log
    }
}

#[tokio::test]
async fn missing_settings_are_named_in_one_line() {
    let app = TestApp::start().await;
    let mut command = build_serve_command(&app);

    let output =
        read_failure_output(command.env_remove("ROUTER_URL").env_remove("AUTH_SECRET")).await;

    assert_eq!(output, "error: ROUTER_URL, AUTH_SECRET must be set\n");
}

#[tokio::test]
async fn malformed_setting_is_named_in_one_line_without_its_value() {
    let app = TestApp::start().await;

    for name in [
        "DATABASE_URL",
        "ROUTER_URL",
        "SMTP_URL",
        "MAIL_FROM",
        "AUTH_SECRET",
        "BIND_ADDRESS",
    ] {
        for value in [PASSWORD, ""] {
            let output = read_failure_output(build_serve_command(&app).env(name, value)).await;

            assert!(
                output.starts_with(&format!("error: {name} is malformed: ")),
                "{output}"
            );
            assert!(
                output.lines().count() == 1 && !output.contains(PASSWORD),
                "{output}"
            );
        }
    }
}

#[tokio::test]
async fn unreachable_database_is_reported_in_one_line() {
    let app = TestApp::start().await;
    app.database.start_outage().await;

    let output = read_failure_output(&mut build_serve_command(&app)).await;

    assert!(
        output.starts_with("error: cannot connect to PostgreSQL at DATABASE_URL: "),
        "{output}"
    );
    assert_eq!(output.lines().count(), 1);
}

#[tokio::test]
async fn server_runs_in_any_directory_and_stops_on_sigterm() {
    let app = TestApp::start().await;
    let process = ServerProcess::start(&app).await;

    let response = process
        .build_request("GET", "/privacy")
        .send()
        .await
        .unwrap();

    assert!(response.text().await.unwrap().contains("Privacy Policy"));
    assert!(process.terminate().await.contains("shutting down"));
}

#[tokio::test]
async fn log_has_no_token_code_address_or_search() {
    let app = TestApp::start().await;
    let process = ServerProcess::start(&app).await;
    let email = "pat@example.com";
    let credentials = json!({"email": email, "code": app.request_code(email).await});
    let sign_in = process
        .build_request("POST", "/auth/verify")
        .json(&credentials);
    let session: Value = sign_in.send().await.unwrap().json().await.unwrap();
    let token = session["token"].as_str().unwrap();
    app.smtp
        .reject_next_recipient("550 <pat@example.com> is unknown");

    process
        .build_request("POST", "/auth/code")
        .json(&credentials)
        .send()
        .await
        .unwrap();
    process
        .build_request("GET", "/geocode?q=Homestead")
        .bearer_auth(token)
        .send()
        .await
        .unwrap();

    let log = process.terminate().await;
    assert!(
        log.contains("mail_unavailable") && log.contains("search_unavailable"),
        "{log}"
    );
    for secret in [
        token,
        credentials["code"].as_str().unwrap(),
        email,
        "Homestead",
    ] {
        // The microseconds of a timestamp can equal the code.
        let mut messages = log.lines().filter_map(|line| line.split_once(' '));
        assert!(
            messages.all(|(_timestamp, message)| !message.contains(secret)),
            "{log}"
        );
    }
}
