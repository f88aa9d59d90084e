//! The profile as the app receives it.

use actix_web::web::Json;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::contact::{Channel, get_channel};
use crate::domain::user::KycStatus;
use crate::error::AppResult;
use crate::http::certificates::Certificate;
use crate::localization::Locale;
use crate::services::AppState;
use crate::services::profile::{Profile, load_profile};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    id: Uuid,
    name: String,
    /// Masked: the server never stores the whole number.
    national_id: String,
    #[serde(rename = "dob")]
    date_of_birth: NaiveDate,
    #[schema(required)]
    email: Option<String>,
    #[schema(required)]
    phone: Option<String>,
    contacts: Vec<ContactEntry>,
    kyc_status: KycStatus,
    locale: Locale,
    has_pin: bool,
    /// Whether this session has a biometric secret.
    biometric_enabled: bool,
    is_staff: bool,
    #[schema(required)]
    pin_locked_for_seconds: Option<i64>,
    #[schema(required)]
    signature_image: Option<SignatureImage>,
    /// The newest one, whatever its state.
    #[schema(required)]
    certificate: Option<Certificate>,
    unread_support_message_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ContactEntry {
    contact: String,
    channel: Channel,
    is_verified: bool,
}

/// Vector paths in a view box of `width` by `height`, with y pointing down.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignatureImage {
    /// SVG path data.
    path: String,
    width: u32,
    height: u32,
    /// Null when the paths are filled outlines.
    #[schema(required)]
    stroke_width: Option<u32>,
}

impl From<&absah_pades::SignatureImage> for SignatureImage {
    fn from(image: &absah_pades::SignatureImage) -> Self {
        Self {
            path: image.to_svg_path(),
            width: image.width(),
            height: image.height(),
            stroke_width: image.stroke_width(),
        }
    }
}

pub async fn respond_with_profile(state: &AppState, session_id: Uuid) -> AppResult<Json<Me>> {
    let Profile {
        user,
        session,
        verified_contacts,
        signature_image,
        certificate,
        unread_support_message_count,
    } = load_profile(state, session_id).await?;
    let now = state.now();
    let verified = verified_contacts.into_iter().map(|contact| (contact, true));
    let unverified = user.unverified_contact.clone().map(|contact| (contact, false));
    let contacts: Vec<ContactEntry> = verified
        .chain(unverified)
        .map(|(contact, is_verified)| ContactEntry {
            channel: get_channel(&contact),
            contact,
            is_verified,
        })
        .collect();
    let find_contact = |channel| {
        contacts.iter().find(|entry| entry.channel == channel).map(|entry| entry.contact.clone())
    };
    Ok(Json(Me {
        email: find_contact(Channel::Email),
        phone: find_contact(Channel::Sms),
        contacts,
        has_pin: user.pin_hash.is_some(),
        biometric_enabled: session.biometric_secret_hash.is_some(),
        pin_locked_for_seconds: user.get_pin_attempts().count_locked_seconds(now),
        signature_image: signature_image.as_ref().map(SignatureImage::from),
        certificate: certificate.map(|row| Certificate::from_row(&row, now)),
        unread_support_message_count,
        id: user.id,
        name: user.name,
        national_id: user.national_id_masked,
        date_of_birth: user.date_of_birth.unwrap_or_default(),
        kyc_status: user.kyc_status,
        locale: user.locale,
        is_staff: user.is_staff,
    }))
}
