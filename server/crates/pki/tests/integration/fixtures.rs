use absah_pki::*;
use absah_pki_testing::TestAuthority;
use chrono::{DateTime, TimeDelta, TimeZone, Utc};

pub const DOCUMENT_DIGEST: [u8; 32] = [7; 32];

pub fn get_authority() -> &'static TestAuthority {
    TestAuthority::get_shared()
}

pub fn get_signing_time() -> DateTime<Utc> {
    Utc.with_ymd_and_hms(2027, 1, 10, 9, 0, 0).unwrap()
}

/// A signature and the inputs of its validation, which a test changes before calling `verify`.
#[derive(Clone)]
pub struct SignedFixture {
    pub certificate: Certificate,
    pub signature: Vec<u8>,
    pub document_digest: [u8; 32],
    pub validation_data: ValidationData,
    pub trust_store: TrustStore,
    pub existence_time: Option<DateTime<Utc>>,
}

impl SignedFixture {
    pub fn create() -> Self {
        Self::sign(&get_authority().issue_signer("Budi Santoso", get_signing_time()))
    }

    pub fn sign(signer: &DocumentSigner) -> Self {
        Self {
            certificate: signer.certificate().clone(),
            signature: signer.sign_digest(&DOCUMENT_DIGEST, get_signing_time()).unwrap(),
            document_digest: DOCUMENT_DIGEST,
            validation_data: signer.collect_validation_data(get_signing_time()).unwrap(),
            trust_store: get_authority().trust_store(),
            existence_time: None,
        }
    }

    /// Validates five years after signing, when the signer's certificate has expired.
    pub fn try_verify(&self) -> Result<SignatureReport, ParseError> {
        let now = get_signing_time() + TimeDelta::days(5 * 365);
        let context = ValidationContext::new(&self.trust_store, &self.validation_data, now);
        let signature = CmsSignature::parse(&self.signature, SignatureFormat::Detached)?;
        Ok(signature.verify(&self.document_digest, &context, self.existence_time))
    }

    pub fn verify(&self) -> SignatureReport {
        self.try_verify().unwrap()
    }
}

pub fn flip_last_bit(bytes: &mut [u8]) {
    *bytes.last_mut().unwrap() ^= 1;
}
