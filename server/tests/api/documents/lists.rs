use serde_json::{Value, json};
use uuid::Uuid;

use super::{Parties, create_parties};
use crate::support::documents::*;
use crate::support::{LiveSocket, TestClient};

async fn search_titles(client: &TestClient, query: &str) -> Value {
    let query: String = url::form_urlencoded::byte_serialize(query.as_bytes()).collect();
    pluck(&client.list_documents(&format!("query={query}")).await["items"], "title")
}

#[tokio::test]
async fn counts_the_documents_under_each_filter() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    siti.create_draft().await;
    siti.create_draft().await;
    budi.send_document("serial", &[as_signer(&siti)]).await;
    siti.send_document("serial", &[as_signer(&budi)]).await;
    app.sign(&budi, &siti.send_document("serial", &[as_signer(&budi)]).await).await;

    let list = siti.list_documents("filter=declined").await;

    let expected =
        json!({"needAction": 1, "waiting": 1, "completed": 1, "drafts": 2, "declined": 0});
    assert_eq!(list["filterCounts"], expected);
    assert_eq!(list["items"], json!([]));
}

#[tokio::test]
async fn an_item_shows_the_sender_and_the_progress() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_reviewer(&wayan)]).await;
    let signed = app.sign(&budi, &document).await;

    let list = wayan.list_documents("filter=need_action").await;

    let expected = json!({
        "id": document.get_id(), "title": DOCUMENT_TITLE, "senderName": "Siti Rahmawati",
        "isSender": false, "state": "in_progress", "displayStatus": "your_turn_to_review",
        "completedStepCount": 1, "totalStepCount": 2, "deadline": null, "updatedAt": signed["updatedAt"],
    });
    assert_eq!(list["items"], json!([expected]));
}

#[tokio::test]
async fn pages_through_documents_with_equal_times_without_gaps_or_repeats() {
    let Parties { app, siti, .. } = create_parties().await;
    let original = siti.create_draft().await;
    let mut expected_ids = vec![original.0["id"].clone()];
    for _ in 0..34 {
        expected_ids.push(
            siti.post_action(&original, "duplicate", json!({})).await.expect_ok()["id"].clone(),
        );
    }
    app.execute_sql("UPDATE list_entries SET updated_at = '2027-01-10T00:00:00Z'").await.unwrap();

    let first_page = siti.list_documents("filter=drafts").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = siti.list_documents(&format!("filter=drafts&cursor={cursor}")).await;

    expected_ids.sort_by_key(|id| std::cmp::Reverse(id.to_string()));
    assert_eq!(pluck(&first_page["items"], "id"), json!(expected_ids[..30]));
    assert_eq!(pluck(&second_page["items"], "id"), json!(expected_ids[30..]));
    assert_eq!(second_page["nextCursor"], json!(null));
}

#[tokio::test]
async fn lists_the_most_recently_updated_document_first() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let (older, newer) = (siti.create_draft().await, siti.create_draft().await);

    siti.patch(&older.build_path(""), json!({"title": "Renamed"})).await.expect_ok();

    assert_eq!(
        pluck(&siti.list_documents("").await["items"], "id"),
        json!([older.get_id(), newer.get_id()])
    );
}

#[tokio::test]
async fn refuses_a_malformed_cursor() {
    let Parties { app: _app, siti, .. } = create_parties().await;

    for cursor in ["abc", "-999999999999999999_00000000-0000-0000-0000-000000000000"] {
        siti.get(&format!("/documents?cursor={cursor}"))
            .await
            .expect_refusal(422, "invalid_request");
    }
}

#[tokio::test]
async fn searches_titles_as_plain_text() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    for title in ["Diskon 100% a_b\\c", "Sewa Nguyễn Thị Ánh 🏠"] {
        siti.upload(title, &create_blank_pdf(1)).await.expect_ok();
    }

    for query in ["%", "_", "\\", "DISKON\u{0}"] {
        assert_eq!(search_titles(&siti, query).await, json!(["Diskon 100% a_b\\c"]), "{query}");
    }
    for query in ["anh  nguyen", "🏠"] {
        assert_eq!(search_titles(&siti, query).await, json!(["Sewa Nguyễn Thị Ánh 🏠"]), "{query}");
    }
}

