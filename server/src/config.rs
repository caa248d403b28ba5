//! Settings of `pullthru-server serve`.

use std::net::SocketAddr;
use std::num::NonZeroU32;

use axum::http::HeaderValue;
use lettre::message::Mailbox;
use url::Url;

#[derive(Clone, clap::Args)]
pub struct Config {
    /// Base address of Valhalla.
    #[arg(long, env)]
    pub router_url: Url,
    /// Base address of Photon.
    #[arg(long, env)]
    pub geocoder_url: Url,
    /// Base address of the National Weather Service API.
    #[arg(long, env)]
    pub weather_url: Url,
    /// Base address of Overpass. When unset, places come from the import alone.
    #[arg(long, env)]
    pub overpass_url: Option<Url>,
    /// Address of the mail relay.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: Url,
    /// Sender of sign-in codes.
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// Key of the sign-in code hash.
    #[arg(long, env, hide_env_values = true)]
    pub auth_secret: String,
    /// Socket address to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,
    /// Requests per minute that one account may send to this replica.
    #[arg(long, env, default_value = "1200")]
    pub rate_limit_per_minute: NonZeroU32,
    /// Origin that may send cross-origin requests.
    #[arg(long, env)]
    pub cors_allowed_origin: Option<HeaderValue>,
}
