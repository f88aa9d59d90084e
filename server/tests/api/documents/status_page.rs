use serde_json::json;

use super::{Parties, create_parties};
use crate::support::TestApp;
use crate::support::documents::*;

fn get_status_path<'a>(app: &TestApp, document: &'a TestDocument) -> &'a str {
    document.0["statusUrl"].as_str().unwrap().strip_prefix(&app.base_url).unwrap()
}

#[tokio::test]
async fn shows_who_has_signed_and_nothing_that_identifies_the_document() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("parallel", &[as_signer(&budi), as_signer(&wayan)]).await;
    let signed = app.sign(&budi, &document).await;
    wayan.get_document(&document).await;

    let page = app.create_anonymous_client().get(get_status_path(&app, &document)).await.text();

    let time_text = signed["recipients"][0]["signedTimeText"].as_str().unwrap();
    for expected in
        ["In progress", "1 of 2 signed", "Budi Santoso", time_text, "Signer 2", "/app/verify"]
    {
        assert!(page.contains(expected), "{expected}");
    }
    for secret in [DOCUMENT_TITLE, document.get_id(), "Wayan", "Siti", "@example.com"] {
        assert!(!page.contains(secret), "{secret}");
    }
}

#[tokio::test]
async fn asks_search_engines_not_to_index_it() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    let response = app.create_anonymous_client().get(get_status_path(&app, &document)).await;

    assert_eq!(response.headers["x-robots-tag"], "noindex, nofollow");
}

#[tokio::test]
async fn follows_the_browsers_language_unless_the_link_names_one() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let (browser, path) =
        (app.create_anonymous_client().with_language("id"), get_status_path(&app, &document));

    assert!(browser.get(path).await.text().contains("Sedang berjalan"));
    assert!(browser.get(&format!("{path}?lang=en")).await.text().contains("In progress"));
}

#[tokio::test]
async fn shows_a_name_as_text() {
    let Parties { app, siti, .. } = create_parties().await;
    let signer = app.create_user("Nur <b>Aini</b>").await;
    let document = siti.send_document("serial", &[as_signer(&signer)]).await;
    app.sign(&signer, &document).await;

    let page = app.create_anonymous_client().get(get_status_path(&app, &document)).await.text();

    assert!(page.contains("Nur &#60;b&#62;Aini"));
}

#[tokio::test]
async fn the_page_of_a_returned_run_stays_returned_after_the_next_is_sent() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("parallel", &[as_signer(&budi), as_reviewer(&wayan)]).await;
    wayan.return_document(&document).await.expect_ok();

    siti.post_action(&document, "send", json!({})).await.expect_ok();

    let page = app.create_anonymous_client().get(get_status_path(&app, &document)).await.text();
    assert!(page.contains("Returned for changes") && !page.contains(RETURN_NOTE));
}

#[tokio::test]
async fn explains_an_unknown_token() {
    let app = TestApp::start().await;

    for token in ["0123456789abcdef0123456789abcdef", "%00"] {
        let response = app.create_anonymous_client().get(&format!("/status/{token}")).await;

        assert_eq!(response.status, 404);
        assert!(response.text().contains("find this record"), "{}", response.text());
    }
}
