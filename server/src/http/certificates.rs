//! The caller's own certificate.

use actix_web::post;
use actix_web::web::Json;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::State;
use crate::error::AppResult;
use crate::services::auth::Caller;
use crate::services::certificates::{self, CertificateRow, CertificateState, RevocationReason};

pub fn configure(config: &mut ServiceConfig) {
    config.service(revoke_certificate);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Certificate {
    id: Uuid,
    /// Upper-case hexadecimal.
    serial: String,
    issuer_name: String,
    issued_at: DateTime<Utc>,
    expires_at: DateTime<Utc>,
    state: CertificateState,
    #[schema(required)]
    revoked_at: Option<DateTime<Utc>>,
    /// Whether it has expired, is revoked, or expires within 30 days.
    is_renewable: bool,
}

impl Certificate {
    pub fn from_row(row: &CertificateRow, now: DateTime<Utc>) -> Self {
        Self {
            id: row.id,
            serial: row.serial.clone(),
            issuer_name: row.issuer_name.clone(),
            issued_at: row.issued_at,
            expires_at: row.expires_at,
            state: row.get_state(now),
            revoked_at: row.revoked_at,
            is_renewable: row.is_renewable(now),
        }
    }
}

#[derive(Deserialize, ToSchema)]
struct RevocationBody {
    pin: String,
    reason: RevocationReason,
}

/// Revokes the caller's newest certificate and deletes its key. Earlier signatures stay valid.
#[utoipa::path(tag = "certificates", responses((status = 200, description = "Revoked", body = Certificate)))]
#[post("/certificate/revoke")]
async fn revoke_certificate(
    state: State,
    caller: Caller,
    body: Json<RevocationBody>,
) -> AppResult<Json<Certificate>> {
    let row = certificates::revoke_own_certificate(&state, &caller, &body.pin, body.reason).await?;
    Ok(Json(Certificate::from_row(&row, state.now())))
}
