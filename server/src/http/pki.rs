//! The public services of the certification authority. Certificates name these URLs for years, so
//! their paths cannot change.

use actix_web::web::{Bytes, Path};
use actix_web::{HttpResponse, get, post};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use utoipa_actix_web::service_config::ServiceConfig;

use super::State;
use crate::error::{AppResult, CommonRefusal};
use crate::services::auth::Client;
use crate::services::authority;

const OCSP_RESPONSE_TYPE: &str = "application/ocsp-response";

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_root_certificate)
        .service(get_authority_certificate)
        .service(get_crl)
        .service(post_ocsp_request)
        .service(get_ocsp_response)
        .service(post_timestamp_request);
}

/// The root certificate, which other software needs to trust this CA's signatures.
#[utoipa::path(tag = "pki", security(()), responses((status = 200, description = "PEM", content_type = "application/x-pem-file")))]
#[get("/pki/root.pem")]
async fn get_root_certificate(state: State) -> AppResult<HttpResponse> {
    let certificate = authority::get_root_certificate(&state).await?;
    Ok(HttpResponse::Ok().content_type("application/x-pem-file").body(certificate.to_pem()))
}

/// The certificate of a CA, by the hexadecimal identifier of its key.
#[utoipa::path(tag = "pki", security(()), params(("keyId" = String, Path)), responses((status = 200, description = "DER", content_type = "application/pkix-cert")))]
#[get("/pki/certificates/{keyId}.cer")]
async fn get_authority_certificate(state: State, key_id: Path<String>) -> AppResult<HttpResponse> {
    let certificate =
        authority::get_authority_certificate(&state, &decode_key_id(&key_id)?).await?;
    Ok(HttpResponse::Ok().content_type("application/pkix-cert").body(certificate.der().to_vec()))
}

/// The newest CRL of a CA, by the hexadecimal identifier of its key.
#[utoipa::path(tag = "pki", security(()), params(("keyId" = String, Path)), responses((status = 200, description = "DER", content_type = "application/pkix-crl")))]
#[get("/pki/crls/{keyId}.crl")]
async fn get_crl(state: State, key_id: Path<String>) -> AppResult<HttpResponse> {
    let crl = authority::get_crl(&state, &decode_key_id(&key_id)?).await?;
    Ok(HttpResponse::Ok().content_type("application/pkix-crl").body(crl))
}

/// OCSP (RFC 6960 appendix A.1).
#[utoipa::path(
    tag = "pki",
    security(()),
    request_body(content_type = "application/ocsp-request"),
    responses((status = 200, description = "OCSPResponse", content_type = OCSP_RESPONSE_TYPE))
)]
#[post("/pki/ocsp")]
async fn post_ocsp_request(
    state: State,
    client: Client,
    request: Bytes,
) -> AppResult<HttpResponse> {
    let response = authority::answer_ocsp_request(&state, client, &request).await?;
    Ok(HttpResponse::Ok().content_type(OCSP_RESPONSE_TYPE).body(response))
}

/// OCSP, with the request in Base64, percent-encoded or not.
#[utoipa::path(tag = "pki", security(()), params(("request" = String, Path)), responses((status = 200, description = "OCSPResponse", content_type = OCSP_RESPONSE_TYPE)))]
#[get("/pki/ocsp/{request:.*}")]
async fn get_ocsp_response(
    state: State,
    client: Client,
    request: Path<String>,
) -> AppResult<HttpResponse> {
    // Invalid Base64 becomes an empty request, which is answered with malformedRequest.
    let request = BASE64_STANDARD.decode(request.as_str()).unwrap_or_default();
    let response = authority::answer_ocsp_request(&state, client, &request).await?;
    Ok(HttpResponse::Ok().content_type(OCSP_RESPONSE_TYPE).body(response))
}

/// Timestamps (RFC 3161 §3.4), for SHA-256, SHA-384 and SHA-512 digests.
#[utoipa::path(
    tag = "pki",
    security(()),
    request_body(content_type = "application/timestamp-query"),
    responses((status = 200, description = "TimeStampResp", content_type = "application/timestamp-reply"))
)]
#[post("/pki/timestamp")]
async fn post_timestamp_request(
    state: State,
    client: Client,
    request: Bytes,
) -> AppResult<HttpResponse> {
    let response = authority::answer_timestamp_request(&state, client, request.into()).await?;
    Ok(HttpResponse::Ok().content_type("application/timestamp-reply").body(response))
}

fn decode_key_id(text: &str) -> Result<Vec<u8>, CommonRefusal> {
    hex::decode(text).map_err(|_| CommonRefusal::NotFound)
}
