//! Hashing of values that are too guessable for a plain hash: codes and addresses.

use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

use crate::config::Config;

/// HMAC-SHA-256 of `parts` under `AUTH_SECRET`. No part contains the NUL that separates them.
pub fn compute_keyed_hash(config: &Config, parts: &[&str]) -> Vec<u8> {
    Hmac::<Sha256>::new_from_slice(config.auth_secret.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update(parts.join("\0"))
        .finalize()
        .into_bytes()
        .to_vec()
}
