//! Reminders and deadlines.

use chrono::TimeDelta;
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::documents::*;
use crate::support::{TestApp, TestResponse, TestUser};

async fn count_reminders(app: &TestApp, user: &TestUser) -> usize {
    let subjects = app.list_document_subjects(&user.email).await;
    subjects.iter().filter(|subject| subject.starts_with("Reminder")).count()
}

async fn set_deadline(
    parties: &Parties,
    document: &TestDocument,
    delay: TimeDelta,
) -> TestResponse {
    let body = json!({"deadline": parties.app.state.now() + delay});
    parties.siti.put(&document.build_path("/deadline"), body).await
}

/// Sends a document to Budi with a deadline in two days.
async fn send_with_deadline(parties: &Parties) -> TestDocument {
    let draft = parties.siti.create_draft().await;
    set_deadline(parties, &draft, TimeDelta::days(2)).await.expect_ok();
    parties.siti.send_draft(&draft, "serial", &[as_signer(&parties.budi)]).await
}

#[tokio::test]
async fn a_reminder_goes_only_to_those_whose_turn_it_is() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    siti.post_action(&document, "remind", json!({})).await.expect_ok();

    assert_eq!((count_reminders(&app, &budi).await, count_reminders(&app, &wayan).await), (1, 0));
}

#[tokio::test]
async fn the_sender_can_remind_once_in_24_hours() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let reminded = siti.post_action(&document, "remind", json!({})).await.expect_ok();

    app.advance_clock(TimeDelta::hours(23));
    let early_response = siti.post_action(&document, "remind", json!({})).await;
    app.advance_clock(TimeDelta::hours(1));
    let late_response = siti.post_action(&document, "remind", json!({})).await;

    assert_eq!(reminded["allowedActions"]["remind"]["reasonCode"], "reminded_recently");
    early_response.expect_refusal(429, "reminded_recently");
    late_response.expect_ok();
}

#[tokio::test]
async fn automatic_reminders_come_after_3_7_and_14_days_and_then_stop() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    siti.send_document("serial", &[as_signer(&budi)]).await;

    let mut counts = Vec::new();
    for day_count in [2, 1, 3, 1, 7, 60] {
        app.advance_clock(TimeDelta::days(day_count));
        counts.push(count_reminders(&app, &budi).await);
    }

    assert_eq!(counts, [0, 1, 1, 2, 3, 3]);
}

#[tokio::test]
async fn automatic_reminders_stop_when_the_document_ends() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    siti.post_action(&document, "cancel", json!({})).await.expect_ok();

    app.advance_clock(TimeDelta::days(20));

    assert_eq!(count_reminders(&app, &budi).await, 0);
}

#[tokio::test]
async fn a_request_states_its_deadline() {
    let parties = create_parties().await;

    send_with_deadline(&parties).await;

    let mail = &parties.app.list_messages(&parties.budi.email).await[0];
    assert!(mail.body.contains("The deadline is ") && mail.body.contains(" WIB."), "{}", mail.body);
}

#[tokio::test]
async fn a_document_is_cancelled_at_its_deadline() {
    let parties = create_parties().await;
    let Parties { app, siti, budi, .. } = &parties;
    let document = send_with_deadline(&parties).await;

    app.advance_clock(TimeDelta::days(2));

    assert_eq!(
        app.list_document_subjects(&siti.email).await,
        ["“Lease 2027” has passed its deadline"]
    );
    assert_eq!(budi.list_statuses("declined").await, json!(["expired"]));
    let expired = siti.get_document(&document).await;
    assert_eq!(
        (&expired["state"], &expired["auditEvents"][0]["action"]),
        (&json!("cancelled"), &json!("expired"))
    );
}

#[tokio::test]
async fn nobody_signs_after_the_deadline_even_with_a_valid_otp() {
    let parties = create_parties().await;
    let Parties { app, budi, .. } = &parties;
    let document = send_with_deadline(&parties).await;
    app.advance_clock(TimeDelta::days(2) - TimeDelta::minutes(2));
    let otp = app.request_signing_otp(budi, &[&document]).await;
    app.advance_clock(TimeDelta::minutes(2));

    let response = budi.sign_with_otp(&document, &otp).await;

    response.expect_refusal(409, "document_closed");
}

#[tokio::test]
async fn only_the_sender_is_offered_a_change_of_the_deadline() {
    let parties = create_parties().await;
    let document = send_with_deadline(&parties).await;

    let sender_view = parties.siti.get_document(&document).await;
    let recipient_view = parties.budi.get_document(&document).await;

    assert_eq!(sender_view["allowedActions"]["setDeadline"]["isAllowed"], true);
    assert_eq!(recipient_view["allowedActions"]["setDeadline"], json!(null));
}

#[tokio::test]
async fn a_cleared_deadline_does_not_expire() {
    let parties = create_parties().await;
    let Parties { app, siti, .. } = &parties;
    let document = send_with_deadline(&parties).await;

    siti.put(&document.build_path("/deadline"), json!({"deadline": null})).await.expect_ok();

    app.advance_clock(TimeDelta::days(3));
    app.wait_for_jobs().await;
    assert_eq!(siti.get_document(&document).await["state"], "in_progress");
}

#[tokio::test]
async fn refuses_a_deadline_in_the_past() {
    let parties = create_parties().await;
    let draft = parties.siti.create_draft().await;

    let response = set_deadline(&parties, &draft, TimeDelta::minutes(-1)).await;

    response.expect_refusal(422, "deadline_in_past");
}

#[tokio::test]
async fn refuses_to_send_a_draft_whose_deadline_has_passed() {
    let parties = create_parties().await;
    let Parties { app, siti, budi, .. } = &parties;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(budi)]).await;
    set_deadline(&parties, &draft, TimeDelta::days(1)).await.expect_ok();
    app.advance_clock(TimeDelta::days(2));

    let response = siti.post_action(&draft, "send", json!({})).await;

    response.expect_refusal(422, "deadline_in_past");
}
