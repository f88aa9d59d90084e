//! Verdicts that depend on the certificate, its revocation and the time.

use absah_pades::validation::{IndeterminateReason, InvalidReason, SignerEvidence, Verdict};
use absah_pki::{RevocationReason, RevocationStatus};
use absah_pki_testing::TestAuthority;
use chrono::TimeDelta;

use super::fixtures::*;

const AFTER_EXPIRY: TimeDelta = TimeDelta::days(400);

fn create_revocation(offset: TimeDelta) -> RevocationStatus {
    RevocationStatus::Revoked {
        revoked_at: get_signing_time() + offset,
        reason: RevocationReason::KeyCompromise,
    }
}

/// Returns the verdict of a valid file after `edit` has changed what is known of its signer.
fn get_verdict_with(elapsed: TimeDelta, edit: impl FnOnce(&mut SignerEvidence)) -> Verdict {
    let mut validation = validate_unrevoked(&create_signed_form());
    validation.validated_at += elapsed;
    edit(validation.signatures[0].signer.as_mut().unwrap());
    validation.get_verdict()
}

#[test]
fn file_without_revocation_data_is_indeterminate() {
    let verdict = validate_at(&create_signed_form(), get_signing_time()).get_verdict();

    assert_eq!(verdict, Verdict::Indeterminate(IndeterminateReason::NoRevocationData));
}

#[test]
fn embedded_revocation_before_signing_is_invalid() {
    let signer = issue_signer("Agus");
    let signed_at = get_signing_time() + TimeDelta::days(2);
    let revocation = create_revocation(TimeDelta::days(1));
    let response = TestAuthority::get_shared().create_ocsp_response(
        signer.certificate(),
        revocation,
        signed_at,
    );
    let file = create_form_revision().with_signature(13, "", signer, signed_at).create_file();
    let update =
        override_entries(&file, 1, "/DSS << /OCSPs [30 0 R] >>").with_stream(30, "", response);

    let verdict = validate_at(&update.append_to(&file), signed_at).get_verdict();

    assert_eq!(verdict, Verdict::Invalid(InvalidReason::CertificateRevoked));
}

#[test]
fn signing_after_expiry_is_invalid() {
    let verdict = get_verdict_with(AFTER_EXPIRY, |signer| {
        signer.signed_at = Some(get_signing_time() + AFTER_EXPIRY);
    });

    assert_eq!(verdict, Verdict::Invalid(InvalidReason::CertificateExpired));
}

#[test]
fn revocation_after_a_trusted_timestamp_is_valid() {
    let verdict = get_verdict_with(TimeDelta::days(2), |signer| {
        signer.revocation = create_revocation(TimeDelta::days(1))
    });

    assert_eq!(verdict, Verdict::Valid);
}

#[test]
fn revocation_without_a_trusted_time_is_invalid() {
    let verdict = get_verdict_with(TimeDelta::days(2), |signer| {
        signer.trusted_time = None;
        signer.revocation = create_revocation(TimeDelta::days(1));
    });

    assert_eq!(verdict, Verdict::Invalid(InvalidReason::CertificateRevoked));
}

#[test]
fn expiry_without_a_trusted_time_is_indeterminate() {
    let verdict = get_verdict_with(AFTER_EXPIRY, |signer| signer.trusted_time = None);

    assert_eq!(verdict, Verdict::Indeterminate(IndeterminateReason::CertificateExpiredSince));
}

#[test]
fn weak_algorithm_is_indeterminate() {
    let verdict = get_verdict_with(TimeDelta::zero(), |signer| signer.uses_weak_algorithm = true);

    assert_eq!(verdict, Verdict::Indeterminate(IndeterminateReason::WeakAlgorithm));
}

#[test]
fn file_with_only_a_timestamp_is_unsigned() {
    let authority = TestAuthority::get_shared().timestamp_authority();

    let revision = create_form_revision().with_timestamp(13, authority, get_signing_time());

    assert_eq!(get_verdict(&revision.create_file()), Verdict::Unsigned);
}
