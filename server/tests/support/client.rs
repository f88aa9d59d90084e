use std::ops::Deref;
use std::time::Duration;

use absah_dev::users::TestSession;
use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

use super::openapi::assert_status_is_documented;

/// Below the server's keep-alive of 5 s, so that no request races with its closing a connection.
const POOL_IDLE_TIMEOUT: Duration = Duration::from_secs(2);

/// Calls the API in English.
#[derive(Clone)]
pub struct TestClient {
    http: reqwest::Client,
    base_url: String,
    pub token: Option<String>,
    account_id: Option<String>,
    language: &'static str,
}

impl TestClient {
    pub fn new(base_url: &str) -> Self {
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        let http = builder.pool_idle_timeout(POOL_IDLE_TIMEOUT).build().unwrap();
        Self { http, base_url: base_url.to_owned(), token: None, account_id: None, language: "en" }
    }

    pub fn with_base_url(&self, base_url: &str) -> Self {
        Self { base_url: base_url.to_owned(), ..self.clone() }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    pub fn with_account(&self, account_id: impl ToString) -> Self {
        Self { account_id: Some(account_id.to_string()), ..self.clone() }
    }

    pub fn with_language(&self, language: &'static str) -> Self {
        Self { language, ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut request = self
            .http
            .request(method, format!("{}{path}", self.base_url))
            .header("accept-language", self.language);
        if let Some(token) = &self.token {
            request = request.bearer_auth(token);
        }
        if let Some(account_id) = &self.account_id {
            request = request.header("x-account-id", account_id);
        }
        request
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn post_form(&self, path: &str, form: Form) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).multipart(form)).await
    }
}

/// A signed-in user. It dereferences to a client that acts for their Personal account.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub personal_account_id: Uuid,
    pub email: String,
    pub client: TestClient,
}

impl TestUser {
    pub fn new(base_url: &str, email: &str, session: &TestSession) -> Self {
        let client =
            TestClient::new(base_url).with_token(&session.token).with_account(session.account_id);
        Self {
            id: session.user_id,
            personal_account_id: session.account_id,
            email: email.to_owned(),
            client,
        }
    }

    /// Returns the same user, acting for another account.
    pub fn in_account(&self, account_id: impl ToString) -> Self {
        Self { client: self.client.with_account(account_id), ..self.clone() }
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let (http, request) = request.build_split();
        let request = request.unwrap();
        let method = request.method().clone();
        let response = http.execute(request).await.unwrap();
        assert_status_is_documented(&method, response.url().path(), response.status());
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap(),
        }
    }

    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    /// Returns the body, or `Value::Null` if it is not JSON.
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap_or_default()
    }

    /// Asserts a 2xx status, and returns the JSON body.
    #[track_caller]
    pub fn expect_ok(&self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.text());
        self.json()
    }

    /// Asserts the status and the error's code, and returns the JSON body.
    #[track_caller]
    pub fn expect_refusal(&self, status: u16, code: &str) -> Value {
        let body = self.json();
        assert_eq!((self.status, body["code"].as_str()), (status, Some(code)), "{}", self.text());
        body
    }
}
