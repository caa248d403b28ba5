//! Settings of `pullthru-server`, read from the environment or from flags.

use std::error::Error;
use std::net::SocketAddr;
use std::num::NonZeroU32;

use anyhow::{anyhow, ensure};
use axum::http::HeaderValue;
use clap::error::{ContextKind, ErrorKind};
use itertools::Itertools;
use lettre::message::Mailbox;
use lettre::{AsyncSmtpTransport, Tokio1Executor};
use url::Url;

const MIN_AUTH_SECRET_LENGTH: usize = 16;

#[derive(Clone, clap::Args)]
pub struct DatabaseConfig {
    /// Address of PostgreSQL.
    #[arg(long, env, hide_env_values = true, value_parser = parse_database_url)]
    pub database_url: Url,
}

#[derive(Clone, clap::Args)]
pub struct Config {
    /// Base address of Valhalla.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub router_url: Url,
    /// Base address of Photon.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub geocoder_url: Url,
    /// Base address of the National Weather Service API.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub weather_url: Url,
    /// Base address of Overpass. When unset, places come from the import alone.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub overpass_url: Option<Url>,
    /// Address of the mail relay.
    #[arg(long, env, hide_env_values = true, value_parser = parse_smtp_url)]
    pub smtp_url: Url,
    /// Sender of sign-in codes.
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// Key of the sign-in code hash.
    #[arg(long, env, hide_env_values = true, value_parser = parse_auth_secret)]
    pub auth_secret: String,
    /// Socket address to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,
    /// Requests per minute that one account may send to this replica.
    #[arg(long, env, default_value = "1200")]
    pub rate_limit_per_minute: NonZeroU32,
    /// Sign-in codes per hour that one client address may request.
    #[arg(long, env, default_value = "60")]
    pub sign_in_limit_per_hour: u16,
    /// Number of reverse proxies in front of the server that append to X-Forwarded-For.
    #[arg(long, env, default_value = "0")]
    pub trusted_proxy_count: usize,
    /// Contact in the User-Agent of outbound requests. Defaults to the address of MAIL_FROM.
    #[arg(long, env)]
    pub operator_contact: Option<String>,
    /// Comma-separated origins that may send cross-origin requests.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origin: Option<Vec<HeaderValue>>,
}

fn parse_url(text: &str, schemes: [&str; 2]) -> anyhow::Result<Url> {
    Url::parse(text)
        .ok()
        .filter(|url| schemes.contains(&url.scheme()))
        .ok_or_else(|| {
            anyhow!(
                "expected a valid {}:// or {}:// URL",
                schemes[0],
                schemes[1]
            )
        })
}

fn parse_database_url(text: &str) -> anyhow::Result<Url> {
    parse_url(text, ["postgres", "postgresql"])
}

fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    parse_url(text, ["http", "https"])
}

fn parse_smtp_url(text: &str) -> anyhow::Result<Url> {
    let url = parse_url(text, ["smtp", "smtps"])?;
    ensure!(
        AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str()).is_ok(),
        "expected a host, and either no tls parameter or tls=required"
    );
    Ok(url)
}

fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    Ok(parse_http_url(text)?
        .origin()
        .ascii_serialization()
        .parse()?)
}

fn parse_auth_secret(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.len() >= MIN_AUTH_SECRET_LENGTH,
        "expected at least {MIN_AUTH_SECRET_LENGTH} characters"
    );
    Ok(text.to_owned())
}

/// Describes a missing or malformed setting in one line. Clap's own message quotes the value,
/// which can be a secret. Returns `None` for any other command-line error.
pub fn describe_setting_error(error: &clap::Error) -> Option<String> {
    // Each argument is rendered as `--smtp-url <SMTP_URL>`.
    let arguments = error.get(ContextKind::InvalidArg)?.to_string();
    let names = arguments.split(['<', '>']).skip(1).step_by(2).join(", ");
    match error.kind() {
        ErrorKind::MissingRequiredArgument => Some(format!("{names} must be set")),
        ErrorKind::ValueValidation => Some(format!("{names} is malformed: {}", error.source()?)),
        _ => None,
    }
}
