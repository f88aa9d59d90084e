//! Evaluating the CRLs and OCSP responses that a file embeds.

use chrono::{DateTime, TimeDelta, Utc};

use super::ValidationContext;
use super::path::CertificationPath;
use crate::asn1::oid;
use crate::cms::SignedData;
use crate::revocation::{OcspResponse, StatusStatement};
use crate::x509::extensions::key_usage::{DIGITAL_SIGNATURE, NON_REPUDIATION};
use crate::{Certificate, RevocationStatus};

/// How long a statement without `nextUpdate` stays current.
const DEFAULT_STATEMENT_VALIDITY: TimeDelta = TimeDelta::hours(24);

pub struct RevocationChecker<'a> {
    pub context: &'a ValidationContext,
    /// The signature under validation, which can hold revocation data of its own.
    pub signed_data: &'a SignedData,
}

impl RevocationChecker<'_> {
    /// Returns the earliest revocation in `path`; else `Good` if every certificate below the anchor
    /// has a statement that is current at `time`; else `Unknown`.
    pub fn check_path(&self, path: &CertificationPath, time: DateTime<Utc>) -> RevocationStatus {
        let mut is_complete = path.is_trusted || path.certificates.len() > 1;
        let mut revocations = Vec::new();
        for (certificate, issuer) in path.list_links() {
            let statements = self.collect_statements(certificate, issuer);
            is_complete &=
                statements.iter().any(|statement| proves_good(statement, certificate, time));
            revocations.extend(statements.iter().filter_map(|statement| match statement.status {
                RevocationStatus::Revoked { revoked_at, reason } => Some((revoked_at, reason)),
                _ => None,
            }));
        }
        match revocations.into_iter().min_by_key(|(revoked_at, _)| *revoked_at) {
            Some((revoked_at, reason)) => RevocationStatus::Revoked { revoked_at, reason },
            None if is_complete => RevocationStatus::Good,
            None => RevocationStatus::Unknown,
        }
    }

    /// Whether there is an authentic statement, of any date, about the end entity of `path`.
    pub fn has_statement(&self, path: &CertificationPath) -> bool {
        let first_link = path.list_links().next();
        first_link.is_some_and(|(certificate, issuer)| {
            !self.collect_statements(certificate, issuer).is_empty()
        })
    }

    /// Collects the statements about `certificate` that `issuer` or its responder signed.
    fn collect_statements(
        &self,
        certificate: &Certificate,
        issuer: &Certificate,
    ) -> Vec<StatusStatement> {
        let responses =
            self.context.ocsp_responses.iter().chain(self.signed_data.list_ocsp_responses());
        let ocsp_statements = responses.filter_map(|response| {
            response
                .find_statement(certificate, issuer)
                .filter(|_| self.is_authorized(response, issuer))
        });
        let crl_statements = (self.context.crls.iter().chain(self.signed_data.list_crls()))
            .filter(|crl| crl.covers(certificate) && crl.names_issuer(issuer))
            .filter(|crl| self.context.is_signed_by(crl.signed_object(), issuer))
            .flat_map(|crl| crl.find_statement(certificate.serial()));
        ocsp_statements.chain(crl_statements).collect()
    }

    /// Whether `issuer`, or a responder that it certified, signed `response` (RFC 6960 §4.2.2.2).
    fn is_authorized(&self, response: &OcspResponse, issuer: &Certificate) -> bool {
        let context = self.context;
        context.add_certificates(&response.certificates);
        let is_delegate = |responder: &Certificate| {
            let extensions = responder.extensions();
            extensions.has_extended_key_usage(oid::OCSP_SIGNING)
                && extensions.allows_key_usage(DIGITAL_SIGNATURE | NON_REPUDIATION)
                && !extensions.has_unprocessed_extension
                && responder.is_valid_at(response.produced_at)
                && !context.is_compromised(responder)
                && context.is_signed_by(responder.signed_object(), issuer)
        };
        let responders = context.find_certificates(|candidate| {
            (candidate == issuer || candidate.issuer() == issuer.subject())
                && response.names_responder(candidate)
        });
        responders.iter().any(|responder| {
            (responder == issuer || is_delegate(responder))
                && context.is_signed_by(&response.signed_object, responder)
        })
    }
}

/// Whether `statement` shows that `certificate` was not revoked at `time`. One made after the
/// certificate expired does not, because a CA may then forget a revocation (RFC 5280 §3.3).
fn proves_good(
    statement: &StatusStatement,
    certificate: &Certificate,
    time: DateTime<Utc>,
) -> bool {
    let next_update =
        statement.next_update.unwrap_or(statement.this_update + DEFAULT_STATEMENT_VALIDITY);
    statement.status == RevocationStatus::Good
        && time <= next_update
        && statement.this_update <= certificate.not_after()
}
