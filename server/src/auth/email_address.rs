//! Email addresses as people type them.

use lettre::Address;

use crate::http::{ApiError, ApiResult};

/// RFC 5321, section 4.5.3.1.3.
const MAX_ADDRESS_BYTES: usize = 254;

/// Trims and lowercases `text`.
///
/// Some addresses that SMTP allows are refused: quoted local parts, IP address literals and
/// domains without a dot, which is usually a typing error.
pub fn parse_email_address(text: &str) -> ApiResult<Address> {
    let normalized = text.trim().to_lowercase();
    normalized
        .parse::<Address>()
        .ok()
        .filter(|address| {
            normalized.len() <= MAX_ADDRESS_BYTES
                && !normalized.contains('"')
                && is_domain_name(address.domain())
        })
        .ok_or_else(|| {
            ApiError::invalid_field("email", "Enter an email address like name@example.com.")
        })
}

fn is_domain_name(domain: &str) -> bool {
    domain.contains('.') && matches!(url::Host::parse(domain), Ok(url::Host::Domain(_)))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn capitals_and_surrounding_spaces_are_normalized() {
        let address = parse_email_address(" \u{a0}Pat.O'Neil+RV@Example.COM\n").unwrap();

        assert_eq!(address.to_string(), "pat.o'neil+rv@example.com");
    }

    #[test]
    fn malformed_addresses_are_refused() {
        for text in [
            "",
            "pat",
            "pat@",
            "pat@example",
            "pat @example.com",
            "pat@example.com, sam@example.com",
            "pat@example.com\r\nBcc: sam@example.com",
            "\"pat smith\"@example.com",
            "pat@[192.0.2.1]",
            "pat@192.0.2.1",
            &format!("{}@example.com", "a".repeat(300)),
        ] {
            assert!(parse_email_address(text).is_err(), "accepted {text:?}");
        }
    }
}
