//! Tests of the `pullthru-server` process.

use serde_json::{Value, json};
use tokio::process::Command;

use crate::support::{ServerProcess, TestApp, build_serve_command, wait_for};

const PASSWORD: &str = "confidential";

async fn read_failure_output(command: &mut Command) -> String {
    let output = wait_for("the process exits", command.output())
        .await
        .unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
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
    for reply in [
        "550 <pat@example.com> is unknown",
        "451 <pat@example.com> is busy",
        "<pat@example.com> in a reply without a code",
    ] {
        app.smtp.reject_next_recipient(reply);
    }

    // The second request uses two of the replies, since it retries.
    for expected_status in [503, 503, 204] {
        let request = process.build_request("POST", "/auth/code");
        let response = request.json(&credentials).send().await.unwrap();
        assert_eq!(response.status(), expected_status);
    }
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
        &app.smtp.read_last_code(),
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
