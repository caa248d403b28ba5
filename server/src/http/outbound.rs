//! The client for requests to outside services.

use anyhow::Context;
use reqwest::redirect::{Action, Attempt, Policy};
use url::Url;

use crate::config::Config;

pub fn build_http_client(config: &Config) -> anyhow::Result<reqwest::Client> {
    let contact = config
        .operator_contact
        .as_deref()
        .unwrap_or(config.mail_from.email.as_ref());
    reqwest::Client::builder()
        .user_agent(format!(
            "Pullthru/{} ({contact})",
            env!("CARGO_PKG_VERSION")
        ))
        .redirect(Policy::custom(follow_same_origin))
        // Otherwise HTTP_PROXY would also capture requests to a router on loopback.
        .no_proxy()
        .build()
        .context("cannot build the HTTP client; check OPERATOR_CONTACT and the CA certificates")
}

fn follow_same_origin(attempt: Attempt) -> Action {
    let origin = attempt.url().origin();
    if attempt.previous().iter().all(|url| url.origin() == origin) {
        Policy::default().redirect(attempt)
    } else {
        attempt.error("redirect to another origin")
    }
}

/// Appends `path` to `base_url`. Unlike `Url::join`, this keeps the last segment of a base path
/// that has no trailing slash.
pub fn join_url_path(base_url: &Url, path: &str) -> Url {
    let base_path = base_url.path().trim_end_matches('/');
    let mut url = base_url.clone();
    url.set_path(&format!("{base_path}/{}", path.trim_start_matches('/')));
    url
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn join_url_path_keeps_the_base_path() {
        for (base_url, expected) in [
            ("http://a.test", "http://a.test/route"),
            ("http://a.test/v1", "http://a.test/v1/route"),
            ("http://a.test/v1/", "http://a.test/v1/route"),
            ("http://a.test/v1?key=k", "http://a.test/v1/route?key=k"),
        ] {
            assert_eq!(
                join_url_path(&base_url.parse().unwrap(), "route").as_str(),
                expected
            );
        }
    }
}
