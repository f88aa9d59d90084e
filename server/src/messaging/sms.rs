use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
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
        Ok(Self {
            client: reqwest::Client::builder().timeout(GATEWAY_TIMEOUT).build()?,
            url,
            token,
        })
    }
}

#[async_trait]
impl SmsSender for GatewaySmsSender {
    async fn send_sms(&self, sms: &Sms) -> anyhow::Result<()> {
        let mut request = self.client.post(self.url.clone()).json(sms);
        if let Some(token) = &self.token {
            request = request.bearer_auth(token);
        }
        request
            .send()
            .await
            .and_then(reqwest::Response::error_for_status)
            // The URL may hold a credential.
            .map_err(reqwest::Error::without_url)
            .context("the SMS gateway did not accept the message")?;
        Ok(())
    }
}
