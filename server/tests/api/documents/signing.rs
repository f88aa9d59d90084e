use absah_dev::users::TEST_PIN;
use chrono::{NaiveTime, TimeDelta};
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::documents::*;

#[tokio::test]
async fn a_later_serial_signer_waits_and_is_not_notified() {
    let Parties { app, siti, budi, wayan } = create_parties().await;

    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    let sign = &wayan.get_document(&document).await["allowedActions"]["sign"];
    assert_eq!((&sign["isAllowed"], &sign["reasonCode"]), (&json!(false), &json!("not_your_turn")));
    assert_eq!(wayan.list_statuses("waiting").await, json!(["waiting"]));
    assert!(app.list_document_subjects(&wayan.email).await.is_empty());
}

#[tokio::test]
async fn a_signature_passes_the_turn_to_the_next_serial_signer() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    let signed = app.sign(&budi, &document).await;

    assert_eq!(pluck(&signed["recipients"], "state"), json!(["signed", "pending"]));
    assert_eq!(wayan.list_statuses("need_action").await, json!(["your_turn_to_sign"]));
    assert_eq!(
        app.list_document_subjects(&wayan.email).await,
        ["Siti Rahmawati asks you to sign “Lease 2027”"],
    );
    assert_eq!(siti.verify_download(&document, "signed-file").await["verdict"], "incomplete");
}

#[tokio::test]
async fn parallel_signers_all_have_their_turn_at_once() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;

    let document = siti.send_document("parallel", &[as_signer(&budi), as_signer(&wayan)]).await;

    for signer in [budi, wayan] {
        let view = signer.get_document(&document).await;
        assert_eq!(view["allowedActions"]["sign"]["isAllowed"], true);
        assert_eq!((&view["completedStepCount"], &view["totalStepCount"]), (&json!(0), &json!(2)));
    }
}

#[tokio::test]
async fn the_last_signature_completes_the_document_with_a_timestamp() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;
    app.sign(&budi, &document).await;

    let signed = app.sign(&wayan, &document).await;

    let verification = siti.verify_download(&document, "signed-file").await;
    let signatures = &verification["signatures"];
    assert_eq!(signed["state"], "completed");
    assert_eq!(verification["verdict"], "valid");
    assert_eq!(pluck(signatures, "type"), json!(["signature", "signature", "timestamp"]));
    assert_eq!(signatures[0]["signerName"], "Budi Santoso");
    assert_eq!(signatures[1]["signerName"], "Wayan Sudiarta");
    assert_eq!(signatures[1]["hasValidationData"], true);
}

#[tokio::test]
async fn the_base_file_stays_the_same_after_a_signature() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    app.sign(&budi, &document).await;

    assert_eq!(compute_sha256(&wayan.download(&document, "file").await), document.0["sha256"]);
}

#[tokio::test]
async fn a_sender_who_signs_first_needs_an_otp_and_gets_no_request() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&siti), as_signer(&budi)]).await;

    siti.sign_with_otp(&document, "123456").await.expect_refusal(422, "code_expired");
    let signed = app.sign(&siti, &document).await;

    assert_eq!(document.0["displayStatus"], "your_turn_to_sign");
    assert_eq!(pluck(&signed["recipients"], "state"), json!(["signed", "pending"]));
    assert!(app.list_document_subjects(&siti.email).await.is_empty());
}

#[tokio::test]
async fn a_person_added_by_email_and_by_phone_completes_both_steps() {
    let Parties { app, siti, .. } = create_parties().await;
    let dewi =
        app.create_user_with("Dewi Lestari", |user| user.phone = Some("081234567890".into())).await;
    let recipients = [as_signer(&dewi), ("081234567890".into(), "signer")];
    let document = siti.send_document("parallel", &recipients).await;

    let signed = app.sign(&dewi, &document).await;

    assert_eq!(signed["state"], "completed");
    assert_eq!(siti.verify_download(&document, "signed-file").await["verdict"], "valid");
    assert_eq!(
        app.list_document_subjects(&dewi.email).await.len(),
        2,
        "one request, one completion"
    );
}

