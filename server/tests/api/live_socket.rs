use serde_json::json;

use crate::support::{LiveSocket, TestApp};

#[tokio::test]
async fn delivers_an_event_to_its_user() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let mut socket = LiveSocket::connect(&app, &budi).await.unwrap();

    budi.post("/accounts", json!({"name": "PT Kopi"})).await.expect_ok();

    assert_eq!(socket.wait_for_event("accounts").await, json!({"type": "accounts"}));
}

#[tokio::test]
async fn refuses_a_locked_session() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let locked = app.sign_in(&budi.email).await;

    let error = LiveSocket::connect(&app, &locked).await.err().unwrap();

    assert!(error.to_string().contains("403"), "{error}");
}

#[tokio::test]
async fn asks_for_a_resync_after_the_database_connection_is_cut() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let mut socket = LiveSocket::connect(&app, &budi).await.unwrap();

    app.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query = 'LISTEN absah_live'",
    )
    .await
    .unwrap();

    assert_eq!(socket.wait_for_event("resync").await, json!({"type": "resync"}));
}
