//! A person's rights to a copy and to the erasure of their data, under UU PDP 27/2022.

use diesel_async::AsyncConnection;
use serde_json::{Value, json};

use super::auth::{Caller, check_pin};
use super::certificates::{RevocationReason, revoke_user_certificates};
use super::download::Download;
use super::notices::notify_all_contacts;
use super::rate_limit::{HourlyLimit, enforce_hourly_limit};
use super::{AppState, accounts, documents, kyc, profile};
use crate::db::user_erasure::erase_user;
use crate::db::{self, Connection};
use crate::error::{AppResult, FieldContext};
use crate::localization::Text;
use crate::messaging::Notice;

/// An export holds a pooled connection while it reads each of the user's documents.
const EXPORTS_PER_USER: HourlyLimit = HourlyLimit { name: "export", max_request_count: 10 };

/// Returns everything that is stored about the caller, except hashes, keys and the PDFs.
pub async fn export_user_data(state: &AppState, caller: &Caller) -> AppResult<Download> {
    let permit = state.download_limiter.acquire_permit(caller.user.id)?;
    let export = collect_user_data(state, caller).await?;
    let text = state.cpu_pool.run(move || format!("{export:#}")).await?;
    let content = state.download_budget.stream_from_disk(text.into_bytes()).await?;
    Ok(Download { file_name: "absah-data.json".to_owned(), content, permit })
}

async fn collect_user_data(state: &AppState, caller: &Caller) -> AppResult<Value> {
    let user = &caller.user;
    let connection = &mut *state.database.get().await?;
    enforce_hourly_limit(connection, state, &EXPORTS_PER_USER, &user.id.to_string()).await?;
    let signature_image = profile::find_signature_image(connection, user.id).await?;
    let mut export = json!({
        "exportedAt": state.now(),
        "profile": {
            "name": user.name,
            "nationalId": user.national_id_masked,
            "dob": user.date_of_birth,
            "verifiedContacts": db::contacts::list_contacts(connection, user.id).await?,
            "unverifiedContact": user.unverified_contact,
            "locale": user.locale,
            "kycStatus": user.kyc_status,
            "signatureSvgPath": signature_image.map(|image| image.to_svg_path()),
            "registeredAt": user.created_at,
        },
        "identity": kyc::export_identity_data(connection, user.id).await?,
        "workflow": documents::export_document_data(connection, state, user.id).await?,
    });
    add_lists(connection, caller, &mut export).await?;
    Ok(export)
}

async fn add_lists(
    connection: &mut Connection,
    caller: &Caller,
    export: &mut Value,
) -> AppResult<()> {
    let user_id = caller.user.id;
    export["accounts"] = db::accounts::list_memberships(connection, user_id)
        .await?
        .iter()
        .map(|(account, role)| json!({"type": account.account_type, "name": account.name, "role": role}))
        .collect();
    export["certificates"] = db::certificates::list_certificates(connection, user_id)
        .await?
        .iter()
        .map(|row| json!({"serial": row.serial, "issuedAt": row.issued_at, "expiresAt": row.expires_at, "revokedAt": row.revoked_at}))
        .collect();
    export["devices"] = db::sessions::list_sessions(connection, user_id)
        .await?
        .iter()
        .map(|session| json!({"name": session.device_name, "signedInAt": session.created_at, "lastSeenAt": session.last_seen_at}))
        .collect();
    export["supportMessages"] = db::support_messages::list_messages(connection, user_id)
        .await?
        .iter()
        .map(|row| json!({"author": row.author_name, "body": row.message.body, "sentAt": row.message.created_at}))
        .collect();
    Ok(())
}

/// Revokes the caller's certificate and erases their personal data. Signed files, audit events
/// and certificates stay, because other parties rely on them as evidence.
pub async fn delete_user(state: &AppState, caller: &Caller, pin: &str) -> AppResult<()> {
    check_pin(state, caller, pin).await.for_field("pin")?;
    let user_id = caller.user.id;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            db::users::lock_user(connection, user_id).await?;
            accounts::prepare_departure(connection, user_id).await?;
            documents::erase_document_data(connection, state, user_id).await?;
            kyc::erase_identity_data(connection, state, user_id).await?;
            revoke_user_certificates(
                connection,
                state,
                user_id,
                RevocationReason::CessationOfOperation,
            )
            .await?;
            let notice = Notice::new(Text::new("notice-account-deleted"));
            notify_all_contacts(connection, state, user_id, &notice).await?;
            Ok(erase_user(connection, user_id, state.now()).await?)
        })
        .await
}
