use absah_pades::AuditCertificate;

use crate::support::audit::{SAMPLE_SHA256, create_sample_certificate, seal_certificate};
use crate::tools::{
    PyhankoMode, count_qpdf_warnings, extract_text, validate_with_pyhanko, write_output_file,
};

fn extract_certificate_text(name: &str, certificate: &AuditCertificate) -> String {
    extract_text(&write_output_file(&format!("audit/{name}.pdf"), &seal_certificate(certificate)))
}

#[test]
fn outside_validators_accept_the_sealed_file() {
    let path =
        write_output_file("audit/sealed.pdf", &seal_certificate(&create_sample_certificate(5)));

    let results = validate_with_pyhanko(&[&path], PyhankoMode::SigningTime);

    assert!(matches!(&results[0][..], [result] if result.is_passed()), "{results:#?}");
    assert_eq!(count_qpdf_warnings(&path), 0);
}

#[test]
fn shows_parties_serials_hashes_and_every_event() {
    let text = extract_certificate_text("complete", &create_sample_certificate(40));

    let values = ["Nguyễn Thị Ánh", "5C1E9A7B2D84C60A5E1F07B9D2C447D2", SAMPLE_SHA256, "3 / 3"];
    let events = (1..=40).map(|number| format!("Peristiwa nomor {number} dicatat"));
    for expected in values.map(String::from).into_iter().chain(events) {
        assert!(text.contains(&expected), "{expected:?} is missing");
    }
}

#[test]
fn note_longer_than_a_page_is_not_cut_off() {
    let mut certificate = create_sample_certificate(1);
    certificate.events[0].details = vec!["baris catatan\n".repeat(120)];

    let text = extract_certificate_text("long-note", &certificate);

    assert_eq!(text.matches("baris catatan").count(), 120);
}

#[test]
fn title_with_markup_stays_plain_text() {
    let mut certificate = create_sample_certificate(1);
    certificate.document_title = "<b>Sewa</b> 100% _a) \\\n😀".into();

    let text = extract_certificate_text("markup", &certificate);

    assert!(text.contains("<b>Sewa</b> 100% _a) \\ 😀"), "{text}");
}
