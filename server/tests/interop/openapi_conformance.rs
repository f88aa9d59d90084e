//! Schemathesis generates valid and invalid requests from `openapi.json`.

use tokio::process::Command;

use crate::support::authority::read_output;
use crate::support::documents::as_signer;
use crate::support::{TestApp, create_organisation};

const CONFIG_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/interop/schemathesis.toml");
const HOOKS_PATH: &str =
    concat!(env!("CARGO_MANIFEST_DIR"), "/tests/interop/schemathesis_hooks.py");
const OPENAPI_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[tokio::test]
async fn gives_no_server_error_or_undocumented_response() {
    let app = TestApp::start().await;
    let siti = app.create_user_with("Siti", |user| user.is_staff = true).await;
    let invitee = ("budi@example.com".to_owned(), "signer");
    let document = siti.send_document("parallel", &[as_signer(&siti), invitee]).await;
    let working_directory = tempfile::tempdir().unwrap();

    let mut command = Command::new("schemathesis");
    command
        .args(["--config-file", CONFIG_PATH, "run", OPENAPI_PATH, "--url", &app.base_url])
        .current_dir(&working_directory)
        .env("NO_PROXY", "127.0.0.1")
        .env("PYTHONDONTWRITEBYTECODE", "1")
        .env("HOOKS_PATH", HOOKS_PATH)
        .env("TOKEN", siti.token.as_ref().unwrap())
        .env("USER_ID", siti.id.to_string())
        .env("DRAFT_ID", siti.create_draft().await.get_id())
        .env("DOCUMENT_ID", document.get_id())
        .env("RECIPIENT_ID", document.0["recipients"][1]["id"].as_str().unwrap())
        .env("ORGANISATION_ID", create_organisation(&siti, &[]).await);

    read_output(command.output().await.unwrap()).unwrap_or_else(|report| panic!("{report}"));
}
