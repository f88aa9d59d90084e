//! The public /pki routes and their periodic renewal. OpenSSL judges their contents in the
//! interop tests.

use absah_pki::Certificate;
use chrono::TimeDelta;
use reqwest::Method;

use crate::support::authority::{assert_valid, revoke_own_certificate, sign_digest};
use crate::support::{TestApp, TestResponse};

const MALFORMED_OCSP_REQUEST_RESPONSE: &[u8] = &[0x30, 0x03, 0x0a, 0x01, 0x01];

async fn list_operator_warnings(app: &TestApp) -> Vec<String> {
    let messages = app.list_messages(app.state.config.support_email.as_ref()).await;
    messages.into_iter().map(|message| message.body).collect()
}

#[tokio::test]
async fn serves_the_chain_of_a_signer_certificate() {
    let app = TestApp::start().await;
    let certificate = app.get_certificate(&app.create_user("Budi").await).await;
    let text = String::from_utf8_lossy(certificate.der());
    let issuer_path =
        &text[text.find("/pki/certificates/").unwrap()..text.find(".cer").unwrap() + 4];

    let issuer =
        Certificate::from_der(&app.create_anonymous_client().get(issuer_path).await.body).unwrap();

    assert_eq!(issuer.subject_name().unwrap(), "Absah Development CA");
    assert!(
        certificate.is_issued_by(&issuer)
            && issuer.is_issued_by(&app.fetch_root_certificate().await)
    );
}

#[tokio::test]
async fn answers_404_for_an_unknown_key_id() {
    let app = TestApp::start().await;

    for path in ["/pki/crls/00.crl", "/pki/crls/xyz.crl", "/pki/certificates/00.cer"] {
        app.create_anonymous_client().get(path).await.expect_refusal(404, "not_found");
    }
}

#[tokio::test]
async fn answers_a_malformed_ocsp_request_in_the_protocol() {
    let app = TestApp::start().await;

    let post_response = TestResponse::receive(
        app.create_anonymous_client().build_request(Method::POST, "/pki/ocsp").body("x"),
    )
    .await;
    let get_response = app.create_anonymous_client().get("/pki/ocsp/not-base64").await;

    assert_eq!([post_response.body, get_response.body], [MALFORMED_OCSP_REQUEST_RESPONSE; 2]);
}

#[tokio::test]
async fn limits_timestamp_requests_per_address() {
    let app = TestApp::start().await;
    let request_timestamp = || {
        TestResponse::receive(
            app.create_anonymous_client().build_request(Method::POST, "/pki/timestamp"),
        )
    };
    request_timestamp().await;
    app.execute_sql("UPDATE rate_limits SET request_count = 3600").await.unwrap();

    request_timestamp().await.expect_refusal(429, "too_many_requests");
}

#[tokio::test]
async fn renews_the_crl_before_its_next_update() {
    let app = TestApp::start().await;
    let issuer = app.get_issuer_certificate().await;
    let old_crl = app.fetch_crl(&issuer).await;

    app.advance_clock(TimeDelta::hours(13));
    app.wait_for_jobs().await;

    let crl = app.fetch_crl(&issuer).await;
    assert!(crl.number() > old_crl.number() && crl.next_update() > old_crl.next_update());
}

#[tokio::test]
async fn keeps_a_revoked_certificate_on_the_crl_after_it_expires() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    revoke_own_certificate(&user).await.expect_ok();

    app.advance_clock(TimeDelta::days(400));
    app.wait_for_jobs().await;

    let (certificate, issuer) =
        (app.get_certificate(&user).await, app.get_issuer_certificate().await);
    assert!(app.fetch_crl(&issuer).await.this_update() > certificate.not_after());
    assert!(app.is_on_crl(&certificate, &issuer).await);
}

#[tokio::test]
async fn renews_the_service_certificates_before_they_expire() {
    let app = TestApp::start().await;
    app.advance_clock(TimeDelta::days(3 * 365 - 30));
    app.wait_for_jobs().await;
    let user = app.create_user("Budi").await;

    app.advance_clock(TimeDelta::days(60));

    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
}

#[tokio::test]
async fn sends_the_operator_no_warning_about_a_new_ca() {
    let app = TestApp::start().await;

    assert_eq!(list_operator_warnings(&app).await, Vec::<String>::new());
}

#[tokio::test]
async fn warns_the_operator_before_the_root_crl_expires() {
    let app = TestApp::start().await;
    let root_crl = app.fetch_crl(&app.fetch_root_certificate().await).await;

    app.advance_clock(root_crl.next_update().unwrap() - app.state.now() - TimeDelta::days(90));

    let warnings = list_operator_warnings(&app).await;
    assert!(warnings.iter().any(|warning| warning.contains("ca issue-root-crl")), "{warnings:?}");
}
