//! Decides which connections may go without TLS by default.

use std::net::IpAddr;

/// Whether `host`, a name or an IP address with or without brackets, is this machine's loopback.
pub fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host.eq_ignore_ascii_case("localhost") || address.is_ok_and(|address| address.is_loopback())
}
