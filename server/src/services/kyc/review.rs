//! The staff queue. A case is a check that awaits staff; nobody sees a case that involves them.

use absah_kyc::inspect_image;
use chrono::{DateTime, NaiveDate, Utc};
use diesel_async::AsyncConnection;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::recovery::recover_user;
use super::transitions::{
    approve_check, find_existing_user, lock_check, refer_to_staff, reject_check,
};
use crate::db::Connection;
use crate::db::kyc::checks::{Check, find_check, list_staff_cases};
use crate::db::kyc::images::list_images;
use crate::db::users::{User, get_user};
use crate::domain::input::normalize_paragraphs;
use crate::domain::kyc::{
    CheckStatus, KycPrompt, KycPurpose, KycRefusal, MAX_REVIEW_REASON_LENGTH, ServerReason,
};
use crate::domain::user::normalize_national_id;
use crate::error::{AppError, AppResult, CommonRefusal, FieldContext};
use crate::localization::{Locale, Text, has_message};
use crate::services::AppState;
use crate::services::auth::{Caller, hash_national_id};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StaffCaseType {
    Enrollment,
    Renewal,
    PinReset,
    Recovery,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffCaseSummary {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub case_type: StaffCaseType,
    pub user_name: String,
    /// When the case entered the queue.
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffCase {
    #[serde(flatten)]
    pub summary: StaffCaseSummary,
    /// Masked.
    pub national_id: String,
    #[serde(rename = "dob")]
    #[schema(value_type = NaiveDate, required)]
    pub date_of_birth: Option<NaiveDate>,
    /// Whether approval needs the number typed from the card, because the checker did not confirm it.
    pub is_national_id_required: bool,
    #[schema(required)]
    pub reason: Option<String>,
    pub scores: Vec<StaffCaseScore>,
    pub images: Vec<StaffCaseImage>,
    /// In a recovery, the user whose account an approval hands over.
    #[schema(required)]
    pub existing_user_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct StaffCaseScore {
    pub name: String,
    pub value: f64,
}

#[derive(Serialize, ToSchema)]
pub struct StaffCaseImage {
    pub index: usize,
    pub label: String,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CaseDecision {
    Approve,
    Reject,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffDecision {
    pub decision: CaseDecision,
    /// Recorded with the decision. The user sees that of a rejection.
    pub reason: String,
    /// The number on the card; see `StaffCase.isNationalIdRequired`.
    #[schema(nullable = false)]
    pub national_id: Option<String>,
}

pub async fn list_cases(state: &AppState, staff: &Caller) -> AppResult<Vec<StaffCaseSummary>> {
    let cases = list_staff_cases(&mut *state.database.get().await?).await?;
    let visible_cases = cases.into_iter().filter(|(check, _)| !check.involves_user(staff.user.id));
    Ok(visible_cases.map(|(check, user_name)| summarize_case(&check, user_name)).collect())
}

pub async fn get_case(state: &AppState, staff: &Caller, case_id: Uuid) -> AppResult<StaffCase> {
    let locale = staff.client.locale;
    let connection = &mut *state.database.get().await?;
    let check = get_open_case(connection, staff, case_id).await?;
    let user = get_user(connection, check.user_id).await?;
    let existing_user_name = match check.existing_user_id {
        Some(id) => Some(get_user(connection, id).await?.name),
        None => None,
    };
    let images =
        list_images(connection, check.id).await?.into_iter().enumerate().map(|(index, image)| {
            let label_id = format!("kyc-image-{}", image.prompt.map_or("card", KycPrompt::as_str));
            StaffCaseImage { index, label: Text::new(label_id).localize(locale) }
        });
    Ok(StaffCase {
        is_national_id_required: is_national_id_required(&user, &check),
        summary: summarize_case(&check, user.name),
        national_id: user.national_id_masked,
        date_of_birth: user.date_of_birth,
        reason: describe_case(&check, locale),
        scores: list_scores(&check, locale),
        images: images.collect(),
        existing_user_name,
    })
}

/// Returns the image's media type and content.
pub async fn read_case_image(
    state: &AppState,
    staff: &Caller,
    case_id: Uuid,
    index: usize,
) -> AppResult<(&'static str, Vec<u8>)> {
    let mut connection = state.database.get().await?;
    let check = get_open_case(&mut connection, staff, case_id).await?;
    let images = list_images(&mut connection, check.id).await?;
    drop(connection);
    let content = state.files.read(&images.get(index).ok_or(CommonRefusal::NotFound)?.file).await?;
    Ok((inspect_image(&content).map_err(AppError::internal)?, content))
}

pub async fn decide_case(
    state: &AppState,
    staff: &Caller,
    case_id: Uuid,
    decision: &StaffDecision,
) -> AppResult<()> {
    let reason =
        normalize_paragraphs(&decision.reason, MAX_REVIEW_REASON_LENGTH).for_field("reason")?;
    let connection = &mut *state.database.get().await?;
    let is_decided = connection
        .transaction::<_, AppError, _>(async |connection| {
            let (user, check) = lock_check(connection, case_id).await?;
            require_open_case(&check, staff)?;
            let is_approval = decision.decision == CaseDecision::Approve;
            if is_approval && find_existing_user(connection, &user).await? != check.existing_user_id
            {
                // What the reviewer saw as an enrollment must not hand over an account.
                refer_to_staff(connection, state, &user, check).await?;
                return Ok(false);
            }
            let check = Check {
                reviewer_id: Some(staff.user.id),
                review_reason: Some(reason.clone()),
                reviewed_at: Some(state.now()),
                ..check
            };
            if is_approval {
                approve_case(connection, state, &user, check, decision.national_id.as_deref())
                    .await?;
            } else {
                reject_check(connection, state, &user, check).await?;
            }
            Ok(true)
        })
        .await?;
    if is_decided { Ok(()) } else { Err(KycRefusal::CaseChanged.into()) }
}

async fn approve_case(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    check: Check,
    typed_national_id: Option<&str>,
) -> AppResult<()> {
    if is_national_id_required(user, &check) {
        let digits =
            normalize_national_id(typed_national_id.unwrap_or_default()).for_field("nationalId")?;
        if hash_national_id(state, &digits) != user.national_id_hash {
            return Err(KycRefusal::NationalIdDiffers).for_field("nationalId");
        }
    }
    match check.existing_user_id {
        Some(existing_user_id) => {
            recover_user(connection, state, user, existing_user_id, check).await
        }
        None => approve_check(connection, state, user, check).await,
    }
}

/// Staff see the registered number only masked, so the server compares what they type. The number
/// may also have been corrected since the checker confirmed it.
fn is_national_id_required(user: &User, check: &Check) -> bool {
    check.has_card && check.confirmed_national_id_hash.as_ref() != Some(&user.national_id_hash)
}

async fn get_open_case(
    connection: &mut Connection,
    staff: &Caller,
    case_id: Uuid,
) -> AppResult<Check> {
    let check = find_check(connection, case_id).await?.ok_or(CommonRefusal::NotFound)?;
    require_open_case(&check, staff)?;
    Ok(check)
}

fn require_open_case(check: &Check, staff: &Caller) -> AppResult<()> {
    match check.status {
        _ if check.involves_user(staff.user.id) => Err(CommonRefusal::NotFound.into()),
        CheckStatus::StaffReview => Ok(()),
        _ if check.reviewer_id.is_some() => Err(KycRefusal::CaseAlreadyDecided.into()),
        _ => Err(CommonRefusal::NotFound.into()),
    }
}

fn summarize_case(check: &Check, user_name: String) -> StaffCaseSummary {
    let case_type = match check.purpose {
        KycPurpose::Enrollment if check.existing_user_id.is_some() => StaffCaseType::Recovery,
        KycPurpose::Enrollment => StaffCaseType::Enrollment,
        KycPurpose::Renewal => StaffCaseType::Renewal,
        KycPurpose::PinReset => StaffCaseType::PinReset,
    };
    StaffCaseSummary { id: check.id, case_type, user_name, created_at: check.status_changed_at }
}

/// Returns the sentences that tell staff why the check came to them.
fn describe_case(check: &Check, locale: Locale) -> Option<String> {
    let mut codes: Vec<&str> = [
        check.is_review_requested.then_some(ServerReason::ReviewRequested.as_str()),
        check.reason_code.as_deref(),
        check.existing_user_id.map(|_| ServerReason::AlreadyRegistered.as_str()),
    ]
    .into_iter()
    .flatten()
    .collect();
    codes.dedup();
    let sentences = codes.into_iter().filter_map(|code| {
        Text::new(format!("kyc-reason-{code}")).localize_attribute(locale, "staff")
    });
    sentences.reduce(|text, sentence| format!("{text} {sentence}"))
}

/// Returns the scores that have a label. The others are per frame, and serve calibration.
fn list_scores(check: &Check, locale: Locale) -> Vec<StaffCaseScore> {
    let scores = check.scores.as_ref().and_then(|scores| scores.as_object()).into_iter().flatten();
    scores
        .map(|(name, value)| (format!("kyc-score-{name}"), value))
        .filter(|(label_id, _)| has_message(label_id))
        .filter_map(|(label_id, value)| {
            Some(StaffCaseScore {
                name: Text::new(label_id).localize(locale),
                value: value.as_f64()?,
            })
        })
        .collect()
}
