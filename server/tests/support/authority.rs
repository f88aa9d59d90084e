//! Calls to the certification authority, below the document workflow.

use std::process::Output;

use absah_dev::config::MASTER_KEY;
use absah_pki::{
    Certificate, CmsSignature, Crl, RevocationStatus, SignatureFormat, SignatureReport,
    ValidationContext, ValidationData,
};
use absah_server::error::AppResult;
use absah_server::services::{AppState, certificates};
use diesel_async::AsyncConnection;
use serde_json::json;
use tokio::process::Command;

use super::{TestApp, TestResponse, TestUser};

pub const ROOT_PASSPHRASE: &str = "a passphrase for tests";
pub const CA_SETTINGS: &str =
    "--name Example --organization Example --timestamp-policy 1.3.6.1.4.1.32473.2";
const DIGEST: [u8; 32] = [7; 32];

/// A CMS signature with the data that a PDF would embed for it.
pub struct TestSignature {
    der: Vec<u8>,
    validation_data: ValidationData,
}

pub async fn sign_digest(state: &AppState, user: &TestUser) -> AppResult<TestSignature> {
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let certificate =
                certificates::lock_active_certificate(connection, state, user.id).await?;
            let signer = certificates::load_signer(connection, state, &certificate).await?;
            let now = state.now();
            Ok(TestSignature {
                der: signer.sign_digest(&DIGEST, now)?,
                validation_data: signer.collect_validation_data(now)?,
            })
        })
        .await
}

/// Validates with the server's trust store and the embedded revocation data alone.
pub async fn verify_signature(state: &AppState, signature: &TestSignature) -> SignatureReport {
    let trust_store =
        certificates::load_trust_store(&mut state.database.get().await.unwrap(), state)
            .await
            .unwrap();
    let context = ValidationContext::new(&trust_store, &signature.validation_data, state.now());
    CmsSignature::parse(&signature.der, SignatureFormat::Detached)
        .unwrap()
        .verify(&DIGEST, &context, None)
}

pub async fn assert_valid(state: &AppState, signature: &TestSignature) {
    let report = verify_signature(state, signature).await;
    let is_valid = report.integrity == absah_pki::Integrity::Intact
        && report.is_trusted
        && report.trusted_time.is_some();
    assert!(is_valid && report.revocation == RevocationStatus::Good, "{report:?}");
}

pub async fn revoke_own_certificate(user: &TestUser) -> TestResponse {
    user.post(
        "/certificate/revoke",
        json!({"pin": absah_dev::users::TEST_PIN, "reason": "key_compromise"}),
    )
    .await
}

impl TestApp {
    /// Starts a server whose database has no CA.
    pub async fn start_without_authority() -> Self {
        let app = Self::start().await;
        app.wait_for_jobs().await;
        app.execute_sql("TRUNCATE issuers, crls CASCADE; UPDATE authority_revision SET revision = gen_random_uuid()").await.unwrap();
        app
    }

    pub async fn get_certificate(&self, user: &TestUser) -> Certificate {
        let connection = &mut *self.state.database.get().await.unwrap();
        let row =
            certificates::find_newest_certificate(connection, user.id).await.unwrap().unwrap();
        Certificate::from_der(&row.der).unwrap()
    }

    /// Returns the certificate of the current issuing CA.
    pub async fn get_issuer_certificate(&self) -> Certificate {
        let connection = &mut *self.state.database.get().await.unwrap();
        certificates::list_issuer_certificates(connection, &self.state).await.unwrap().remove(0)
    }

    pub async fn fetch_root_certificate(&self) -> Certificate {
        Certificate::from_pem_bundle(
            &self.create_anonymous_client().get("/pki/root.pem").await.text(),
        )
        .unwrap()
        .remove(0)
    }

    pub async fn fetch_crl(&self, authority: &Certificate) -> Crl {
        let path = format!("/pki/crls/{}.crl", hex::encode(authority.key_identifier()));
        Crl::from_der(&self.create_anonymous_client().get(&path).await.body).unwrap()
    }

    /// Returns whether the published CRL of `authority` lists `certificate`.
    pub async fn is_on_crl(&self, certificate: &Certificate, authority: &Certificate) -> bool {
        self.fetch_crl(authority).await.find_entry(certificate.serial()).unwrap().is_some()
    }

    /// Prepares the production binary for this database, to run in the data directory.
    pub fn build_server_command(&self, arguments: &str) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_absah-server"));
        command
            .args(arguments.split_whitespace())
            .current_dir(&self.data_directory)
            .kill_on_drop(true)
            .env_clear();
        command.env("DATABASE_URL", self.database.url.as_str()).env("MASTER_KEY", MASTER_KEY);
        command.env("PUBLIC_URL", &self.base_url).env("ROOT_PASSPHRASE", ROOT_PASSPHRASE);
        command
    }

    /// Runs `absah-server ca <arguments>`, and returns its standard output or its error message.
    pub async fn run_ca_command(&self, arguments: &str) -> Result<String, String> {
        read_output(self.build_server_command(&format!("ca {arguments}")).output().await.unwrap())
    }
}

/// Returns the standard output of a process that succeeded, or all the output of one that failed.
pub fn read_output(output: Output) -> Result<String, String> {
    if output.status.success() {
        return Ok(String::from_utf8_lossy(&output.stdout).into_owned());
    }
    Err(String::from_utf8_lossy(&[output.stdout, output.stderr].concat()).into_owned())
}

#[track_caller]
pub fn assert_error_contains(result: Result<String, String>, expected: &str) {
    assert!(result.as_ref().is_err_and(|message| message.contains(expected)), "{result:?}");
}
