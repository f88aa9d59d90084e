//! The two factors of a signature: a PIN or biometric check, and then an OTP that is bound to the
//! session, the documents and their workflow runs.

use chrono::TimeDelta;
use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::lockout::check_signing_lockout;
use super::otp::check_otp;
use super::pin::check_biometric_secret;
use super::{AuthRefusal, Caller, OtpDelivery, OtpRequest, check_pin, send_otp};
use crate::db::Connection;
use crate::db::signing_challenges::{self, SigningChallenge, SigningGrant};
use crate::domain::otp::OtpPurpose;
use crate::error::{AppResult, CommonRefusal, FieldContext};
use crate::localization::Text;
use crate::services::AppState;

pub const MAX_DOCUMENTS_PER_CHALLENGE: usize = 50;
/// A PIN check stays good for this long; after that, a new code needs the PIN again.
const CHALLENGE_LIFETIME: TimeDelta = TimeDelta::minutes(15);

pub enum SigningProof {
    Pin(String),
    BiometricSecret(String),
}

/// A workflow run in which it is the caller's turn to sign.
pub struct SignableRun {
    pub document_id: Uuid,
    pub run_id: Uuid,
    pub title: String,
}

/// Checks `proof`, and sends one OTP that signs each of `runs` once. Returns the challenge's id.
pub async fn create_signing_challenge(
    state: &AppState,
    caller: &Caller,
    proof: &SigningProof,
    runs: &[SignableRun],
) -> AppResult<(Uuid, OtpDelivery)> {
    let title = runs.first().ok_or(CommonRefusal::InvalidRequest)?.title.clone();
    match proof {
        SigningProof::Pin(pin) => check_pin(state, caller, pin).await.for_field("pin")?,
        SigningProof::BiometricSecret(secret) => check_biometric_secret(state, caller, secret)?,
    }
    let challenge = SigningChallenge {
        id: Uuid::new_v4(),
        session_id: caller.session.id,
        title,
        created_at: state.now(),
    };
    let grants: Vec<SigningGrant> = runs
        .iter()
        .map(|run| SigningGrant {
            challenge_id: challenge.id,
            document_id: run.document_id,
            run_id: run.run_id,
            is_used: false,
        })
        .collect();
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            signing_challenges::insert_challenge(connection, &challenge, &grants).await?;
            Ok((challenge.id, send_signing_otp(connection, state, caller, &challenge).await?))
        })
        .await
}

pub async fn resend_signing_otp(
    state: &AppState,
    caller: &Caller,
    challenge_id: Uuid,
) -> AppResult<OtpDelivery> {
    check_signing_lockout(state, caller)?;
    let connection = &mut *state.database.get().await?;
    let challenge = signing_challenges::find_challenge(connection, caller.session.id, challenge_id)
        .await?
        .filter(|challenge| state.now() < challenge.created_at + CHALLENGE_LIFETIME)
        .ok_or(AuthRefusal::ChallengeExpired)?;
    connection
        .transaction(async |connection| {
            send_signing_otp(connection, state, caller, &challenge).await
        })
        .await
}

async fn send_signing_otp(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    challenge: &SigningChallenge,
) -> AppResult<OtpDelivery> {
    let document_count = signing_challenges::count_grants(connection, challenge.id).await?;
    let request = OtpRequest {
        purpose: OtpPurpose::Signing,
        subject: &challenge.id.to_string(),
        contact: &caller.session.contact,
        text: Text::new("notice-otp-signing")
            .with("title", challenge.title.as_str())
            .with("documentCount", document_count),
        client: caller.client,
    };
    send_otp(connection, state, request).await
}

/// Checks `code` against the session's newest challenge for `document_id`, on its own connection.
///
/// The caller of this function compares the grant's `run_id` with the document's current run.
pub async fn check_signing_otp(
    state: &AppState,
    caller: &Caller,
    document_id: Uuid,
    code: &str,
) -> AppResult<SigningGrant> {
    check_signing_lockout(state, caller)?;
    let grant = signing_challenges::find_newest_grant(
        &mut *state.database.get().await?,
        caller.session.id,
        document_id,
    )
    .await?;
    let grant = grant.ok_or(AuthRefusal::CodeExpired).for_field("otp")?;
    check_otp(state, OtpPurpose::Signing, &grant.challenge_id.to_string(), code)
        .await
        .for_field("otp")?;
    Ok(grant)
}

/// Uses the grant up, in the transaction that stores the signature.
pub async fn consume_signing_grant(
    connection: &mut Connection,
    grant: &SigningGrant,
) -> AppResult<()> {
    if signing_challenges::mark_grant_used(connection, grant).await? {
        Ok(())
    } else {
        Err(AuthRefusal::CodeExpired).for_field("otp")
    }
}