#[tokio::test]
async fn a_different_hash_is_refused_and_does_not_use_the_otp() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;

    let body = json!({"sha256": compute_sha256(b"other"), "otp": otp});
    let response = budi.post_action(&document, "sign", body).await;

    assert_eq!(response.expect_refusal(409, "document_changed")["message"], "Document changed");
    budi.sign_with_otp(&document, &otp).await.expect_ok();
}

#[tokio::test]
async fn five_wrong_codes_end_the_otp() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;
    let wrong_otp = if otp == "000000" { "000001" } else { "000000" };

    budi.sign_with_otp(&document, wrong_otp).await.expect_refusal(422, "wrong_code");
    for _ in 0..4 {
        assert_eq!(budi.sign_with_otp(&document, wrong_otp).await.status, 422);
    }

    budi.sign_with_otp(&document, &otp).await.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn a_wrong_pin_sends_no_otp() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    let body = json!({"documentIds": [document.get_id()], "pin": "135792"});
    let response = budi.post("/signing-challenges", body).await;

    response.expect_refusal(422, "wrong_pin");
    assert!(app.list_messages(&budi.email).await.iter().all(|message| message.otp.is_none()));
}

#[tokio::test]
async fn only_the_enrolled_biometric_secret_replaces_the_pin() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let enrollment = budi.put("/me/biometrics", json!({"pin": TEST_PIN})).await.expect_ok();
    let request_kyc_challenge = async |secret: &str| {
        let body = json!({"documentIds": [document.get_id()], "biometricSecret": secret});
        budi.post("/signing-challenges", body).await
    };

    request_kyc_challenge("another secret").await.expect_refusal(422, "biometric_secret_invalid");
    request_kyc_challenge(enrollment["biometricSecret"].as_str().unwrap()).await.expect_ok();

    budi.sign_with_otp(&document, &app.read_otp(&budi.email).await).await.expect_ok();
}

#[tokio::test]
async fn a_resent_otp_signs_after_the_first_has_expired() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let challenge = budi.request_signing_challenge(&[&document]).await.expect_ok();
    let first_otp = app.read_otp(&budi.email).await;
    app.advance_clock(TimeDelta::minutes(6));
    budi.sign_with_otp(&document, &first_otp).await.expect_refusal(422, "code_expired");

    let path = format!("/signing-challenges/{}/resend", challenge["id"].as_str().unwrap());
    budi.post(&path, json!({})).await.expect_ok();

    budi.sign_with_otp(&document, &app.read_otp(&budi.email).await).await.expect_ok();
}

#[tokio::test]
async fn one_otp_signs_the_documents_of_its_challenge_and_no_other() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let mut documents = Vec::new();
    for _ in 0..3 {
        documents.push(siti.send_document("serial", &[as_signer(&budi)]).await);
    }

    let otp = app.request_signing_otp(&budi, &[&documents[0], &documents[1]]).await;

    budi.sign_with_otp(&documents[0], &otp).await.expect_ok();
    budi.sign_with_otp(&documents[1], &otp).await.expect_ok();
    budi.sign_with_otp(&documents[2], &otp).await.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn refuses_a_challenge_for_more_than_50_documents() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    let response = budi.request_signing_challenge(&[&document; 51]).await;

    response.expect_refusal(422, "too_many_documents");
}

#[tokio::test]
async fn an_otp_does_not_sign_from_another_session() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;

    let response = app.create_session(&budi).await.sign_with_otp(&document, &otp).await;

    response.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn an_otp_does_not_sign_a_later_run() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("parallel", &[as_signer(&budi), as_reviewer(&wayan)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;
    wayan.return_document(&document).await.expect_ok();
    siti.post_action(&document, "send", json!({})).await.expect_ok();

    let response = budi.sign_with_otp(&document, &otp).await;

    response.expect_refusal(409, "document_changed");
}

#[tokio::test]
async fn an_otp_does_not_sign_a_later_step_of_the_same_person() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let dewi =
        app.create_user_with("Dewi Lestari", |user| user.phone = Some("081234567890".into())).await;
    let recipients = [as_signer(&dewi), as_reviewer(&budi), ("081234567890".into(), "signer")];
    let document = siti.send_document("serial", &recipients).await;
    let otp = app.request_signing_otp(&dewi, &[&document]).await;
    dewi.sign_with_otp(&document, &otp).await.expect_ok();
    budi.approve(&document).await.expect_ok();

    let response = dewi.sign_with_otp(&document, &otp).await;

    response.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn a_retry_after_the_otp_has_expired_returns_the_same_result() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;
    let first_result = budi.sign_with_otp(&document, &otp).await.expect_ok();
    app.advance_clock(TimeDelta::minutes(10));

    let second_result = budi.sign_with_otp(&document, &otp).await.expect_ok();

    assert_eq!(second_result, first_result);
}

