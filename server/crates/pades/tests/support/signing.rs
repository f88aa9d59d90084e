//! Signing with the shared test authority.

use absah_pades::{
    Field, FieldType, HashedFile, Placement, Revision, SignatureImage, SignatureRequest, Signer,
    SignerFields, Stamp, add_document_timestamp, create_fields, sign_fields,
};
use absah_pki::DocumentSigner;
use absah_pki_testing::TestAuthority;
use chrono::{DateTime, Utc};

pub const STATUS_URL: &str = "https://absah.example.com/status/3f9c1e7ab2d84c60a5e1f07b9d2c4e68";

/// Signer certificates are issued at this time, and last one year.
pub fn get_signing_time() -> DateTime<Utc> {
    "2025-03-10T02:29:00Z".parse().unwrap()
}

/// Returns a box on page 1, with its top edge at the fraction `y`.
pub fn create_field(field_type: FieldType, y: f64) -> Field {
    Field {
        field_type,
        placement: Placement { page_number: 1, x: 0.1, y, width: 0.4, height: 0.08 },
    }
}

/// Returns two signature boxes and a date box.
pub fn create_signer_fields(signer_id: &str) -> SignerFields {
    let fields = vec![
        create_field(FieldType::Signature, 0.1),
        create_field(FieldType::Signature, 0.2),
        create_field(FieldType::Date, 0.3),
    ];
    SignerFields { signer_id: signer_id.to_owned(), fields }
}

pub fn issue_signer(name: &str) -> DocumentSigner {
    TestAuthority::get_shared().issue_signer(name, get_signing_time())
}

pub fn create_request<'a>(
    signer_id: &'a str,
    signer_name: &'a str,
    image: &'a SignatureImage,
) -> SignatureRequest<'a> {
    let stamp = Stamp {
        image,
        label: "Ditandatangani secara elektronik",
        signer_name,
        time_text: "10 Mar 2025 09:29 WIB",
        date_text: "10 Maret 2025",
        status_url: STATUS_URL,
    };
    SignatureRequest { signer_id, signed_at: get_signing_time(), stamp }
}

/// Runs `update` on `file`, which tests keep as plain bytes.
pub fn update_file<T>(file: &mut Vec<u8>, update: impl FnOnce(&mut HashedFile) -> T) -> T {
    let mut hashed_file = HashedFile::new(std::mem::take(file));
    let result = update(&mut hashed_file);
    *file = hashed_file.into_bytes();
    result
}

pub fn add_fields(file: &mut Vec<u8>, signers: &[SignerFields]) {
    update_file(file, |file| create_fields(file, signers)).unwrap();
}

pub fn sign_request(
    file: &mut Vec<u8>,
    request: &SignatureRequest,
    signer: &dyn Signer,
) -> Revision {
    update_file(file, |file| sign_fields(file, request, signer)).unwrap()
}

/// Signs the fields of `signer_id` as `name`, with a typed signature.
pub fn sign_as(file: &mut Vec<u8>, signer_id: &str, name: &str) -> Revision {
    let image = SignatureImage::from_text(name).unwrap();
    sign_request(file, &create_request(signer_id, name, &image), &issue_signer(name))
}

pub fn complete_file(file: &mut Vec<u8>, now: DateTime<Utc>) -> Revision {
    let authority = TestAuthority::get_shared().timestamp_authority();
    update_file(file, |file| add_document_timestamp(file, now, authority)).unwrap()
}

/// Returns `file` with `create_signer_fields` for each of `signer_ids`.
pub fn send_file(mut file: Vec<u8>, signer_ids: &[&str]) -> Vec<u8> {
    let signers: Vec<_> = signer_ids.iter().map(|id| create_signer_fields(id)).collect();
    add_fields(&mut file, &signers);
    file
}
