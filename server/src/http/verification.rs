//! Verification of any signed PDF, without an account.

use absah_pades::MAX_VERIFY_SIZE_BYTES;
use absah_pades::validation::{
    self, IndeterminateReason, Integrity, InvalidReason, SignatureValidation, UnsupportedReason,
    Validation,
};
use actix_multipart::Multipart;
use actix_web::post;
use actix_web::web::Json;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::State;
use super::multipart::{MultipartLimits, read_form};
use crate::error::AppResult;
use crate::localization::{Locale, Text};
use crate::services::auth::Client;
use crate::services::verification::{enforce_verification_limit, verify_file};

const FORM_LIMITS: MultipartLimits =
    MultipartLimits { max_file_count: 1, max_file_bytes: MAX_VERIFY_SIZE_BYTES };

pub fn configure(config: &mut ServiceConfig) {
    config.service(verify_document);
}

/// Defines the wire form of the `absah_pades::validation` enum with the same name and variants.
macro_rules! define_wire_enum {
    ($(#[$attribute:meta])* $name:ident { $($variant:ident),* }) => {
        $(#[$attribute])*
        #[derive(Serialize, ToSchema)]
        #[serde(rename_all = "snake_case")]
        enum $name { $($variant),* }

        impl From<validation::$name> for $name {
            fn from(value: validation::$name) -> Self {
                match value { $(validation::$name::$variant { .. } => Self::$variant),* }
            }
        }
    };
}

define_wire_enum! {
    /// A file gets the first verdict that applies.
    Verdict { Tampered, Unsupported, Unsigned, Invalid, Modified, Untrusted, Indeterminate, Incomplete, Valid }
}
define_wire_enum! { SignatureType { Signature, Timestamp } }
define_wire_enum! {
    /// The most severe change after a signature.
    ModificationLevel { None, Signatures, FormValues, Annotations, Disallowed }
}
define_wire_enum! {
    /// At the time of a trusted timestamp, or else now.
    CertificateStatus { Valid, Expired, Revoked, Unknown }
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI file")]
struct VerificationForm {
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Verification {
    verdict: Verdict,
    /// Absah signature fields that nobody has signed.
    empty_field_count: usize,
    /// Text for the user on why the verdict is unsupported, invalid or indeterminate.
    #[schema(required)]
    reason: Option<String>,
    /// Oldest first.
    signatures: Vec<VerifiedSignature>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifiedSignature {
    #[serde(rename = "type")]
    signature_type: SignatureType,
    #[schema(required)]
    signer_name: Option<String>,
    #[schema(required)]
    signed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    issuer_name: Option<String>,
    #[schema(required)]
    certificate_not_before: Option<DateTime<Utc>>,
    #[schema(required)]
    certificate_not_after: Option<DateTime<Utc>>,
    /// Whether the signed bytes are unchanged. Null when the file could not be checked.
    #[schema(required)]
    is_intact: Option<bool>,
    modification_level: ModificationLevel,
    modified_field_names: Vec<String>,
    certificate_status: CertificateStatus,
    is_trusted: bool,
    has_timestamp: bool,
    /// `signedAt` comes from a timestamp of a trusted authority, not from the signer's own claim.
    is_time_proven: bool,
    has_validation_data: bool,
    /// The signature relies on SHA-1, so it proves nothing for certain.
    uses_weak_algorithm: bool,
}

impl Verification {
    fn new(validation: &Validation, locale: Locale) -> Self {
        let verdict = validation.get_verdict();
        let signatures = validation.signatures.iter();
        Self {
            verdict: verdict.into(),
            empty_field_count: validation.empty_field_count,
            reason: get_reason_id(verdict).map(|id| Text::new(id).localize(locale)),
            signatures: signatures
                .map(|signature| VerifiedSignature::new(signature, validation))
                .collect(),
        }
    }
}

impl VerifiedSignature {
    fn new(signature: &SignatureValidation, validation: &Validation) -> Self {
        let signer = signature.signer.as_ref();
        let status = signer.map(|signer| signer.get_certificate_status(validation.validated_at));
        Self {
            signature_type: signature.signature_type.into(),
            signer_name: signer.and_then(|signer| signer.name.clone()),
            signed_at: signer.and_then(|signer| signer.signed_at),
            issuer_name: signer.and_then(|signer| signer.issuer_name.clone()),
            certificate_not_before: signer.map(|signer| signer.not_before),
            certificate_not_after: signer.map(|signer| signer.not_after),
            is_intact: match signature.integrity {
                Integrity::Broken => Some(false),
                Integrity::Intact if !validation.is_damaged_when_signed => Some(true),
                _ => None,
            },
            modification_level: signature.modification_level.into(),
            modified_field_names: signature.modified_field_names.clone(),
            certificate_status: status.map_or(CertificateStatus::Unknown, Into::into),
            is_trusted: signer.is_some_and(|signer| signer.is_trusted),
            has_timestamp: signer.is_some_and(|signer| signer.has_timestamp),
            uses_weak_algorithm: signer.is_some_and(|signer| signer.uses_weak_algorithm),
            is_time_proven: signer.is_some_and(|signer| {
                signer.trusted_time.is_some_and(|time| Some(time) == signer.signed_at)
            }),
            has_validation_data: signer.is_some_and(|signer| signer.has_validation_data),
        }
    }
}

fn get_reason_id(verdict: validation::Verdict) -> Option<&'static str> {
    use validation::Verdict::{Indeterminate, Invalid, Unsupported};
    Some(match verdict {
        Unsupported(UnsupportedReason::DamagedWhenSigned) => "verification-damaged_when_signed",
        Unsupported(UnsupportedReason::Algorithm) => "verification-unsupported_algorithm",
        Invalid(InvalidReason::CertificateRevoked) => "verification-certificate_revoked",
        Invalid(InvalidReason::CertificateExpired) => "verification-certificate_expired",
        Indeterminate(IndeterminateReason::WeakAlgorithm) => "verification-weak_algorithm",
        Indeterminate(IndeterminateReason::CertificateExpiredSince) => {
            "verification-certificate_expired_since"
        }
        Indeterminate(IndeterminateReason::NoRevocationData) => "verification-no_revocation_data",
        _ => return None,
    })
}

/// Checks the signatures of a PDF from any provider. The file is not stored.
#[utoipa::path(
    tag = "verification",
    security(()),
    request_body(content = VerificationForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "Checked", body = Verification))
)]
#[post("/verify")]
async fn verify_document(
    state: State,
    client: Client,
    multipart: Multipart,
) -> AppResult<Json<Verification>> {
    enforce_verification_limit(&state, &client).await?;
    let file =
        read_form(multipart, &FORM_LIMITS, &state.verification_budget).await?.get_file("file")?;
    let validation = verify_file(&state, file).await?;
    Ok(Json(Verification::new(&validation, client.locale)))
}
