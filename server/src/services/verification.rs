//! Verifies the signatures of any PDF. It stores nothing, and fetches no URL that the file names.

use std::path::Path;

use absah_pades::validation::{SignerEvidence, Validation};
use absah_pki::{Certificate, RevocationStatus};
use anyhow::Context;
use bytes::Bytes;

use super::AppState;
use super::auth::Client;
use super::certificates::{find_revocation_statuses, list_issuer_certificates, load_trust_store};
use super::rate_limit::{HourlyLimit, enforce_address_limit};
use crate::error::AppResult;

/// Generous, because mobile carriers put many people behind one address.
const VERIFICATIONS_PER_ADDRESS: HourlyLimit =
    HourlyLimit { name: "verify", max_request_count: 600 };
const CERTIFICATE_EXTENSIONS: [&str; 4] = ["pem", "crt", "cer", "der"];

/// Reads the PEM and DER certificates in `directory`, and fails on a certificate file that has none.
pub fn read_trust_anchors(directory: &Path) -> anyhow::Result<Vec<Certificate>> {
    let entries = std::fs::read_dir(directory)
        .with_context(|| format!("cannot read TRUST_ANCHOR_DIRECTORY {}", directory.display()))?;
    let mut anchors = Vec::new();
    for entry in entries {
        let path = entry?.path();
        let extension = path.extension().unwrap_or_default();
        if CERTIFICATE_EXTENSIONS.iter().any(|known| extension.eq_ignore_ascii_case(known)) {
            let context = || format!("invalid trust anchor {}", path.display());
            anchors.extend(read_certificate_file(&path).with_context(context)?);
        }
    }
    Ok(anchors)
}

fn read_certificate_file(path: &Path) -> anyhow::Result<Vec<Certificate>> {
    let certificates = Certificate::from_file_contents(&std::fs::read(path)?)?;
    anyhow::ensure!(!certificates.is_empty(), "file holds no certificate");
    Ok(certificates)
}

/// Counts a request by `client`. Call it before reading the file, so that a refusal is cheap.
pub async fn enforce_verification_limit(state: &AppState, client: &Client) -> AppResult<()> {
    let mut connection = state.database.get().await?;
    enforce_address_limit(&mut connection, state, &VERIFICATIONS_PER_ADDRESS, client.ip_address)
        .await
}

/// Validates `file` against this CA and the operator's trust anchors.
pub async fn verify_file(state: &AppState, file: Bytes) -> AppResult<Validation> {
    let mut trust_store = load_trust_store(&mut *state.database.get().await?, state).await?;
    trust_store.anchors.extend(state.trust_anchors.iter().cloned());
    let mut validation = state.pdf_processor.validate(file, trust_store, state.now()).await?;
    apply_own_revocation_statuses(state, &mut validation).await?;
    Ok(validation)
}

/// The file cannot know of a later revocation, so the database decides for this CA's certificates.
/// One that the database does not know is never good, whatever the file says.
async fn apply_own_revocation_statuses(
    state: &AppState,
    validation: &mut Validation,
) -> AppResult<()> {
    let mut connection = state.database.get().await?;
    let issuers = list_issuer_certificates(&mut connection, state).await?;
    let is_issued_here = |signer: &&mut SignerEvidence| {
        signer.is_trusted
            && issuers.iter().any(|issuer| issuer.subject_name() == signer.issuer_name)
    };
    let signers: Vec<_> = (validation.signatures.iter_mut())
        .filter_map(|signature| signature.signer.as_mut())
        .filter(is_issued_here)
        .collect();
    let serials: Vec<_> = signers.iter().map(|signer| signer.serial.clone()).collect();
    let statuses = find_revocation_statuses(&mut connection, &serials).await?;
    for signer in signers {
        signer.revocation =
            statuses.get(&signer.serial).copied().unwrap_or(RevocationStatus::Unknown);
    }
    Ok(())
}
