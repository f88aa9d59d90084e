//! Recipients who are not registered, their notifications, and corrected contacts.

use absah_server::localization::Locale;
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::TestApp;
use crate::support::documents::*;

const INVITED_EMAIL: &str = "dewi@example.com";

fn invite_signer() -> [TestRecipient; 1] {
    [(INVITED_EMAIL.to_owned(), "signer")]
}

/// Returns the API path for the invitation link in the newest message to `contact`.
async fn read_invitation_path(app: &TestApp, contact: &str) -> String {
    let body = &app.list_messages(contact).await[0].body;
    let link = body.split_whitespace().find(|word| word.starts_with(&app.base_url)).unwrap();
    link.split_once("/app").unwrap().1.to_owned()
}

#[tokio::test]
async fn an_invitation_says_that_an_id_card_is_needed() {
    let Parties { app, siti, .. } = create_parties().await;
    let recipients = [(INVITED_EMAIL.into(), "signer"), ("081234567890".into(), "reviewer")];

    siti.send_document("parallel", &recipients).await;

    for contact in [INVITED_EMAIL, "+6281234567890"] {
        let body = &app.list_messages(contact).await[0].body;
        assert!(
            body.contains("Indonesian ID card") && body.contains("/app/invitations/"),
            "{body}"
        );
    }
}

#[tokio::test]
async fn the_link_alone_grants_nothing() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    siti.send_document("serial", &invite_signer()).await;
    let path = read_invitation_path(&app, INVITED_EMAIL).await;

    let invitations = [app.create_anonymous_client().get(&path).await, budi.get(&path).await];

    let expected = json!({
        "senderName": "Siti Rahmawati", "maskedContact": "d•••@example.com", "channel": "email",
        "documentId": null, "accountId": null,
    });
    assert_eq!(invitations.map(|response| response.expect_ok()), [expected.clone(), expected]);
}

#[tokio::test]
async fn an_invitee_who_registers_reaches_the_document_and_signs() {
    let Parties { app, siti, .. } = create_parties().await;
    let document = siti.send_document("serial", &invite_signer()).await;
    let path = read_invitation_path(&app, INVITED_EMAIL).await;

    let dewi = app.create_user("Dewi Lestari").await;

    let invitation = dewi.get(&path).await.expect_ok();
    assert_eq!(invitation["documentId"], document.get_id());
    assert_eq!(invitation["accountId"], dewi.personal_account_id.to_string());
    assert_eq!(dewi.list_statuses("need_action").await, json!(["your_turn_to_sign"]));
    assert_eq!(app.sign(&dewi, &document).await["state"], "completed");
}

#[tokio::test]
async fn an_unverified_recipient_sees_the_title_and_sender_only() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let sukarni = app.create_user_with("Sukarni", |user| user.is_verified = false).await;
    let document = siti.send_document("parallel", &[as_signer(&budi), as_signer(&sukarni)]).await;

    let view = sukarni.get_document(&document).await;

    assert_eq!(
        (&view["title"], &view["senderName"]),
        (&json!(DOCUMENT_TITLE), &json!("Siti Rahmawati"))
    );
    assert_eq!(pluck(&view["recipients"], "contact"), json!([sukarni.email]));
    for key in ["pages", "fields", "auditEvents"] {
        assert_eq!(view[key], json!([]), "{key}");
    }
    assert_eq!(siti.get_document(&document).await["recipients"][1]["openedAt"], json!(null));
}

#[tokio::test]
async fn a_registered_recipient_looks_like_an_unknown_one_until_they_open_the_document() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let recipients = [as_signer(&budi), (INVITED_EMAIL.into(), "signer")];
    let document = siti.send_document("parallel", &recipients).await;
    let [registered, unknown] = [0, 1].map(|index| {
        let mut recipient = document.0["recipients"][index].as_object().unwrap().clone();
        recipient.retain(|key, _| !["id", "contact", "order"].contains(&key.as_str()));
        recipient
    });
    assert_eq!(registered, unknown);
    assert_eq!(siti.list_documents("query=santoso").await["items"], json!([]));

    budi.get_document(&document).await;

    assert_eq!(
        pluck(&siti.get_document(&document).await["recipients"], "name"),
        json!(["Budi Santoso", null])
    );
}

#[tokio::test]
async fn a_notification_is_in_the_recipients_language() {
    let Parties { app, siti, .. } = create_parties().await;
    let dewi = app.create_user_with("Dewi Lestari", |user| user.locale = Locale::Id).await;

    siti.send_document("serial", &[as_reviewer(&dewi), as_signer(&siti)]).await;

    let subjects = app.list_document_subjects(&dewi.email).await;
    assert_eq!(subjects, ["Siti Rahmawati meminta Anda meninjau “Lease 2027”"]);
}

