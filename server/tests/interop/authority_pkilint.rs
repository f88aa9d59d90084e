//! pkilint on everything that the CA signs. Its exit code is the number of findings.

use absah_pki::Certificate;

use crate::authority_tools::{run_tool, write_chain};
use crate::support::TestApp;
use crate::support::authority::revoke_own_certificate;

const LONG_NAME: &str = "Raden Ayu Kusumawardhani Prameswari Notonegoro Hadiningrat Purwaningsih";

async fn lint(app: &TestApp, linter: &str, arguments: &str) {
    let result = run_tool(app, &format!("{linter} lint --severity WARNING {arguments}")).await;
    assert!(result.is_ok(), "{linter} {arguments}: {}", result.unwrap_err());
}

async fn lint_certificate(app: &TestApp, name: &str, issuer_name: &str) {
    lint(app, "lint_pkix_cert", &format!("{name}.pem")).await;
    lint(app, "lint_pkix_signer_signee_cert_chain", &format!("{issuer_name}.pem {name}.pem")).await;
}

#[tokio::test]
async fn finds_nothing_in_any_certificate_profile() {
    let app = TestApp::start().await;
    write_chain(&app, &app.get_certificate(&app.create_user(LONG_NAME).await).await).await;

    for profile in ["timestamp_authority", "ocsp_responder", "seal"] {
        let query = format!(
            "SELECT encode(der, 'hex') FROM service_credentials WHERE profile = '{profile}'"
        );
        let der = hex::decode(app.query_text(&query).await.unwrap()).unwrap();
        app.write_file(&format!("{profile}.pem"), Certificate::from_der(&der).unwrap().to_pem());
        lint_certificate(&app, profile, "issuer").await;
    }
    lint_certificate(&app, "signer", "issuer").await;
    lint_certificate(&app, "issuer", "root").await;
    lint_certificate(&app, "root", "root").await;
}

#[tokio::test]
async fn finds_nothing_in_the_crls() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    revoke_own_certificate(&user).await.expect_ok();

    write_chain(&app, &app.get_certificate(&user).await).await;

    lint(&app, "lint_crl", "--profile PKIX --type CRL issuer.crl").await;
    lint(&app, "lint_crl", "--profile PKIX --type ARL root.crl").await;
}

#[tokio::test]
async fn finds_nothing_in_a_response_with_each_ocsp_status() {
    let app = TestApp::start().await;
    let (budi, siti) = (app.create_user("Budi").await, app.create_user("Siti").await);
    write_chain(&app, &app.get_certificate(&budi).await).await;
    app.write_file("revoked.pem", app.get_certificate(&siti).await.to_pem());
    revoke_own_certificate(&siti).await.expect_ok();

    let certificates = "-issuer issuer.pem -cert signer.pem -cert revoked.pem -serial 1";
    let command_line = format!(
        "openssl ocsp -noverify {certificates} -url {}/pki/ocsp -respout response.der",
        app.base_url
    );
    run_tool(&app, &command_line).await.unwrap();

    lint(&app, "lint_ocsp_response", "response.der").await;
}
