//! Sign-in by OTP. Neither step reveals whether a contact is registered before its code is entered.

use diesel_async::AsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;

use super::{Client, OtpDelivery, OtpRequest, consume_otp, create_session, send_otp};
use crate::db::users::{find_user_by_contact, lock_user};
use crate::domain::contact::normalize_contact;
use crate::domain::input::normalize_line;
use crate::domain::otp::OtpPurpose;
use crate::error::{AppResult, FieldContext};
use crate::localization::Text;
use crate::services::AppState;

const MAX_DEVICE_NAME_LENGTH: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignIn {
    pub token: String,
    /// Whether the contact belongs to no user yet, so that registration comes next.
    pub is_new: bool,
}

pub async fn request_sign_in_otp(
    state: &AppState,
    client: Client,
    contact: &str,
) -> AppResult<OtpDelivery> {
    let contact = &normalize_contact(contact).for_field("contact")?;
    let text = Text::new("notice-otp-sign_in");
    let request =
        OtpRequest { purpose: OtpPurpose::SignIn, subject: contact, contact, text, client };
    let connection = &mut *state.database.get().await?;
    connection.transaction(async |connection| send_otp(connection, state, request).await).await
}

pub async fn verify_sign_in_otp(
    state: &AppState,
    contact: &str,
    code: &str,
    device_name: Option<&str>,
) -> AppResult<SignIn> {
    let contact = normalize_contact(contact).for_field("contact")?;
    consume_otp(state, OtpPurpose::SignIn, &contact, code).await.for_field("code")?;

    let device_name =
        device_name.and_then(|name| normalize_line(name, MAX_DEVICE_NAME_LENGTH).ok());
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            // Under the row lock, no change that locks the user's sessions can miss this one.
            let user = match find_user_by_contact(connection, &contact).await? {
                Some(user) => Some(lock_user(connection, user.id).await?),
                None => None,
            };
            let token =
                create_session(connection, state, &contact, user.as_ref(), device_name).await?;
            Ok(SignIn { token, is_new: user.is_none() })
        })
        .await
}