#[tokio::test]
async fn a_user_who_was_added_by_phone_is_notified_by_mail_with_a_link_to_the_document() {
    let Parties { app, siti, .. } = create_parties().await;
    let dewi =
        app.create_user_with("Dewi Lestari", |user| user.phone = Some("081234567890".into())).await;

    let document = siti.send_document("serial", &[("081234567890".into(), "signer")]).await;

    let link =
        format!("/app/documents/{}?accountId={}", document.get_id(), dewi.personal_account_id);
    assert!(app.list_messages(&dewi.email).await[0].body.contains(&link));
    assert!(app.list_document_subjects("+6281234567890").await.is_empty());
}

#[tokio::test]
async fn a_user_without_an_email_address_is_notified_by_sms() {
    let Parties { app, siti, .. } = create_parties().await;
    app.create_user_with("Dewi Lestari", |user| user.phone = Some("081234567890".into())).await;
    app.execute_sql("DELETE FROM contacts WHERE value = 'dewi@example.com'").await.unwrap();

    siti.send_document("serial", &[("081234567890".into(), "signer")]).await;

    let sms = &app.list_messages("+6281234567890").await[0].body;
    assert!(
        sms.starts_with("Absah: Siti Rahmawati asks you to sign \"Lease 2027\". http"),
        "{sms}"
    );
}

#[tokio::test]
async fn a_corrected_contact_takes_over_the_step() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    budi.get_document(&document).await;

    let body = json!({"contact": " Wayan@Example.com "});
    let corrected = siti.patch(&document.build_recipient_path(0), body).await.expect_ok();

    assert_eq!(corrected["recipients"][0]["name"], json!(null));
    assert_eq!(corrected["auditEvents"][0]["note"], "budi@example.com → wayan@example.com");
    budi.get(&document.build_path("")).await.expect_refusal(404, "not_found");
    assert_eq!(budi.list_documents("").await["items"], json!([]));
    assert_eq!(app.list_document_subjects(&wayan.email).await.len(), 1);
    assert_eq!(app.sign(&wayan, &document).await["state"], "completed");
}

#[tokio::test]
async fn correcting_a_mistyped_contact_ends_its_link_and_forgets_it() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &invite_signer()).await;
    let path = read_invitation_path(&app, INVITED_EMAIL).await;

    siti.patch(&document.build_recipient_path(0), json!({"contact": budi.email})).await.expect_ok();

    app.create_anonymous_client().get(&path).await.expect_refusal(404, "not_found");
    assert_eq!(
        pluck(&siti.get("/recent-recipients").await.expect_ok(), "contact"),
        json!([budi.email])
    );
}

#[tokio::test]
async fn refuses_to_correct_a_recipient_who_has_acted() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_reviewer(&budi), as_signer(&wayan)]).await;
    budi.approve(&document).await.expect_ok();

    let response =
        siti.patch(&document.build_recipient_path(0), json!({"contact": INVITED_EMAIL})).await;

    response.expect_refusal(409, "recipient_already_acted");
}

#[tokio::test]
async fn refuses_to_correct_a_contact_to_that_of_another_recipient() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    let response =
        siti.patch(&document.build_recipient_path(0), json!({"contact": wayan.email})).await;

    response.expect_refusal(422, "duplicate_recipient");
}

#[tokio::test]
async fn limits_corrections_to_60_an_hour() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let path = siti.send_document("serial", &invite_signer()).await.build_recipient_path(0);
    let correct = async |number| {
        siti.patch(&path, json!({"contact": format!("p{number}@example.com")})).await
    };
    for number in 1..=60 {
        correct(number).await.expect_ok();
    }

    let response = correct(61).await;

    response.expect_refusal(429, "too_many_requests");
}

#[tokio::test]
async fn limits_a_sender_to_1000_recipients_an_hour() {
    let Parties { app, siti, .. } = create_parties().await;
    siti.send_document("serial", &invite_signer()).await;
    let fill_limit = "UPDATE rate_limits SET request_count = 999 WHERE key LIKE 'recipient %'";
    app.execute_sql(fill_limit).await.unwrap();
    let recipients = ["a", "b"].map(|name| (format!("{name}@example.com"), "signer"));
    let draft = siti.prepare_draft(&siti.create_draft().await, "parallel", &recipients).await;

    let response = siti.post_action(&draft, "send", json!({})).await;

    response.expect_refusal(429, "too_many_requests");
}
