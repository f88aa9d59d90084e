//! What the CA publishes to anyone: certificates, CRLs, OCSP responses and timestamps.

use absah_pki::{Certificate, CertificateId, OcspFailure, OcspRequest, RevocationStatus};
use anyhow::Context;
use chrono::{DateTime, Utc};

use super::hierarchy::PublishedIssuer;
use crate::db::{Connection, issued_certificates, issuers};
use crate::error::{AppResult, CommonRefusal};
use crate::services::AppState;
use crate::services::auth::Client;
use crate::services::rate_limit::{HourlyLimit, enforce_address_limit};

// Each answer costs an RSA signature, on the threads that also sign documents.
const OCSP_REQUESTS_PER_ADDRESS: HourlyLimit =
    HourlyLimit { name: "ocsp", max_request_count: 36_000 };
const TIMESTAMP_REQUESTS_PER_ADDRESS: HourlyLimit =
    HourlyLimit { name: "timestamp", max_request_count: 3_600 };

/// Returns the root above the current issuing CA.
pub async fn get_root_certificate(state: &AppState) -> AppResult<Certificate> {
    let hierarchy = state.authority.load_hierarchy(&mut *state.database.get().await?).await?;
    Ok(hierarchy.issuers[0].chain.last().context("the issuer's chain is empty")?.clone())
}

/// Returns the certificate of the root, intermediate or issuing CA whose key has `key_id`.
pub async fn get_authority_certificate(state: &AppState, key_id: &[u8]) -> AppResult<Certificate> {
    let hierarchy = state.authority.load_hierarchy(&mut *state.database.get().await?).await?;
    let mut certificates = hierarchy.issuers.iter().flat_map(|issuer| &issuer.chain);
    let certificate = certificates.find(|certificate| certificate.key_identifier() == key_id);
    Ok(certificate.ok_or(CommonRefusal::NotFound)?.clone())
}

/// Returns the newest DER CRL of the CA whose key has `key_id`.
pub async fn get_crl(state: &AppState, key_id: &[u8]) -> AppResult<Vec<u8>> {
    let der = issuers::find_crl(&mut *state.database.get().await?, key_id).await?;
    Ok(der.ok_or(CommonRefusal::NotFound)?)
}

/// Answers a DER `OCSPRequest` with a DER `OCSPResponse`, from the database as it is now.
pub async fn answer_ocsp_request(
    state: &AppState,
    client: Client,
    request: &[u8],
) -> AppResult<Vec<u8>> {
    let Ok(OcspRequest { certificate_ids, nonce }) = OcspRequest::from_der(request) else {
        return Ok(OcspFailure::MalformedRequest.to_der());
    };
    let now = state.now();
    let mut connection = state.database.get().await?;
    enforce_address_limit(&mut connection, state, &OCSP_REQUESTS_PER_ADDRESS, client.ip_address)
        .await?;
    let hierarchy = state.authority.load_hierarchy(&mut connection).await?;
    let Some(issuer) =
        hierarchy.issuers.iter().find(|issuer| is_responsible(issuer, &certificate_ids, now))
    else {
        return Ok(OcspFailure::Unauthorized.to_der());
    };
    let statuses = find_statuses(&mut connection, issuer.generation, certificate_ids).await?;
    drop(connection);
    let responder = issuer.responder.clone();
    Ok(state
        .cpu_pool
        .run(move || responder.create_response(&statuses, nonce.as_deref(), now))
        .await??)
}

/// Answers a DER `TimeStampReq` with a DER `TimeStampResp`.
pub async fn answer_timestamp_request(
    state: &AppState,
    client: Client,
    request: Vec<u8>,
) -> AppResult<Vec<u8>> {
    let mut connection = state.database.get().await?;
    enforce_address_limit(
        &mut connection,
        state,
        &TIMESTAMP_REQUESTS_PER_ADDRESS,
        client.ip_address,
    )
    .await?;
    let hierarchy = state.authority.load_hierarchy(&mut connection).await?;
    drop(connection);
    // The clock is read after the wait for a thread, which could exceed the token's accuracy.
    let clock = state.dependencies.clock.clone();
    Ok(state
        .cpu_pool
        .run(move || hierarchy.timestamp_authority.answer_request(&request, clock.now()))
        .await??)
}

/// A response has one signer, so a request may name the certificates of one issuer only.
fn is_responsible(
    issuer: &PublishedIssuer,
    certificate_ids: &[CertificateId],
    now: DateTime<Utc>,
) -> bool {
    issuer.responder.certificate().is_valid_at(now)
        && certificate_ids.iter().all(|id| id.names_issuer(issuer.responder.issuer()))
}

async fn find_statuses(
    connection: &mut Connection,
    issuer_generation: i32,
    certificate_ids: Vec<CertificateId>,
) -> AppResult<Vec<(CertificateId, RevocationStatus)>> {
    let serials: Vec<String> = certificate_ids.iter().map(|id| id.serial().to_string()).collect();
    let rows = issued_certificates::list_by_serials(connection, &serials).await?;
    let statuses = serials.iter().map(|serial| {
        let row = rows
            .iter()
            .find(|row| row.serial == *serial && row.issuer_generation == issuer_generation);
        row.map_or(RevocationStatus::Unknown, |row| row.get_status())
    });
    Ok(certificate_ids.into_iter().zip(statuses).collect())
}
