//! A sample audit certificate.

use absah_pades::{
    AuditCertificate, AuditEntry, AuditParty, LabeledValue, SignatureImage,
    create_audit_certificate,
};

use super::signing::{STATUS_URL, get_signing_time, issue_signer};

pub const SAMPLE_SHA256: &str = "9f2c4e68a5e1f07b3f9c1e7ab2d84c60d41d8cd98f00b204e9800998ecf8427e";

fn create_values(pairs: &[(&str, &str)]) -> Vec<LabeledValue> {
    let values = pairs
        .iter()
        .map(|&(label, value)| LabeledValue { label: label.into(), value: value.into() });
    values.collect()
}

pub fn create_sample_certificate(event_count: usize) -> AuditCertificate {
    let create_party = |name: &str| AuditParty {
        name: name.into(),
        status: "Penanda tangan · Sudah menandatangani".into(),
        details: create_values(&[
            ("Kontak", "penerima@example.com"),
            ("Nomor seri sertifikat", "5C1E9A7B2D84C60A5E1F07B9D2C447D2"),
        ]),
        signature_image: SignatureImage::from_text(name).ok(),
    };
    let create_event = |number| AuditEntry {
        time: "10 Mar 2025 09:29:00 WIB".into(),
        description: format!("Peristiwa nomor {number} dicatat"),
        details: vec!["IP 203.0.113.7 · -6,2088, 106,8456".into()],
    };
    AuditCertificate {
        language: "id".into(),
        heading: "Sertifikat Audit".into(),
        document_title: "Perjanjian Sewa Ruko 2027".into(),
        status: "Selesai".into(),
        summary: create_values(&[("Pengirim", "Budi Santoso"), ("SHA-256 dokumen", SAMPLE_SHA256)]),
        status_url: Some(STATUS_URL.into()),
        parties_heading: "Para pihak".into(),
        parties: ["Budi Santoso", "Nguyễn Thị Ánh"].map(create_party).into(),
        events_heading: "Riwayat".into(),
        events: (1..=event_count).map(create_event).collect(),
        seal_note: "Sertifikat ini disegel secara elektronik oleh Absah.".into(),
    }
}

pub fn seal_certificate(certificate: &AuditCertificate) -> Vec<u8> {
    create_audit_certificate(certificate, get_signing_time(), &issue_signer("Absah")).unwrap()
}
