//! An issuing CA under a root that OpenSSL operates.

use crate::authority_tools::{run_tool, verify_certificate};
use crate::support::TestApp;
use crate::support::authority::{CA_SETTINGS, ROOT_PASSPHRASE, assert_valid, sign_digest};

const OPENSSL_CONFIG: &str = "
[ca]
default_ca = root
[root]
database = index.txt
crlnumber = crlnumber
certificate = external.pem
private_key = external.key
default_md = sha384
default_crl_days = 90
[issuing]
basicConstraints = critical, CA:TRUE, pathlen:0
keyUsage = critical, keyCertSign, cRLSign
subjectKeyIdentifier = hash
authorityKeyIdentifier = keyid
crlDistributionPoints = URI:http://root.example/root.crl
[explicit_policy]
basicConstraints = critical, CA:TRUE, pathlen:0
keyUsage = critical, keyCertSign, cRLSign
subjectKeyIdentifier = hash
crlDistributionPoints = URI:http://root.example/root.crl
certificatePolicies = 1.3.6.1.4.1.32473.1
policyConstraints = critical, requireExplicitPolicy:0
[end_entity]
basicConstraints = critical, CA:FALSE
";
const IMPORT_COMMAND: &str = "import-certificate external.pem issued.pem --crl external.crl";
const CRL_COMMAND: &str = "openssl ca -config openssl.cnf -gencrl -out external.crl";

/// Exports a request, and has a new ECDSA root sign it with the extensions of `section`.
async fn certify_request(app: &TestApp, section: &str) {
    certify_request_with_settings(app, section, CA_SETTINGS).await;
}

async fn certify_request_with_settings(app: &TestApp, section: &str, settings: &str) {
    let request = app.run_ca_command(&format!("export-csr {settings}")).await.unwrap();
    app.write_file("request.pem", request);
    app.write_file("openssl.cnf", OPENSSL_CONFIG);
    app.write_file("index.txt", "");
    app.write_file("crlnumber", "01");
    let root_key = "-newkey ec -pkeyopt ec_paramgen_curve:P-384 -noenc -keyout external.key";
    let root_fields = "-subj /CN=External -days 7300 -addext keyUsage=critical,keyCertSign,cRLSign";
    let signing = "-CA external.pem -CAkey external.key -days 3650 -extfile openssl.cnf";
    for command_line in [
        &format!("openssl req -x509 {root_key} {root_fields} -out external.pem"),
        &format!(
            "openssl x509 -req -in request.pem {signing} -extensions {section} -out issued.pem"
        ),
        CRL_COMMAND,
    ] {
        run_tool(app, command_line).await.unwrap();
    }
}

#[tokio::test]
async fn imported_issuer_certifies_signers_and_earlier_signatures_stay_valid() {
    let app = TestApp::start().await;
    let old_signature = sign_digest(&app.state, &app.create_user("Siti").await).await.unwrap();
    certify_request(&app, "issuing").await;

    app.run_ca_command(IMPORT_COMMAND).await.unwrap();

    let user = app.create_user("Budi").await;
    assert_eq!(app.fetch_root_certificate().await.subject_name().unwrap(), "External");
    verify_certificate(&app, &app.get_certificate(&user).await).await.unwrap();
    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
    assert_valid(&app.state, &old_signature).await;
}

#[tokio::test]
async fn imports_the_next_crl_of_the_external_root() {
    let app = TestApp::start_without_authority().await;
    certify_request(&app, "issuing").await;
    app.run_ca_command(IMPORT_COMMAND).await.unwrap();
    run_tool(&app, CRL_COMMAND).await.unwrap();

    app.run_ca_command("import-crl external.crl").await.unwrap();

    assert_eq!(app.fetch_crl(&app.fetch_root_certificate().await).await.number(), Some(2));
}

#[tokio::test]
async fn refuses_a_certificate_that_is_not_for_a_ca() {
    let app = TestApp::start().await;
    certify_request(&app, "end_entity").await;

    let message = app.run_ca_command(IMPORT_COMMAND).await.unwrap_err();

    assert!(message.contains("basicConstraints must match the profile"), "{message}");
}

#[tokio::test]
async fn issues_the_policy_that_the_root_requires_once() {
    let app = TestApp::start().await;
    let policy = "--certificate-policy 1.3.6.1.4.1.32473.1";
    let settings = format!("{CA_SETTINGS} {policy} {policy}");
    certify_request_with_settings(&app, "explicit_policy", &settings).await;

    app.run_ca_command(IMPORT_COMMAND).await.unwrap();

    let user = app.create_user("Budi").await;
    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
    app.write_file("signer.pem", app.get_certificate(&user).await.to_pem());
    let policies =
        run_tool(&app, "openssl x509 -in signer.pem -noout -ext certificatePolicies").await;
    assert_eq!(policies.unwrap().matches("Policy: ").count(), 1);
}

#[tokio::test]
async fn refuses_a_certificate_that_requires_a_policy_which_is_not_configured() {
    let app = TestApp::start().await;
    certify_request(&app, "explicit_policy").await;

    let message = app.run_ca_command(IMPORT_COMMAND).await.unwrap_err();

    assert!(message.contains("name and policy constraints"), "{message}");
}

#[tokio::test]
async fn exports_the_same_request_until_it_is_answered() {
    let app = TestApp::start().await;
    let command = format!("export-csr {CA_SETTINGS}");

    let requests =
        [app.run_ca_command(&command).await.unwrap(), app.run_ca_command(&command).await.unwrap()];

    assert_eq!(requests[0], requests[1]);
}

#[tokio::test]
async fn openssl_reads_the_exported_root_key() {
    let app = TestApp::start_without_authority().await;
    app.run_ca_command(&format!("create {CA_SETTINGS} --root-key root.key")).await.unwrap();
    app.write_file("passphrase", ROOT_PASSPHRASE);

    run_tool(
        &app,
        "openssl pkey -in root.key -passin file:passphrase -pubout -outform DER -out public.der",
    )
    .await
    .unwrap();

    assert_eq!(app.read_file("public.der"), app.fetch_root_certificate().await.public_key_info());
}