#[tokio::test]
async fn searches_documents_with_many_recipients_in_order_with_the_others() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let recipients: Vec<_> = (0..50)
        .map(|index| json!({"contact": format!("{}@sewa.example", Uuid::from_u128(index)), "role": "signer"}))
        .collect();
    siti.upload("Sewa lama", &create_blank_pdf(1)).await.expect_ok();
    let draft = siti.create_draft().await;
    let body = json!({"sequence": "serial", "recipients": recipients});
    siti.put(&draft.build_path("/recipients"), body).await.expect_ok();
    siti.upload("Sewa baru", &create_blank_pdf(1)).await.expect_ok();

    let titles = search_titles(&siti, "sewa").await;

    assert_eq!(titles, json!(["Sewa baru", DOCUMENT_TITLE, "Sewa lama"]));
}

#[tokio::test]
async fn searches_by_person() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let recipients = [as_signer(&budi), ("+6281234567890".into(), "signer")];
    budi.get_document(&siti.send_document("serial", &recipients).await).await;
    siti.upload("Other", &create_blank_pdf(1)).await.expect_ok();

    for (user, query) in
        [(&siti, "santoso"), (&siti, "budi@"), (&siti, "0812 3456"), (&budi, "rahma")]
    {
        assert_eq!(search_titles(user, query).await, json!([DOCUMENT_TITLE]), "{query}");
    }
}

#[tokio::test]
async fn an_unverified_recipient_searches_only_the_title_and_the_sender() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let sukarni = app.create_user_with("Sukarni", |user| user.is_verified = false).await;

    siti.send_document("serial", &[as_signer(&budi), as_signer(&sukarni)]).await;

    assert_eq!(search_titles(&sukarni, "lease rahma").await, json!([DOCUMENT_TITLE]));
    assert_eq!(search_titles(&sukarni, "budi@").await, json!([]));
}

#[tokio::test]
async fn recent_recipients_are_newest_first_and_named_once_they_have_opened_a_document() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    budi.get_document(&siti.send_document("serial", &[as_signer(&budi), as_signer(&siti)]).await)
        .await;
    siti.send_document("serial", &[as_signer(&wayan)]).await;

    let recipients = siti.get("/recent-recipients").await.expect_ok();

    let expected = json!([{"contact": wayan.email, "name": null}, {"contact": budi.email, "name": "Budi Santoso"}]);
    assert_eq!(recipients, expected);
}

#[tokio::test]
async fn a_new_draft_names_a_recipient_who_has_opened_an_earlier_document() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    budi.get_document(&siti.send_document("serial", &[as_signer(&budi)]).await).await;

    let recipients = [as_signer(&siti), as_signer(&budi), as_signer(&wayan)];
    let draft =
        siti.set_recipients(&siti.create_draft().await, "serial", &recipients).await.expect_ok();

    assert_eq!(
        pluck(&draft["recipients"], "name"),
        json!(["Siti Rahmawati", "Budi Santoso", null])
    );
    assert_eq!(pluck(&draft["recipients"], "isMe"), json!([true, false, false]));
}

#[tokio::test]
async fn a_recipients_socket_hears_of_a_sent_document_but_not_of_a_draft() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let mut socket = LiveSocket::connect(&app, &budi).await.unwrap();

    siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    assert_eq!(socket.wait_for_event("document").await["documentId"], document.get_id());
}

#[tokio::test]
async fn a_recent_recipient_loses_their_name_when_they_give_up_the_contact() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    budi.get_document(&siti.send_document("serial", &[as_signer(&budi)]).await).await;

    app.execute_sql("DELETE FROM contacts WHERE value = 'budi@example.com'").await.unwrap();

    let recipients = siti.get("/recent-recipients").await.expect_ok();
    assert_eq!(recipients, json!([{"contact": budi.email, "name": null}]));
}
