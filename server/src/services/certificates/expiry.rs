//! Reminders before a certificate expires, and deletion of its key afterwards.

use diesel_async::AsyncConnection;

use crate::db::{Connection, certificates};
use crate::domain::certificate::compute_next_reminder;
use crate::error::AppResult;
use crate::localization::Text;
use crate::services::AppState;
use crate::services::notices::{build_app_notice, notify_user};

const HOURS_PER_DAY: i64 = 24;

pub async fn process_expiring_certificates(state: &AppState) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    certificates::delete_expired_keys(connection, state.now()).await?;
    while connection
        .transaction(async |connection| send_due_reminder(connection, state).await)
        .await?
    {}
    Ok(())
}

/// Handles one due reminder, and returns whether there was one.
async fn send_due_reminder(connection: &mut Connection, state: &AppState) -> AppResult<bool> {
    let now = state.now();
    let Some(certificate) = certificates::lock_due_reminder(connection, now).await? else {
        return Ok(false);
    };
    let next_reminder_at = compute_next_reminder(certificate.expires_at, now);
    certificates::update_next_reminder(connection, certificate.id, next_reminder_at).await?;
    if now < certificate.expires_at {
        let day_count = (certificate.expires_at - now).num_hours() / HOURS_PER_DAY + 1;
        let text = Text::new("notice-certificate-expiring").with("dayCount", day_count);
        let notice = build_app_notice(state, text);
        notify_user(connection, state, certificate.user_id, &notice).await?;
    }
    Ok(true)
}
