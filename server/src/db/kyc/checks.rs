use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::domain::kyc::{CheckStatus, KycPurpose};
use crate::domain::user::KycStatus;
use crate::schema::{kyc_checks, users};

#[derive(Clone, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = kyc_checks, treat_none_as_null = true)]
pub struct Check {
    pub id: Uuid,
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub purpose: KycPurpose,
    pub status: CheckStatus,
    pub has_card: bool,
    pub has_images: bool,
    pub consented_at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    pub status_changed_at: DateTime<Utc>,
    /// Why the automatic check did not pass. A staff decision leaves it as it is.
    pub reason_code: Option<String>,
    pub scores: Option<serde_json::Value>,
    pub model_hashes: Option<serde_json::Value>,
    /// The neutral frame's embedding, kept as long as the images are.
    pub encrypted_face: Option<Vec<u8>>,
    /// The user's `national_id_hash` at the time, if the card showed that number.
    pub confirmed_national_id_hash: Option<Vec<u8>>,
    /// The verified user who already has the national ID, which makes this a recovery.
    pub existing_user_id: Option<Uuid>,
    pub is_review_requested: bool,
    pub reviewer_id: Option<Uuid>,
    pub review_reason: Option<String>,
    pub reviewed_at: Option<DateTime<Utc>>,
}

impl Check {
    /// A failed check is free unless the checker had scored it. Otherwise withdrawing an uncertain
    /// result would allow any number of tries at the face match.
    pub fn uses_attempt(&self) -> bool {
        self.status != CheckStatus::Failed || self.scores.is_some()
    }

    /// Returns whether `user_id` is a party to this check, and so must not review it.
    pub fn involves_user(&self, user_id: Uuid) -> bool {
        self.user_id == user_id || self.existing_user_id == Some(user_id)
    }
}

pub async fn insert_check(connection: &mut Connection, check: &Check) -> QueryResult<()> {
    diesel::insert_into(kyc_checks::table).values(check).execute(connection).await.map(drop)
}

pub async fn update_check(connection: &mut Connection, check: &Check) -> QueryResult<()> {
    diesel::update(kyc_checks::table.find(check.id)).set(check).execute(connection).await.map(drop)
}

pub async fn clear_confirmed_national_ids(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<()> {
    diesel::update(kyc_checks::table.filter(kyc_checks::user_id.eq(user_id)))
        .set(kyc_checks::confirmed_national_id_hash.eq(None::<Vec<u8>>))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn find_check(connection: &mut Connection, id: Uuid) -> QueryResult<Option<Check>> {
    kyc_checks::table.find(id).select(Check::as_select()).first(connection).await.optional()
}

/// Returns the user's checks, newest first.
pub async fn list_checks(connection: &mut Connection, user_id: Uuid) -> QueryResult<Vec<Check>> {
    kyc_checks::table
        .filter(kyc_checks::user_id.eq(user_id))
        .order(kyc_checks::sequence_number.desc())
        .select(Check::as_select())
        .load(connection)
        .await
}

/// Returns the checks that await staff with their users' names, the longest waiting first.
pub async fn list_staff_cases(connection: &mut Connection) -> QueryResult<Vec<(Check, String)>> {
    kyc_checks::table
        .inner_join(users::table.on(users::id.eq(kyc_checks::user_id)))
        .filter(kyc_checks::has_images)
        .filter(kyc_checks::status.eq(CheckStatus::StaffReview))
        .order(kyc_checks::status_changed_at)
        .select((Check::as_select(), users::name))
        .load(connection)
        .await
}

/// Returns the checks that still have images, and have had `status` since `cutoff`.
pub async fn list_stale_check_ids(
    connection: &mut Connection,
    status: CheckStatus,
    cutoff: DateTime<Utc>,
) -> QueryResult<Vec<Uuid>> {
    kyc_checks::table
        .filter(kyc_checks::has_images)
        .filter(kyc_checks::status.eq(status))
        .filter(kyc_checks::status_changed_at.le(cutoff))
        .select(kyc_checks::id)
        .load(connection)
        .await
}

/// Returns the verified user who has this national ID.
pub async fn find_national_id_holder(
    connection: &mut Connection,
    national_id_hash: &[u8],
) -> QueryResult<Option<Uuid>> {
    users::table
        .filter(users::national_id_hash.eq(national_id_hash))
        .filter(users::kyc_status.eq(KycStatus::Verified))
        .select(users::id)
        .first(connection)
        .await
        .optional()
}
