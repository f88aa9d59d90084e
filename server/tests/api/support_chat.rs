use serde_json::json;
use uuid::Uuid;

use crate::support::documents::pluck;
use crate::support::{TestApp, TestUser};

async fn send_message(user: &TestUser, body: &str) {
    user.post("/support/messages", json!({"body": body})).await.expect_ok();
}

async fn send_reply(staff: &TestUser, user: &TestUser) {
    let path = format!("/staff/conversations/{}/messages", user.id);
    staff.post(&path, json!({"body": "Baik, kami periksa."})).await.expect_ok();
}

#[tokio::test]
async fn shows_staff_each_conversation_with_its_unread_count() {
    let app = TestApp::start().await;
    let (budi, staff) = (app.create_user("Budi").await, app.create_staff().await);
    send_message(&budi, "Halo").await;
    send_message(&budi, "Tolong").await;

    let conversations = staff.get("/staff/conversations").await.expect_ok();

    let conversation = &conversations[0];
    assert_eq!(
        json!([
            conversation["userName"],
            conversation["lastMessage"]["body"],
            conversation["unreadCount"],
            conversations[1]
        ]),
        json!(["Budi", "Tolong", 2, null])
    );
}

#[tokio::test]
async fn lists_an_unanswered_conversation_before_a_newer_answered_one() {
    let app = TestApp::start().await;
    let (budi, dewi) = (app.create_user("Budi").await, app.create_user("Dewi").await);
    let staff = app.create_staff().await;
    send_message(&budi, "Halo").await;
    send_message(&dewi, "Halo").await;
    send_reply(&staff, &dewi).await;

    let conversations = staff.get("/staff/conversations").await.expect_ok();

    assert_eq!(pluck(&conversations, "userName"), json!(["Budi", "Dewi"]));
}

#[tokio::test]
async fn lists_a_conversation_once_when_its_messages_have_the_same_time() {
    let app = TestApp::start().await;
    let (budi, staff) = (app.create_user("Budi").await, app.create_staff().await);
    send_message(&budi, "Halo").await;
    send_message(&budi, "Tolong").await;
    app.execute_sql("UPDATE support_messages SET created_at = now()").await.unwrap();

    let conversations = staff.get("/staff/conversations").await.expect_ok();

    assert_eq!(pluck(&conversations, "userName"), json!(["Budi"]));
}

#[tokio::test]
async fn refuses_a_reply_to_a_user_without_a_conversation() {
    let app = TestApp::start().await;
    let (budi, staff) = (app.create_user("Budi").await, app.create_staff().await);
    let path = format!("/staff/conversations/{}/messages", budi.id);

    let response = staff.post(&path, json!({"body": "Halo"})).await;

    response.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn mails_the_support_mailbox_once_for_a_run_of_unread_messages() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    send_message(&budi, "Halo").await;
    send_message(&budi, "Tolong").await;

    assert_eq!(app.list_messages(app.state.config.support_email.as_ref()).await.len(), 1);
}

#[tokio::test]
async fn counts_a_reply_as_unread_until_it_is_marked() {
    let app = TestApp::start().await;
    let (budi, staff) = (app.create_user("Budi").await, app.create_staff().await);
    send_message(&budi, "Halo").await;
    send_reply(&staff, &budi).await;
    assert_eq!(budi.get("/me").await.expect_ok()["unreadSupportMessageCount"], 1);

    budi.post("/support/messages/read", json!({})).await.expect_ok();

    assert_eq!(budi.get("/me").await.expect_ok()["unreadSupportMessageCount"], 0);
}

#[tokio::test]
async fn stores_a_retried_message_once() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let body = json!({"body": "Halo", "messageId": Uuid::new_v4()});

    budi.post("/support/messages", body.clone()).await.expect_ok();
    budi.post("/support/messages", body).await.expect_ok();

    assert_eq!(budi.get("/support/messages").await.expect_ok().as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn does_not_return_the_message_of_another_user_for_its_id() {
    let app = TestApp::start().await;
    let (budi, dewi) = (app.create_user("Budi").await, app.create_user("Dewi").await);
    let body = json!({"body": "Halo", "messageId": Uuid::new_v4()});
    budi.post("/support/messages", body.clone()).await.expect_ok();

    dewi.post("/support/messages", body).await.expect_refusal(422, "invalid_request");
}

#[tokio::test]
async fn refuses_the_inbox_to_someone_who_is_not_staff() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    budi.get("/staff/conversations").await.expect_refusal(403, "staff_required");
}
