//! The states of a certificate, and when its holder is reminded to renew it.

use absah_pki as pki;
use chrono::{DateTime, TimeDelta, Utc};

use crate::text_enum::define_text_enum;

/// How long before expiry a certificate can be renewed.
pub const RENEWAL_PERIOD: TimeDelta = TimeDelta::days(30);
/// How long before expiry each reminder is sent, earliest first.
const REMINDER_LEAD_TIMES: [TimeDelta; 2] = [RENEWAL_PERIOD, TimeDelta::days(7)];

define_text_enum! {
    pub enum CertificateState {
        Active,
        Expired,
        Revoked,
    }
}

define_text_enum! {
    #[derive(clap::ValueEnum)]
    #[value(rename_all = "snake_case")]
    pub enum RevocationReason {
        KeyCompromise,
        AffiliationChanged,
        Superseded,
        CessationOfOperation,
        Unspecified,
    }
}

define_text_enum! {
    /// What an issuing CA certified a key for.
    pub enum CertificateProfile {
        Signer,
        TimestampAuthority,
        OcspResponder,
        Seal,
    }
}

/// Returns the first reminder time after `now`, or `None` when none is left.
pub fn compute_next_reminder(
    expires_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    REMINDER_LEAD_TIMES.into_iter().map(|lead_time| expires_at - lead_time).find(|time| *time > now)
}

impl From<CertificateProfile> for pki::Profile {
    fn from(profile: CertificateProfile) -> Self {
        match profile {
            CertificateProfile::Signer => Self::Signer,
            CertificateProfile::TimestampAuthority => Self::TimestampAuthority,
            CertificateProfile::OcspResponder => Self::OcspResponder,
            CertificateProfile::Seal => Self::Seal,
        }
    }
}

impl From<RevocationReason> for pki::RevocationReason {
    fn from(reason: RevocationReason) -> Self {
        match reason {
            RevocationReason::KeyCompromise => Self::KeyCompromise,
            RevocationReason::AffiliationChanged => Self::AffiliationChanged,
            RevocationReason::Superseded => Self::Superseded,
            RevocationReason::CessationOfOperation => Self::CessationOfOperation,
            RevocationReason::Unspecified => Self::Unspecified,
        }
    }
}

impl From<pki::RevocationReason> for RevocationReason {
    fn from(reason: pki::RevocationReason) -> Self {
        match reason {
            pki::RevocationReason::KeyCompromise => Self::KeyCompromise,
            pki::RevocationReason::AffiliationChanged => Self::AffiliationChanged,
            pki::RevocationReason::Superseded => Self::Superseded,
            pki::RevocationReason::CessationOfOperation => Self::CessationOfOperation,
            pki::RevocationReason::Unspecified => Self::Unspecified,
        }
    }
}
