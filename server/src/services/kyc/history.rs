//! A user's earlier checks, and what they allow one session to do next.

use chrono::{DateTime, Utc};

use crate::db::Connection;
use crate::db::kyc::checks::{Check, list_checks};
use crate::db::sessions::Session;
use crate::domain::kyc::{Attempts, KycPurpose, KycRefusal};
use crate::error::AppResult;
use crate::services::auth::Caller;

pub(super) struct CheckHistory<'a> {
    session: &'a Session,
    /// Newest first.
    checks: Vec<Check>,
}

impl<'a> CheckHistory<'a> {
    pub async fn load(connection: &mut Connection, caller: &'a Caller) -> AppResult<Self> {
        Ok(Self {
            session: &caller.session,
            checks: list_checks(connection, caller.user.id).await?,
        })
    }

    /// A PIN reset may be a stranger's, so it concerns only the session that started it, and a
    /// locked session sees nothing else.
    fn list_visible(&self) -> impl Iterator<Item = &Check> {
        self.checks.iter().filter(|check| match check.purpose {
            KycPurpose::PinReset => check.session_id == self.session.id,
            KycPurpose::Enrollment | KycPurpose::Renewal => !self.session.is_locked,
        })
    }

    pub fn find_newest(&self) -> Option<&Check> {
        self.list_visible().next()
    }

    pub fn find_newest_with_purpose(&self, purpose: KycPurpose) -> Option<&Check> {
        self.list_visible().find(|check| check.purpose == purpose)
    }

    /// Counts across sessions, but per purpose: a stranger's resets must not block a renewal.
    pub fn count_attempts(&self, purpose: KycPurpose, now: DateTime<Utc>) -> Attempts {
        let attempts =
            self.checks.iter().filter(|check| check.purpose == purpose && check.uses_attempt());
        Attempts::count(attempts.map(|check| check.created_at), now)
    }

    /// Refuses with `kyc_check_in_progress` or `kyc_attempts_exhausted`.
    pub fn require_attempt(
        &self,
        purpose: KycPurpose,
        now: DateTime<Utc>,
    ) -> Result<(), KycRefusal> {
        if self.find_newest_with_purpose(purpose).is_some_and(|check| check.status.is_open()) {
            return Err(KycRefusal::KycCheckInProgress);
        }
        self.count_attempts(purpose, now).require_remaining(now)
    }
}
