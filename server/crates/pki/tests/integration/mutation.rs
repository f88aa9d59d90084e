//! Damaged input never panics, and never validates as something else.

use std::sync::LazyLock;

use absah_pki::*;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::Index;
use proptest::test_runner::RngSeed;

use crate::fixtures::*;

static FIXTURE: LazyLock<SignedFixture> = LazyLock::new(SignedFixture::create);

fn apply_mutations(bytes: &mut [u8], mutations: &[(Index, u8)]) {
    for (index, value) in mutations {
        *index.get_mut(bytes) = *value;
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(5652),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn mutated_signature_is_never_intact_for_another_signer_or_time(
        mutations in vec(any::<(Index, u8)>(), 1..4),
    ) {
        let mut fixture = FIXTURE.clone();
        apply_mutations(&mut fixture.signature, &mutations);

        if let Ok(report) = fixture.try_verify() && report.integrity == Integrity::Intact {
            prop_assert_eq!(report.certificate.der(), FIXTURE.certificate.der());
            prop_assert!(report.trusted_time.is_none_or(|time| time == get_signing_time()));
        }
    }

    #[test]
    fn mutated_revocation_never_reads_as_good(mutations in vec(any::<(Index, u8)>(), 1..4)) {
        let mut fixture = FIXTURE.clone();
        let (revoked_at, reason) = (get_signing_time(), RevocationReason::Superseded);
        let status = RevocationStatus::Revoked { revoked_at, reason };
        let mut response = get_authority().create_ocsp_response(&fixture.certificate, status, revoked_at);
        apply_mutations(&mut response, &mutations);
        fixture.validation_data.ocsp_responses = vec![response];

        prop_assert_ne!(fixture.verify().revocation, RevocationStatus::Good);
    }
}
