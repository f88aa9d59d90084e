//! An in-memory certification authority for tests and benchmarks. Every function panics on failure.

use std::sync::{Arc, LazyLock};

pub use absah_pki::KeySizes;
use absah_pki::{
    Certificate, CertificateAuthority, CertificateId, Credential, DocumentSigner, IssuancePolicy,
    KeySize, Lifetimes, Name, OcspResponder, Oid, Profile, RevocationStatus, SigningKey,
    SoftwareKey, TimestampAuthority, TrustStore, ValidationDataSource,
};
use chrono::{DateTime, Months, TimeZone, Utc};

/// Under the enterprise number that RFC 5612 reserves for documentation.
pub const TEST_POLICY: Oid = Oid::new_unwrap("1.3.6.1.4.1.32473.1");
const SERVICE_LIFETIME: Months = Months::new(20 * 12);

/// The fastest sizes to generate.
pub const MINIMUM_KEY_SIZES: KeySizes =
    KeySizes { authority: KeySize::Rsa2048, timestamp_authority: KeySize::Rsa2048 };

/// A root, an issuing CA and its services, all valid from 2020 to 2040.
pub struct TestAuthority {
    root: CertificateAuthority,
    issuer: CertificateAuthority,
    responder: OcspResponder,
    validation_data_source: ValidationDataSource,
    timestamp_authority: TimestampAuthority,
    signer_key: Arc<dyn SigningKey>,
}

impl TestAuthority {
    /// Returns the authority that the tests of one process share, with RSA-2048 throughout.
    pub fn get_shared() -> &'static Self {
        static SHARED: LazyLock<TestAuthority> =
            LazyLock::new(|| TestAuthority::generate(MINIMUM_KEY_SIZES));
        &SHARED
    }

    pub fn generate(key_sizes: KeySizes) -> Self {
        let start = Utc.with_ymd_and_hms(2020, 1, 1, 0, 0, 0).single().expect("valid date");
        let policy = IssuancePolicy {
            repository_url: "http://absah.example.com/pki".into(),
            certificate_policies: [TEST_POLICY].into(),
            lifetimes: Lifetimes {
                issuing_ca: SERVICE_LIFETIME,
                timestamp_authority: SERVICE_LIFETIME,
                ocsp_responder: SERVICE_LIFETIME,
                ..Lifetimes::default()
            },
        };
        let issue_service = |authority: &CertificateAuthority, profile, common_name, key_size| {
            issue_credential(
                authority,
                profile,
                &create_name(common_name),
                generate_key(key_size),
                start,
            )
        };

        let root_name = create_name("Absah Test Root");
        let root = CertificateAuthority::create_root(
            generate_key(key_sizes.authority),
            &root_name,
            policy.clone(),
            start,
        )
        .expect("root creation");
        let root_crl =
            root.create_crl(1, &[], start, start + SERVICE_LIFETIME).expect("CRL signing");
        let issuer = issue_service(&root, Profile::IssuingCa, "Absah Test CA", key_sizes.authority);
        let issuer = CertificateAuthority::new(issuer, policy);
        let responder =
            issue_service(&issuer, Profile::OcspResponder, "Absah Test OCSP", KeySize::Rsa2048);
        let responder = OcspResponder::new(responder).expect("responder with an issuer");
        let validation_data_source =
            ValidationDataSource::new(responder.clone(), vec![root_crl.der().into()]);
        let timestamp_authority = TimestampAuthority::new(
            issue_service(
                &issuer,
                Profile::TimestampAuthority,
                "Absah Test TSA",
                key_sizes.timestamp_authority,
            ),
            TEST_POLICY,
            validation_data_source.clone(),
        );
        let signer_key = generate_key(KeySize::Rsa2048);
        Self { root, issuer, responder, validation_data_source, timestamp_authority, signer_key }
    }

    pub fn root(&self) -> &CertificateAuthority {
        &self.root
    }

    pub fn issuer(&self) -> &CertificateAuthority {
        &self.issuer
    }

    pub fn root_certificate(&self) -> &Certificate {
        self.root.credential().certificate()
    }

    pub fn timestamp_authority(&self) -> &TimestampAuthority {
        &self.timestamp_authority
    }

    pub fn trust_store(&self) -> TrustStore {
        TrustStore { anchors: vec![self.root_certificate().clone()], ..TrustStore::default() }
    }

    /// Issues a signer certificate that is valid for one year from `now`.
    pub fn issue_signer(&self, name: &str, now: DateTime<Utc>) -> DocumentSigner {
        let subject = Name::for_person(name, "test-signer").expect("valid name");
        self.create_signer(self.issue_credential(&self.issuer, Profile::Signer, &subject, now))
    }

    /// Has `authority` certify a key that all the credentials from this method share.
    pub fn issue_credential(
        &self,
        authority: &CertificateAuthority,
        profile: Profile,
        subject: &Name,
        now: DateTime<Utc>,
    ) -> Credential {
        issue_credential(authority, profile, subject, self.signer_key.clone(), now)
    }

    /// Combines any `credential` with this authority's timestamps and OCSP responder.
    pub fn create_signer(&self, credential: Credential) -> DocumentSigner {
        DocumentSigner::new(
            credential,
            self.validation_data_source.clone(),
            self.timestamp_authority.clone(),
        )
    }

    /// Signs a DER OCSP response that gives `certificate` the `status` at `now`.
    pub fn create_ocsp_response(
        &self,
        certificate: &Certificate,
        status: RevocationStatus,
        now: DateTime<Utc>,
    ) -> Vec<u8> {
        let id = CertificateId::new(certificate.serial(), self.responder.issuer());
        self.responder.create_response(&[(id, status)], None, now).expect("OCSP signing")
    }
}

fn generate_key(size: KeySize) -> Arc<dyn SigningKey> {
    Arc::new(SoftwareKey::generate(size).expect("key generation"))
}

fn create_name(common_name: &str) -> Name {
    Name::for_service("Absah Tests", common_name).expect("valid name")
}

fn issue_credential(
    authority: &CertificateAuthority,
    profile: Profile,
    subject: &Name,
    key: Arc<dyn SigningKey>,
    now: DateTime<Utc>,
) -> Credential {
    let certificate = authority
        .prepare_certificate(profile, subject, key.public_key_info(), now)
        .and_then(|unsigned| authority.sign_certificate(unsigned))
        .expect("certificate issuance");
    Credential::new(key, certificate, authority.credential().chain()).expect("matching key")
}
