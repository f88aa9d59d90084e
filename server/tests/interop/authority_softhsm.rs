//! The issuing key in a PKCS#11 token. A module is initialized once per process, so the token is
//! used from `absah-server` child processes.

use absah_server::services::certificates::load_seal;
use tokio::process::Command;

use crate::authority_tools::{build_tool_command, verify_certificate};
use crate::support::TestApp;
use crate::support::authority::{CA_SETTINGS, read_output};

const DEFAULT_MODULE_PATH: &str = "/usr/lib/softhsm/libsofthsm2.so";
const TOKEN_PIN: &str = "123456";

async fn run_with_token(app: &TestApp, mut command: Command, pin: &str) -> Result<String, String> {
    let module_path =
        std::env::var("SOFTHSM2_MODULE").unwrap_or_else(|_| DEFAULT_MODULE_PATH.into());
    command.env("SOFTHSM2_CONF", app.data_directory.path().join("softhsm2.conf"));
    command
        .env("PKCS11_MODULE", module_path)
        .env("PKCS11_TOKEN_LABEL", "absah")
        .env("PKCS11_PIN", pin);
    read_output(command.output().await.unwrap())
}

async fn run_ca_command(app: &TestApp, arguments: &str) -> Result<String, String> {
    run_with_token(app, app.build_server_command(&format!("ca {arguments}")), TOKEN_PIN).await
}

async fn initialize_token(app: &TestApp) {
    let directory = app.data_directory.path().join("tokens");
    std::fs::create_dir(&directory).unwrap();
    app.write_file("softhsm2.conf", format!("directories.tokendir = {}\n", directory.display()));
    let command_line = format!(
        "softhsm2-util --init-token --free --label absah --so-pin 654321 --pin {TOKEN_PIN}"
    );
    run_with_token(app, build_tool_command(app, &command_line), TOKEN_PIN).await.unwrap();
}

async fn start_with_token_authority() -> TestApp {
    let app = TestApp::start_without_authority().await;
    initialize_token(&app).await;
    run_ca_command(&app, &format!("create {CA_SETTINGS} --root-key root.key")).await.unwrap();
    app
}

#[tokio::test]
async fn token_key_signs_certificates_and_crls() {
    let app = start_with_token_authority().await;
    let get_seal =
        async || load_seal(&mut app.state.database.get().await.unwrap(), &app.state).await.unwrap();
    let old_seal = get_seal().await;

    run_ca_command(
        &app,
        &format!("revoke {} --reason superseded", old_seal.certificate().serial()),
    )
    .await
    .unwrap();

    assert_eq!(app.count_rows("issuers WHERE encrypted_key IS NULL").await, 1);
    verify_certificate(&app, get_seal().await.certificate()).await.unwrap();
    assert!(
        verify_certificate(&app, old_seal.certificate())
            .await
            .unwrap_err()
            .contains("certificate revoked")
    );
}

#[tokio::test]
async fn command_without_the_token_names_the_missing_settings() {
    let app = start_with_token_authority().await;

    let message = app.run_ca_command("rotate-services").await.unwrap_err();

    assert!(message.contains("set PKCS11_MODULE"), "{message}");
}

#[tokio::test]
async fn refuses_a_wrong_token_pin() {
    let app = TestApp::start().await;
    initialize_token(&app).await;

    let message =
        run_with_token(&app, app.build_server_command("ca status"), "000000").await.unwrap_err();

    assert!(message.contains("cannot open the PKCS#11 token"), "{message}");
}
