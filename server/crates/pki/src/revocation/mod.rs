//! Certificate revocation lists (RFC 5280 §5) and OCSP (RFC 6960).

mod crl;
mod crl_builder;
mod ocsp_request;
mod ocsp_responder;
mod ocsp_response;

use chrono::{DateTime, Utc};
pub use crl::{Crl, CrlEntry};
pub use ocsp_request::{CertificateId, OcspRequest};
pub use ocsp_responder::{OcspFailure, OcspResponder};
pub(crate) use ocsp_response::OcspResponse;
use serde::{Deserialize, Serialize};

use crate::asn1::{Element, encode_enumerated};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum RevocationStatus {
    Good,
    Revoked { revoked_at: DateTime<Utc>, reason: RevocationReason },
    Unknown,
}

/// `CRLReason` (RFC 5280 §5.3.1). Reasons that this CA never gives are read as `Unspecified`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum RevocationReason {
    Unspecified = 0,
    KeyCompromise = 1,
    AffiliationChanged = 3,
    Superseded = 4,
    CessationOfOperation = 5,
}

impl RevocationReason {
    fn from_element(enumerated: Element) -> Self {
        match enumerated.content {
            // Code 2, cACompromise, is the same event for the key of a CA.
            [1 | 2] => Self::KeyCompromise,
            [3] => Self::AffiliationChanged,
            [4] => Self::Superseded,
            [5] => Self::CessationOfOperation,
            _ => Self::Unspecified,
        }
    }

    /// Returns `None` for `Unspecified`, which is omitted rather than encoded.
    fn encode(self) -> Option<Vec<u8>> {
        (self != Self::Unspecified).then(|| encode_enumerated(self as u8))
    }
}

/// What one CRL or OCSP response says about one certificate.
#[derive(Debug, Clone, Copy)]
pub(crate) struct StatusStatement {
    pub status: RevocationStatus,
    pub this_update: DateTime<Utc>,
    pub next_update: Option<DateTime<Utc>>,
}
