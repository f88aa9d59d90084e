//! The production senders, against a real SMTP server and a local SMS gateway.

use std::sync::Arc;
use std::time::Duration;

use absah_server::messaging::{GatewaySmsSender, Mail, MailSender, Sms, SmsSender, SmtpMailSender};
use actix_web::web::{Json, Redirect, get, post};
use actix_web::{App, HttpRequest, HttpResponse, HttpServer};
use serde_json::{Value, json};

use crate::support::documents::{TestDocument, as_signer};
use crate::support::{STALLING_ADDRESS, SmtpServer, TestApp, TestUser, find_free_port, wait_until};

fn create_smtp_sender(port: u16) -> SmtpMailSender {
    let from = "Absah <no-reply@absah.example>".parse().unwrap();
    SmtpMailSender::new(&format!("smtp://127.0.0.1:{port}"), from).unwrap()
}

fn create_mail(to: &str) -> Mail {
    Mail { to: to.into(), subject: "Halo".into(), text: "Halo".into(), html: "Halo".into() }
}

async fn start_with_smtp(port: u16) -> TestApp {
    let sender = create_smtp_sender(port);
    TestApp::start_with(|_, dependencies| dependencies.mail_sender = Arc::new(sender)).await
}

async fn send_to_budi(app: &TestApp, title: &str) -> (TestUser, TestDocument) {
    let (siti, budi) = (app.create_user("Siti").await, app.create_user("Budi").await);
    let draft = siti.create_draft().await;
    siti.patch(&draft.build_path(""), json!({"title": title})).await.expect_ok();
    let document = siti.send_draft(&draft, "serial", &[as_signer(&budi)]).await;
    (budi, document)
}

#[tokio::test]
async fn delivers_a_notification_with_text_and_html_parts() {
    let port = find_free_port();
    let mut smtp = SmtpServer::start(port).await;
    let app = start_with_smtp(port).await;

    let (budi, _) = send_to_budi(&app, "Sewa Ruko").await;

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, [budi.email]);
    for expected in
        ["Sewa Ruko", "Content-Type: text/plain", "Content-Type: text/html", "Message-ID: <"]
    {
        assert!(mail.source.contains(expected), "{expected} is missing from {}", mail.source);
    }
}

#[tokio::test]
async fn keeps_a_line_break_in_a_title_out_of_the_headers() {
    let port = find_free_port();
    let mut smtp = SmtpServer::start(port).await;
    let app = start_with_smtp(port).await;

    send_to_budi(&app, "Sewa\r\nX-Injected: yes").await;

    let source = smtp.receive_mail().await.source;
    let (headers, _) = source.split_once("\r\n\r\n").unwrap();
    assert!(!headers.contains("\nX-Injected"), "{headers}");
}

#[tokio::test]
async fn sends_the_document_while_smtp_is_down_and_mails_later() {
    let port = find_free_port();
    let app = start_with_smtp(port).await;
    let (budi, document) = send_to_budi(&app, "Sewa Ruko").await;
    wait_until("delivery has failed", async || {
        app.count_rows("apalis.jobs WHERE status = 'Failed'").await > 0
    })
    .await;

    let mut smtp = SmtpServer::start(port).await;

    assert_eq!(budi.get_document(&document).await["state"], "in_progress");
    assert_eq!(smtp.receive_mail().await.recipients, [budi.email]);
}

#[tokio::test]
async fn sends_the_next_mail_after_the_smtp_server_stalled_on_one() {
    let port = find_free_port();
    let mut smtp = SmtpServer::start(port).await;
    let sender = create_smtp_sender(port).with_timeout(Duration::from_secs(3));
    sender.send_mail(&create_mail(STALLING_ADDRESS)).await.unwrap_err();

    sender.send_mail(&create_mail("budi@example.com")).await.unwrap();

    assert_eq!(smtp.receive_mail().await.recipients, ["budi@example.com"]);
}

/// Starts a gateway whose `/sms` accepts only the expected body with the token `secret`, and whose
/// `/moved` redirects to a page.
fn start_gateway() -> url::Url {
    async fn receive_sms(request: HttpRequest, body: Json<Value>) -> HttpResponse {
        let is_authorized =
            request.headers().get("authorization").is_some_and(|value| value == "Bearer secret");
        if is_authorized && *body == json!({"to": "+6281234567890", "text": "Halo"}) {
            HttpResponse::Accepted().finish()
        } else {
            HttpResponse::Forbidden().finish()
        }
    }
    let create_app = || {
        App::new()
            .route("/sms", post().to(receive_sms))
            .route("/page", get().to(HttpResponse::Ok))
            .service(Redirect::new("/moved", "/page").see_other())
    };
    let server = HttpServer::new(create_app).workers(1).disable_signals();
    let server = server.bind("127.0.0.1:0").unwrap();
    let url = format!("http://{}", server.addrs()[0]).parse().unwrap();
    tokio::spawn(server.run());
    url
}

async fn send_sms(path: &str, token: &str) -> anyhow::Result<()> {
    let sender =
        GatewaySmsSender::new(start_gateway().join(path)?, Some(token.to_owned())).unwrap();
    sender.send_sms(&Sms { to: "+6281234567890".to_owned(), text: "Halo".to_owned() }).await
}

#[tokio::test]
async fn posts_an_sms_to_the_gateway_with_its_token() {
    assert!(send_sms("/sms", "secret").await.is_ok());
}

#[tokio::test]
async fn fails_when_the_gateway_refuses_an_sms() {
    assert!(send_sms("/sms", "other").await.is_err());
}

#[tokio::test]
async fn fails_when_the_gateway_redirects() {
    assert!(send_sms("/moved", "secret").await.is_err());
}
