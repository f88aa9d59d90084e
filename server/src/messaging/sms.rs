//! The interface of SMS senders, and the production one.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use reqwest::redirect::Policy;
use serde::{Deserialize, Serialize};
use url::Url;

const GATEWAY_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Clone, Serialize, Deserialize)]
pub struct Sms {
    /// An E.164 phone number.
    pub to: String,
    pub text: String,
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    async fn send_sms(&self, sms: &Sms) -> anyhow::Result<()>;
}

/// Posts each SMS as JSON to the operator's gateway. Any 2xx status counts as sent.
pub struct GatewaySmsSender {
    client: reqwest::Client,
    url: Url,
    token: Option<String>,
}

impl GatewaySmsSender {
    pub fn new(url: Url, token: Option<String>) -> anyhow::Result<Self> {
        // Following a 301 or 302 would turn the POST into a GET, whose success sends nothing.
        let client = reqwest::Client::builder().timeout(GATEWAY_TIMEOUT).redirect(Policy::none());
        Ok(Self { client: client.build()?, url, token })
    }
}

#[async_trait]
impl SmsSender for GatewaySmsSender {
    async fn send_sms(&self, sms: &Sms) -> anyhow::Result<()> {
        let mut request = self.client.post(self.url.clone()).json(sms);
        if let Some(token) = &self.token {
            request = request.bearer_auth(token);
        }
        // The URL may hold a credential.
        let response = request.send().await.map_err(reqwest::Error::without_url);
        let status = response.context("cannot reach the SMS gateway")?.status();
        ensure!(status.is_success(), "the SMS gateway answered with status {status}");
        Ok(())
    }
}
