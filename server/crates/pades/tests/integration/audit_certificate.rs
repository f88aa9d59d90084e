use absah_pades::AuditCertificate;
use absah_pades::reader::Reader;
use absah_pades::validation::{Verdict, validate};
use absah_pki_testing::TestAuthority;

use crate::support::audit::{create_sample_certificate, seal_certificate};
use crate::support::signing::get_signing_time;

fn count_pages(certificate: &AuditCertificate) -> usize {
    Reader::open(&seal_certificate(certificate)).unwrap().latest_view().list_pages().unwrap().len()
}

#[test]
fn seal_is_valid() {
    let file = seal_certificate(&create_sample_certificate(3));

    let trust_store = TestAuthority::get_shared().trust_store();
    let validation = validate(&file, &trust_store, get_signing_time()).unwrap();
    assert_eq!(validation.get_verdict(), Verdict::Valid);
}

#[test]
fn short_history_fits_one_page() {
    assert_eq!(count_pages(&create_sample_certificate(3)), 1);
}

#[test]
fn long_history_continues_on_further_pages() {
    assert_eq!(count_pages(&create_sample_certificate(40)), 3);
}

#[test]
fn accepts_empty_texts_and_lists() {
    assert_eq!(count_pages(&AuditCertificate::default()), 1);
}
