//! Every document route, for each kind of caller who should get little or nothing from it.

use std::collections::BTreeSet;

use absah_dev::users::TEST_PIN;
use absah_server::http::render_openapi;
use reqwest::Method;
use serde_json::{Value, json};

use super::{Parties, create_parties};
use crate::support::documents::*;
use crate::support::{TestClient, TestResponse, TestUser, create_organisation};

const OK: &str = "ok";
const FORBIDDEN: &str = "action_not_allowed";
const EARLY: &str = "not_your_turn";
const UNVERIFIED: &str = "identity_not_verified";

/// The route, and its result for a signer before their turn and for an unverified signer.
const ROUTES: [(&str, &str, &str); 20] = [
    ("GET /documents/{id}", OK, OK),
    ("GET /documents/{id}/file", OK, UNVERIFIED),
    ("GET /documents/{id}/signed-file", OK, UNVERIFIED),
    ("GET /documents/{id}/audit-certificate", OK, UNVERIFIED),
    ("PATCH /documents/{id}", FORBIDDEN, FORBIDDEN),
    ("DELETE /documents/{id}", FORBIDDEN, FORBIDDEN),
    ("PUT /documents/{id}/file", FORBIDDEN, FORBIDDEN),
    ("PUT /documents/{id}/recipients", FORBIDDEN, FORBIDDEN),
    ("PUT /documents/{id}/fields", FORBIDDEN, FORBIDDEN),
    ("PUT /documents/{id}/deadline", FORBIDDEN, FORBIDDEN),
    ("PATCH /documents/{id}/recipients/{recipientId}", FORBIDDEN, FORBIDDEN),
    ("POST /documents/{id}/send", FORBIDDEN, FORBIDDEN),
    ("POST /documents/{id}/cancel", FORBIDDEN, FORBIDDEN),
    ("POST /documents/{id}/remind", FORBIDDEN, FORBIDDEN),
    ("POST /documents/{id}/duplicate", FORBIDDEN, FORBIDDEN),
    ("POST /documents/{id}/review", FORBIDDEN, FORBIDDEN),
    ("POST /documents/{id}/move", OK, OK),
    ("POST /documents/{id}/decline", EARLY, UNVERIFIED),
    ("POST /documents/{id}/sign", EARLY, UNVERIFIED),
    ("POST /signing-challenges", EARLY, UNVERIFIED),
];

/// The routes that name no document.
const ACCOUNT_ROUTES: [&str; 4] = [
    "GET /documents",
    "POST /documents",
    "GET /recent-recipients",
    "POST /signing-challenges/{id}/resend",
];
const PUBLIC_ROUTES: [&str; 2] = ["GET /invitations/{token}", "GET /status/{token}"];

/// Calls `route` with a request that is valid for every route, so that only access can refuse it.
async fn call_route(
    client: &TestClient,
    route: &str,
    document: &TestDocument,
    account_id: &str,
) -> TestResponse {
    let (method, path) = route.split_once(' ').unwrap();
    let recipient_id = document.0["recipients"][0]["id"].as_str().unwrap();
    let path = path.replace("{id}", document.get_id()).replace("{recipientId}", recipient_id);
    let request = client.build_request(method.parse::<Method>().unwrap(), &path);
    let body = json!({
        "title": "Other", "sequence": "serial", "recipients": [], "fields": [], "deadline": null,
        "contact": "other@example.com", "decision": "approve", "reason": "No", "accountId": account_id,
        "sha256": document.0["sha256"], "otp": "123456", "documentIds": [document.get_id()], "pin": TEST_PIN,
    });
    TestResponse::receive(match route {
        "POST /documents" | "PUT /documents/{id}/file" => {
            request.multipart(create_upload_form("Other", &create_blank_pdf(1)))
        }
        _ if method == "GET" || method == "DELETE" => request,
        _ => request.json(&body),
    })
    .await
}

/// Checks that `client`, who is `user`, gets `expected_codes` from [`ROUTES`] and changes nothing.
async fn check_routes(
    (sender, document): (&TestUser, &TestDocument),
    (client, user): (&TestClient, &TestUser),
    expected_codes: [&str; ROUTES.len()],
) {
    // The first opening is the one change that a recipient may cause.
    client.get(&document.build_path("")).await;
    let document_before = sender.get_document(document).await;
    let account_id = user.personal_account_id.to_string();
    for ((route, ..), expected_code) in ROUTES.into_iter().zip(expected_codes) {
        let response = call_route(client, route, document, &account_id).await;
        let code = if response.status == 200 { json!(OK) } else { response.json()["code"].clone() };
        assert_eq!(code, expected_code, "{route}");
    }
    assert_eq!(sender.get_document(document).await, document_before);
}

#[test]
fn the_tables_cover_every_document_route() {
    let api: Value = serde_json::from_str(&render_openapi().unwrap()).unwrap();

    let mut documented_routes = BTreeSet::new();
    for (path, operations) in api["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if operation["tags"] == json!(["documents"]) {
                documented_routes.insert(format!("{} {path}", method.to_uppercase()));
            }
        }
    }

    let routes =
        ROUTES.map(|(route, ..)| route).into_iter().chain(ACCOUNT_ROUTES).chain(PUBLIC_ROUTES);
    assert_eq!(documented_routes, routes.map(str::to_owned).collect());
}

#[tokio::test]
async fn a_stranger_finds_nothing() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    check_routes((&siti, &document), (&wayan, &wayan), ROUTES.map(|_| "not_found")).await;
}

#[tokio::test]
async fn a_recipient_before_their_turn_can_only_read() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    check_routes((&siti, &document), (&wayan, &wayan), ROUTES.map(|(_, code, _)| code)).await;
}

#[tokio::test]
async fn an_unverified_recipient_can_neither_read_the_file_nor_act() {
    let Parties { app, siti, .. } = create_parties().await;
    let sukarni = app.create_user_with("Sukarni", |user| user.is_verified = false).await;
    let document = siti.send_document("serial", &[as_signer(&sukarni)]).await;

    check_routes((&siti, &document), (&sukarni, &sukarni), ROUTES.map(|(.., code)| code)).await;
}

#[tokio::test]
async fn a_member_of_the_senders_organisation_finds_nothing() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let account_id = create_organisation(&siti, &[&wayan]).await;
    let sender = siti.in_account(&account_id);
    let document = sender.send_document("serial", &[as_signer(&budi)]).await;

    check_routes(
        (&sender, &document),
        (&wayan.in_account(&account_id), &wayan),
        ROUTES.map(|_| "not_found"),
    )
    .await;
}

#[tokio::test]
async fn the_owner_of_another_organisation_finds_nothing() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let sender = siti.in_account(create_organisation(&siti, &[]).await);
    let outsider = wayan.in_account(create_organisation(&wayan, &[&siti, &budi]).await);
    let document = sender.send_document("serial", &[as_signer(&budi)]).await;

    check_routes((&sender, &document), (&outsider, &wayan), ROUTES.map(|_| "not_found")).await;
}

#[tokio::test]
async fn a_caller_without_a_usable_session_or_account_is_refused_everywhere() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    for (client, status, code) in [
        (app.create_anonymous_client(), 401, "unauthenticated"),
        (app.sign_in(&siti.email).await, 403, "session_locked"),
        (wayan.with_account(siti.personal_account_id), 403, "account_access_denied"),
    ] {
        check_routes((&siti, &document), (&client, &siti), ROUTES.map(|_| code)).await;
        for route in ACCOUNT_ROUTES {
            call_route(&client, route, &document, "").await.expect_refusal(status, code);
        }
    }
}