#[tokio::test]
async fn a_certificate_that_is_revoked_after_the_otp_does_not_sign() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;
    budi.post("/certificate/revoke", json!({"pin": TEST_PIN, "reason": "unspecified"}))
        .await
        .expect_ok();

    let response = budi.sign_with_otp(&document, &otp).await;

    response.expect_refusal(403, "certificate_revoked");
}

#[tokio::test]
async fn an_expired_certificate_neither_signs_nor_sends_but_reviews() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let to_sign = siti.send_document("serial", &[as_signer(&budi)]).await;
    let to_review = siti.send_document("serial", &[as_reviewer(&budi), as_signer(&siti)]).await;
    let draft = budi.prepare_draft(&budi.create_draft().await, "serial", &[as_signer(&siti)]).await;

    app.advance_clock(TimeDelta::days(367));

    let budi = app.create_session(&budi).await;
    budi.request_signing_challenge(&[&to_sign]).await.expect_refusal(403, "certificate_expired");
    budi.post_action(&draft, "send", json!({})).await.expect_refusal(403, "certificate_expired");
    budi.approve(&to_review).await.expect_ok();
}

#[tokio::test]
async fn completes_after_an_earlier_signer_has_revoked_their_certificate() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;
    app.sign(&budi, &document).await;
    app.advance_clock(TimeDelta::hours(1));
    budi.post("/certificate/revoke", json!({"pin": TEST_PIN, "reason": "superseded"}))
        .await
        .expect_ok();

    app.sign(&wayan, &document).await;

    assert_eq!(siti.verify_download(&document, "signed-file").await["verdict"], "valid");
}

#[tokio::test]
async fn signing_needs_a_signature_image() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    app.execute_sql("UPDATE users SET signature_image = NULL").await.unwrap();

    let response = budi.sign_with_otp(&document, "123456").await;

    response.expect_refusal(422, "signature_image_required");
}

#[tokio::test]
async fn the_stamp_uses_the_signers_time_zone() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let now = app.state.now();
    let late_evening =
        (now + TimeDelta::days(1)).with_time(NaiveTime::from_hms_opt(16, 30, 5).unwrap()).unwrap();
    app.advance_clock(late_evening - now);
    let otp = app.request_signing_otp(&budi, &[&document]).await;

    let body = json!({"sha256": document.0["sha256"], "otp": otp, "timeZone": "Asia/Makassar"});
    let signed = budi.post_action(&document, "sign", body).await.expect_ok();

    let next_day = (late_evening + TimeDelta::days(1)).format("%-d %B %Y").to_string();
    let signer = &signed["recipients"][0];
    assert_eq!(signer["signedDateText"], next_day);
    assert!(signer["signedTimeText"].as_str().unwrap().ends_with(" WITA"));
}

#[tokio::test]
async fn a_storage_failure_leaves_the_step_open_and_the_otp_usable() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;
    let (files, moved_files) =
        (app.data_directory.path().join("files"), app.data_directory.path().join("moved"));
    std::fs::rename(&files, &moved_files).unwrap();

    let failure = budi.sign_with_otp(&document, &otp).await;
    std::fs::rename(&moved_files, &files).unwrap();

    assert_eq!(failure.status, 500);
    assert_eq!(siti.get_document(&document).await["completedStepCount"], 0);
    assert_eq!(budi.sign_with_otp(&document, &otp).await.expect_ok()["state"], "completed");
}
