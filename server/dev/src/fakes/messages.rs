use std::sync::{Mutex, PoisonError};

use absah_server::messaging::{Mail, MailSender, Sms, SmsSender};
use async_trait::async_trait;
use serde::Serialize;

#[derive(Debug, Clone, Serialize)]
pub struct SentMessage {
    pub contact: String,
    /// An SMS's text, or a mail's subject and plain text.
    pub body: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub otp: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub html: Option<String>,
}

/// Logs and keeps mail and SMS instead of sending them.
#[derive(Default)]
pub struct FakeMessageSender {
    messages: Mutex<Vec<SentMessage>>,
}

impl FakeMessageSender {
    /// Returns the messages to the normalized `contact`, or to anyone, newest first.
    pub fn list_messages(&self, contact: Option<&str>) -> Vec<SentMessage> {
        let messages = self.messages.lock().unwrap_or_else(PoisonError::into_inner);
        messages
            .iter()
            .rev()
            .filter(|message| contact.is_none_or(|contact| message.contact == contact))
            .cloned()
            .collect()
    }

    pub fn clear_messages(&self) {
        self.messages.lock().unwrap_or_else(PoisonError::into_inner).clear();
    }

    fn record_message(&self, contact: &str, body: String, html: Option<String>) {
        tracing::info!("message to {contact}: {}", body.lines().next().unwrap_or_default());
        // Every OTP message starts with its code.
        let otp = body
            .split(' ')
            .next()
            .filter(|word| word.len() == 6 && word.parse::<u32>().is_ok())
            .map(str::to_owned);
        let message = SentMessage { contact: contact.to_owned(), body, otp, html };
        self.messages.lock().unwrap_or_else(PoisonError::into_inner).push(message);
    }
}

#[async_trait]
impl MailSender for FakeMessageSender {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        self.record_message(
            &mail.to,
            format!("{}\n\n{}", mail.subject, mail.text),
            Some(mail.html.clone()),
        );
        Ok(())
    }
}

#[async_trait]
impl SmsSender for FakeMessageSender {
    async fn send_sms(&self, sms: &Sms) -> anyhow::Result<()> {
        self.record_message(&sms.to, sms.text.clone(), None);
        Ok(())
    }
}
