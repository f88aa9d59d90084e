//! OpenSSL as a client of the CRL, OCSP and timestamp services.

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use reqwest::Method;

use crate::authority_tools::{run_tool, verify_certificate, write_chain};
use crate::support::authority::revoke_own_certificate;
use crate::support::{TestApp, TestResponse, TestUser};

const OCSP_CLIENT: &str = "openssl ocsp -no-CApath -no-CAstore -CAfile root.pem -verify_other issuer.pem -issuer issuer.pem";

async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user("Budi Santoso").await;
    write_chain(&app, &app.get_certificate(&user).await).await;
    (app, user)
}

/// Asks the responder that the signer's certificate names. OpenSSL checks the signature and the nonce.
async fn query_ocsp(app: &TestApp, arguments: &str) -> Result<String, String> {
    let url = run_tool(app, "openssl x509 -in signer.pem -noout -ocsp_uri").await.unwrap();
    run_tool(app, &format!("{OCSP_CLIENT} {arguments} -url {url}")).await
}

/// Writes `response.tsr` for a request made with `options`, and returns it as text.
async fn request_timestamp(app: &TestApp, options: &str) -> String {
    run_tool(app, &format!("openssl ts -query -data signer.pem {options} -out request.tsq"))
        .await
        .unwrap();
    let request = app
        .create_anonymous_client()
        .build_request(Method::POST, "/pki/timestamp")
        .body(app.read_file("request.tsq"));
    app.write_file("response.tsr", TestResponse::receive(request).await.body);
    run_tool(app, "openssl ts -reply -in response.tsr -text").await.unwrap()
}

#[tokio::test]
async fn verify_accepts_a_signer_certificate() {
    let (app, user) = start_with_user().await;

    let result = verify_certificate(&app, &app.get_certificate(&user).await).await;

    assert_eq!(result.as_deref(), Ok("signer.pem: OK\n"));
}

#[tokio::test]
async fn verify_finds_a_revocation_at_the_crl_distribution_point() {
    let (app, user) = start_with_user().await;
    revoke_own_certificate(&user).await.expect_ok();

    let result = run_tool(
        &app,
        "openssl verify -crl_check -crl_download -no-CApath -no-CAstore -CAfile root.pem -untrusted issuer.pem signer.pem",
    )
    .await;

    assert!(
        result.as_ref().is_err_and(|output| output.contains("certificate revoked")),
        "{result:?}"
    );
}

#[tokio::test]
async fn ocsp_reports_good_and_repeats_the_nonce() {
    let (app, _) = start_with_user().await;

    let output = query_ocsp(&app, "-cert signer.pem -resp_text").await.unwrap();

    assert!(output.contains("signer.pem: good") && output.contains("OCSP Nonce"), "{output}");
}

#[tokio::test]
async fn ocsp_reports_revoked_with_the_reason() {
    let (app, user) = start_with_user().await;
    revoke_own_certificate(&user).await.expect_ok();

    let output = query_ocsp(&app, "-cert signer.pem").await.unwrap();

    assert!(
        output.contains("signer.pem: revoked") && output.contains("Reason: keyCompromise"),
        "{output}"
    );
}

#[tokio::test]
async fn ocsp_reports_unknown_for_a_serial_that_was_never_issued() {
    let (app, _) = start_with_user().await;

    let output = query_ocsp(&app, "-sha256 -cert signer.pem -serial 0x1234").await.unwrap();

    assert!(output.contains("signer.pem: good") && output.contains("0x1234: unknown"), "{output}");
}

#[tokio::test]
async fn ocsp_does_not_answer_for_another_issuer() {
    let (app, _) = start_with_user().await;

    let result = query_ocsp(&app, "-issuer root.pem -serial 1").await;

    assert!(result.as_ref().is_err_and(|output| output.contains("unauthorized")), "{result:?}");
}

#[tokio::test]
async fn ocsp_answers_get_with_or_without_percent_encoding() {
    let (app, _) = start_with_user().await;
    // These bytes put both `/` and `+` into the Base64, at any alignment.
    let serial = "0x01ffffffffff00fbefbefbefbe00fbefbefbefbe00fbefbefbefbe";
    run_tool(&app, &format!("{OCSP_CLIENT} -cert signer.pem -serial {serial} -reqout request.der"))
        .await
        .unwrap();
    let request = BASE64_STANDARD.encode(app.read_file("request.der"));

    for path in [url::form_urlencoded::byte_serialize(request.as_bytes()).collect(), request] {
        app.write_file(
            "response.der",
            app.create_anonymous_client().get(&format!("/pki/ocsp/{path}")).await.body,
        );

        let output = run_tool(
            &app,
            &format!("{OCSP_CLIENT} -no_nonce -cert signer.pem -respin response.der"),
        )
        .await
        .unwrap();
        assert!(output.contains("signer.pem: good"), "{output}");
    }
}

#[tokio::test]
async fn ts_verifies_a_token_for_each_digest() {
    let (app, _) = start_with_user().await;

    for digest in ["sha256", "sha384", "sha512"] {
        request_timestamp(&app, &format!("-{digest} -cert")).await;

        let result = run_tool(
            &app,
            "openssl ts -verify -queryfile request.tsq -in response.tsr -CAfile root.pem",
        )
        .await;
        assert_eq!(result.as_deref(), Ok("Verification: OK\n"));
    }
}

#[tokio::test]
async fn ts_omits_certificates_unless_they_are_requested() {
    let (app, _) = start_with_user().await;

    let output = request_timestamp(&app, "-sha256").await;

    assert!(output.contains("Status: Granted"), "{output}");
    assert!(!String::from_utf8_lossy(&app.read_file("response.tsr")).contains("Timestamps"));
}

#[tokio::test]
async fn ts_rejects_another_policy() {
    let (app, _) = start_with_user().await;

    let output = request_timestamp(&app, "-sha256 -tspolicy 1.2.3.4").await;

    assert!(output.contains("the requested TSA policy is not supported"), "{output}");
}
