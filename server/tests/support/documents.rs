//! Takes documents through the workflow over HTTP.

use absah_dev::users::TEST_PIN;
use aws_lc_rs::digest::{SHA256, digest};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use super::pdf::{build_pdf, format_stream};
use super::{TestApp, TestClient, TestResponse, TestUser};

pub const DOCUMENT_TITLE: &str = "Lease 2027";
pub const RETURN_NOTE: &str = "Wrong date on page 2";

/// A recipient's contact and role.
pub type TestRecipient = (String, &'static str);

pub fn as_signer(user: &TestUser) -> TestRecipient {
    (user.email.clone(), "signer")
}

pub fn as_reviewer(user: &TestUser) -> TestRecipient {
    (user.email.clone(), "reviewer")
}

pub fn create_blank_pdf(page_count: usize) -> Vec<u8> {
    let kids: String = (3..page_count + 3).map(|number| format!("{number} 0 R ")).collect();
    let tree = format!("<</Type/Pages/Count {page_count}/Kids[{kids}]/MediaBox[0 0 595 842]>>");
    let mut bodies = vec!["<</Type/Catalog/Pages 2 0 R>>", &tree];
    bodies.resize(page_count + 2, "<</Type/Page/Parent 2 0 R/Resources<<>>>>");
    build_pdf(&bodies)
}

/// Returns a PDF of about `size_bytes`, divided among the content streams of its pages.
pub fn create_padded_pdf(page_count: usize, size_bytes: usize) -> Vec<u8> {
    let numbers = (0..page_count).map(|index| 3 + 2 * index);
    let kids: String = numbers.clone().map(|number| format!("{number} 0 R ")).collect();
    let mut bodies = vec![
        "<</Type/Catalog/Pages 2 0 R>>".to_owned(),
        format!("<</Type/Pages/Count {page_count}/Kids[{kids}]/MediaBox[0 0 595 842]>>"),
    ];
    for number in numbers {
        bodies
            .push(format!("<</Type/Page/Parent 2 0 R/Resources<<>>/Contents {} 0 R>>", number + 1));
        bodies.push(format_stream("", &"q Q\n".repeat(size_bytes / page_count / 4)));
    }
    build_pdf(&bodies.iter().map(String::as_str).collect::<Vec<_>>())
}

pub fn compute_sha256(bytes: &[u8]) -> String {
    hex::encode(digest(&SHA256, bytes))
}

pub fn create_upload_form(title: &str, bytes: &[u8]) -> Form {
    Form::new()
        .text("title", title.to_owned())
        .text("sha256", compute_sha256(bytes))
        .part("file", Part::bytes(bytes.to_vec()).file_name("upload"))
}

/// Returns the request body of a signature field on `page`.
pub fn create_field(recipient: &Value, page: u32) -> Value {
    json!({
        "recipientId": recipient["id"], "type": "signature", "page": page,
        "x": 0.1, "y": 0.04 * recipient["order"].as_f64().unwrap().min(20.0), "w": 0.35, "h": 0.08,
    })
}

/// Returns the value of `key` in each object of the array `items`.
pub fn pluck(items: &Value, key: &str) -> Value {
    items.as_array().unwrap().iter().map(|item| item[key].clone()).collect()
}

/// A document as a response gave it.
#[derive(Clone)]
pub struct TestDocument(pub Value);

impl TestDocument {
    pub fn get_id(&self) -> &str {
        self.0["id"].as_str().unwrap()
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/documents/{}{suffix}", self.get_id())
    }

    pub fn build_recipient_path(&self, index: usize) -> String {
        self.build_path(&format!(
            "/recipients/{}",
            self.0["recipients"][index]["id"].as_str().unwrap()
        ))
    }
}

impl TestClient {
    pub async fn upload(&self, title: &str, bytes: &[u8]) -> TestResponse {
        self.post_form("/documents", create_upload_form(title, bytes)).await
    }

    /// Uploads a PDF of two pages.
    pub async fn create_draft(&self) -> TestDocument {
        TestDocument(self.upload(DOCUMENT_TITLE, &create_blank_pdf(2)).await.expect_ok())
    }

    pub async fn replace_file(&self, document: &TestDocument, bytes: &[u8]) -> TestResponse {
        let request = self.build_request(Method::PUT, &document.build_path("/file"));
        TestResponse::receive(request.multipart(create_upload_form("", bytes))).await
    }

    pub async fn set_recipients(
        &self,
        document: &TestDocument,
        sequence: &str,
        recipients: &[TestRecipient],
    ) -> TestResponse {
        let recipients: Vec<Value> = recipients
            .iter()
            .map(|(contact, role)| json!({"contact": contact, "role": role}))
            .collect();
        let body = json!({"sequence": sequence, "recipients": recipients});
        self.put(&document.build_path("/recipients"), body).await
    }

    pub async fn set_fields(&self, document: &TestDocument, fields: &[Value]) -> TestResponse {
        self.put(&document.build_path("/fields"), json!({"fields": fields})).await
    }

    /// Sets the recipients of `draft`, and gives each signer a signature field on page 1.
    pub async fn prepare_draft(
        &self,
        draft: &TestDocument,
        sequence: &str,
        recipients: &[TestRecipient],
    ) -> TestDocument {
        let document = self.set_recipients(draft, sequence, recipients).await.expect_ok();
        let recipients = document["recipients"].as_array().unwrap().iter();
        let signers = recipients.filter(|recipient| recipient["role"] == "signer");
        let fields: Vec<Value> = signers.map(|signer| create_field(signer, 1)).collect();
        TestDocument(self.set_fields(draft, &fields).await.expect_ok())
    }

    pub async fn send_draft(
        &self,
        draft: &TestDocument,
        sequence: &str,
        recipients: &[TestRecipient],
    ) -> TestDocument {
        let draft = self.prepare_draft(draft, sequence, recipients).await;
        TestDocument(self.post_action(&draft, "send", json!({})).await.expect_ok())
    }

    pub async fn send_document(
        &self,
        sequence: &str,
        recipients: &[TestRecipient],
    ) -> TestDocument {
        self.send_draft(&self.create_draft().await, sequence, recipients).await
    }

    pub async fn post_action(
        &self,
        document: &TestDocument,
        action: &str,
        body: Value,
    ) -> TestResponse {
        self.post(&document.build_path(&format!("/{action}")), body).await
    }

    pub async fn approve(&self, document: &TestDocument) -> TestResponse {
        self.post_action(document, "review", json!({"decision": "approve"})).await
    }

    pub async fn return_document(&self, document: &TestDocument) -> TestResponse {
        self.post_action(document, "review", json!({"decision": "return", "note": RETURN_NOTE}))
            .await
    }

    pub async fn request_signing_challenge(&self, documents: &[&TestDocument]) -> TestResponse {
        let ids: Vec<&str> = documents.iter().map(|document| document.get_id()).collect();
        self.post("/signing-challenges", json!({"documentIds": ids, "pin": TEST_PIN})).await
    }

    pub async fn sign_with_otp(&self, document: &TestDocument, otp: &str) -> TestResponse {
        self.post_action(document, "sign", json!({"sha256": document.0["sha256"], "otp": otp}))
            .await
    }

    pub async fn get_document(&self, document: &TestDocument) -> Value {
        self.get(&document.build_path("")).await.expect_ok()
    }

    /// Returns the first page of the list with the query string `query`.
    pub async fn list_documents(&self, query: &str) -> Value {
        self.get(&format!("/documents?{query}")).await.expect_ok()
    }

    /// Returns the display status of each document under `filter`.
    pub async fn list_statuses(&self, filter: &str) -> Value {
        pluck(&self.list_documents(&format!("filter={filter}")).await["items"], "displayStatus")
    }

    pub async fn download(&self, document: &TestDocument, name: &str) -> Vec<u8> {
        let response = self.get(&document.build_path(&format!("/{name}"))).await;
        response.expect_ok();
        response.body.into()
    }

    /// Downloads the file `name` of `document`, and returns what `/verify` says about it.
    pub async fn verify_download(&self, document: &TestDocument, name: &str) -> Value {
        let part = Part::bytes(self.download(document, name).await).file_name("download.pdf");
        self.post_form("/verify", Form::new().part("file", part)).await.expect_ok()
    }
}

impl TestApp {
    pub async fn request_signing_otp(
        &self,
        user: &TestUser,
        documents: &[&TestDocument],
    ) -> String {
        user.request_signing_challenge(documents).await.expect_ok();
        self.read_otp(&user.email).await
    }

    pub async fn sign(&self, user: &TestUser, document: &TestDocument) -> Value {
        let otp = self.request_signing_otp(user, &[document]).await;
        user.sign_with_otp(document, &otp).await.expect_ok()
    }

    /// Returns the first line of each message to `contact` that names a document, oldest first.
    pub async fn list_document_subjects(&self, contact: &str) -> Vec<String> {
        let messages = self.list_messages(contact).await.into_iter().rev();
        messages
            .filter(|message| message.otp.is_none() && message.body.contains(DOCUMENT_TITLE))
            .map(|message| message.body.lines().next().unwrap().to_owned())
            .collect()
    }
}
