//! Handler arguments that authenticate the request.

use std::future::{Ready, ready};
use std::net::IpAddr;

use actix_web::dev::Payload;
use actix_web::http::header::{self, AcceptLanguage, Header};
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use ipnet::IpNet;

use super::State;
use crate::error::{AppError, AppResult};
use crate::localization::Locale;
use crate::services::auth::{
    AuthRefusal, AuthenticatedSession, Caller, Client, authenticate_token, resolve_caller,
};
use crate::services::documents::Requester;

const ACCOUNT_ID_HEADER: &str = "x-account-id";

/// A caller whose session may still await the PIN. A plain [`Caller`] argument refuses those.
pub struct PossiblyLocked(pub Caller);

/// An unlocked caller who has the staff role.
pub struct Staff(pub Caller);

impl FromRequest for Client {
    type Error = AppError;
    type Future = Ready<AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(describe_client(request)))
    }
}

/// Implements `FromRequest` with an async function of the request.
macro_rules! implement_extractor {
    ($type:ty, $function:ident) => {
        impl FromRequest for $type {
            type Error = AppError;
            type Future = LocalBoxFuture<'static, AppResult<Self>>;

            fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
                let request = request.clone();
                Box::pin(async move { $function(&request).await })
            }
        }
    };
}

implement_extractor!(AuthenticatedSession, extract_session);
implement_extractor!(PossiblyLocked, extract_possibly_locked);
implement_extractor!(Caller, extract_caller);
implement_extractor!(Staff, extract_staff);
implement_extractor!(Requester, extract_requester);

async fn extract_session(request: &HttpRequest) -> AppResult<AuthenticatedSession> {
    let token = get_header(request, header::AUTHORIZATION.as_str())
        .and_then(|value| value.strip_prefix("Bearer "))
        .ok_or(AuthRefusal::Unauthenticated)?;
    authenticate_token(get_state(request), token).await
}

async fn extract_possibly_locked(request: &HttpRequest) -> AppResult<PossiblyLocked> {
    let session = extract_session(request).await?;
    let account_id = get_header(request, ACCOUNT_ID_HEADER)
        .map(|value| value.parse().map_err(|_| AuthRefusal::AccountAccessDenied))
        .transpose()?;
    resolve_caller(get_state(request), session, account_id, describe_client(request))
        .await
        .map(PossiblyLocked)
}

async fn extract_caller(request: &HttpRequest) -> AppResult<Caller> {
    let PossiblyLocked(caller) = extract_possibly_locked(request).await?;
    if caller.session.is_locked { Err(AuthRefusal::SessionLocked.into()) } else { Ok(caller) }
}

async fn extract_staff(request: &HttpRequest) -> AppResult<Staff> {
    let caller = extract_caller(request).await?;
    if caller.user.is_staff { Ok(Staff(caller)) } else { Err(AuthRefusal::StaffRequired.into()) }
}

async fn extract_requester(request: &HttpRequest) -> AppResult<Requester> {
    Requester::load(get_state(request), &extract_caller(request).await?).await
}

fn get_state(request: &HttpRequest) -> &State {
    request.app_data().expect("create_app registers the state")
}

pub(super) fn get_header<'a>(request: &'a HttpRequest, name: &str) -> Option<&'a str> {
    request.headers().get(name)?.to_str().ok()
}

/// Returns the most preferred supported language of `Accept-Language`, or Indonesian.
pub(super) fn negotiate_locale(request: &HttpRequest) -> Locale {
    let languages =
        AcceptLanguage::parse(request).map(|header| header.ranked()).unwrap_or_default();
    languages
        .iter()
        .find_map(|language| language.item()?.primary_language().parse().ok())
        .unwrap_or_default()
}

fn describe_client(request: &HttpRequest) -> Client {
    let forwarded_for: Vec<&str> = request
        .headers()
        .get_all(header::X_FORWARDED_FOR)
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .collect();
    let trusted_proxies = &get_state(request).config.trusted_proxies;
    Client {
        ip_address: request
            .peer_addr()
            .map(|peer| find_client_address(peer.ip(), &forwarded_for, trusted_proxies)),
        locale: negotiate_locale(request),
    }
}

/// Follows `forwarded_for` from the right while the address so far is a trusted proxy. Entries
/// further left are the client's own claim.
fn find_client_address(peer: IpAddr, forwarded_for: &[&str], trusted_proxies: &[IpNet]) -> IpAddr {
    let mut address = peer.to_canonical();
    for entry in forwarded_for.iter().rev() {
        let is_trusted = trusted_proxies.iter().any(|network| network.contains(&address));
        match entry.trim().parse() {
            Ok(forwarded_address) if is_trusted => address = forwarded_address,
            _ => break,
        }
    }
    address
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ignores_a_forwarded_address_from_an_untrusted_peer() {
        let address = find_client_address("192.0.2.1".parse().unwrap(), &["198.51.100.7"], &[]);

        assert_eq!(address.to_string(), "192.0.2.1");
    }

    #[test]
    fn takes_only_the_entry_that_the_trusted_proxy_added() {
        let proxies = ["192.0.2.0/24".parse().unwrap()];

        let address = find_client_address(
            "192.0.2.1".parse().unwrap(),
            &["203.0.113.9", " 198.51.100.7"],
            &proxies,
        );

        assert_eq!(address.to_string(), "198.51.100.7");
    }
}
