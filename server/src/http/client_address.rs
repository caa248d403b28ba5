//! The network address that per-client limits are counted against.

use std::fmt;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use super::{ApiError, ApiResult};
use crate::state::AppState;

const FORWARDED_FOR_HEADER: &str = "x-forwarded-for";
const IPV6_SUBNET_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// An IPv4 address, or the /64 subnet of an IPv6 address, since one subscriber has a whole subnet.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl ClientAddress {
    fn new(peer_address: IpAddr, headers: &HeaderMap, trusted_proxy_count: usize) -> Self {
        let address = read_forwarded_address(headers, trusted_proxy_count).unwrap_or(peer_address);
        Self(match address.to_canonical() {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_SUBNET_MASK),
            address => address,
        })
    }
}

/// Each proxy appends the address of its peer, so only the last `trusted_proxy_count` entries are
/// beyond the client's control.
fn read_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all(FORWARDED_FOR_HEADER)
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    // Some proxies append the port too.
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

impl fmt::Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer): &ConnectInfo<SocketAddr> = parts
            .extensions
            .get()
            .context("request has no ConnectInfo extension")?;
        Ok(Self::new(
            peer.ip(),
            &parts.headers,
            state.config.trusted_proxy_count,
        ))
    }
}

#[cfg(test)]
mod tests {
    use axum::http::HeaderValue;

    use super::*;

    const PEER_ADDRESS: &str = "192.0.2.1";

    fn resolve_address(forwarded_for: &str, trusted_proxy_count: usize) -> String {
        let mut headers = HeaderMap::new();
        let value = HeaderValue::from_bytes(forwarded_for.as_bytes()).unwrap();
        headers.insert(FORWARDED_FOR_HEADER, value);
        ClientAddress::new(PEER_ADDRESS.parse().unwrap(), &headers, trusted_proxy_count).to_string()
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(resolve_address("203.0.113.7", 0), PEER_ADDRESS);
    }

    #[test]
    fn entries_before_those_of_trusted_proxies_are_ignored() {
        assert_eq!(resolve_address("é, 203.0.113.7", 1), "203.0.113.7");
        assert_eq!(
            resolve_address("198.51.100.9, 203.0.113.7, 192.0.2.2", 2),
            "203.0.113.7"
        );
    }

    #[test]
    fn peer_address_is_used_when_the_header_has_too_few_entries() {
        assert_eq!(resolve_address("203.0.113.7", 2), PEER_ADDRESS);
    }

    #[test]
    fn equivalent_addresses_are_one_client() {
        assert_eq!(resolve_address("2001:db8:1:2:3:4:5:6", 1), "2001:db8:1:2::");
        assert_eq!(resolve_address("::ffff:203.0.113.7", 1), "203.0.113.7");
        assert_eq!(resolve_address("203.0.113.7:5100", 1), "203.0.113.7");
    }
}
