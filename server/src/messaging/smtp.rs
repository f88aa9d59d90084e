//! The production mail sender.

use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use anyhow::{Context, bail};
use async_trait::async_trait;
use lettre::message::header::{HeaderName, HeaderValue};
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp::{AsyncSmtpTransportBuilder, SMTP_PORT};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::{Host, Url};
use uuid::Uuid;

use super::{Mail, MailSender};
use crate::loopback::is_loopback_host;

/// For one whole mail. lettre's own timeout covers only the TCP connection.
const DEFAULT_TIMEOUT: Duration = Duration::from_secs(60);

type Transport = AsyncSmtpTransport<Tokio1Executor>;

pub struct SmtpMailSender {
    transport_builder: AsyncSmtpTransportBuilder,
    transport: Mutex<Transport>,
    from: Mailbox,
    timeout: Duration,
}

impl SmtpMailSender {
    /// An `smtp://` URL requires STARTTLS, unless its host is loopback or it has a `tls` parameter.
    pub fn new(smtp_url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let transport_builder = apply_tls_default(smtp_url)
            .and_then(|url| Ok(Transport::from_url(url.as_str())?))
            .context("SMTP_URL is not a valid SMTP address")?;
        let transport = Mutex::new(transport_builder.clone().build());
        Ok(Self { transport_builder, transport, from, timeout: DEFAULT_TIMEOUT })
    }

    pub fn with_timeout(self, timeout: Duration) -> Self {
        Self { timeout, ..self }
    }

    fn build_message(&self, mail: &Mail) -> anyhow::Result<Message> {
        let message_id = format!("<{}@{}>", Uuid::new_v4().simple(), self.from.email.domain());
        // RFC 3834 §2: automatic responders do not answer such a mail.
        let auto_submitted = HeaderValue::new(
            HeaderName::new_from_ascii_str("Auto-Submitted"),
            "auto-generated".into(),
        );
        Ok(Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, convert_domain_to_ascii(mail.to.parse()?)?))
            .message_id(Some(message_id))
            .raw_header(auto_submitted)
            .subject(&mail.subject)
            .multipart(MultiPart::alternative_plain_html(mail.text.clone(), mail.html.clone()))?)
    }

    fn lock_transport(&self) -> MutexGuard<'_, Transport> {
        self.transport.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

#[async_trait]
impl MailSender for SmtpMailSender {
    /// A 5yz reply is an error like any other, and is retried. From a relay it mostly means a quota
    /// or a setting that the operator can correct, since an unknown mailbox bounces only later.
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        let (message, transport) = (self.build_message(mail)?, self.lock_transport().clone());
        let Ok(result) = tokio::time::timeout(self.timeout, transport.send(message)).await else {
            // lettre returns the interrupted connection to its pool, with a reply still due on it.
            *self.lock_transport() = self.transport_builder.clone().build();
            bail!("the SMTP server did not accept the mail within {:?}", self.timeout);
        };
        result.map(drop).context("the SMTP server did not accept the mail")
    }
}

/// Returns the URL for lettre, which sends the password and the mail in the clear unless an
/// `smtp://` URL has a `tls` parameter, and does not know `tls=none`.
fn apply_tls_default(smtp_url: &str) -> anyhow::Result<Url> {
    let mut url = Url::parse(smtp_url)?;
    let is_remote = !url.host_str().is_some_and(is_loopback_host);
    match (url.scheme(), url.query()) {
        ("smtp", Some("tls=none")) => url.set_query(None),
        ("smtp", None | Some("")) if is_remote => {
            url.set_query(Some("tls=required"));
            // With that parameter, lettre's default port would become 587.
            url.set_port(url.port().or(Some(SMTP_PORT))).ok().context("the host is missing")?;
        }
        _ => {}
    }
    Ok(url)
}

/// Only a server with SMTPUTF8 accepts any other form of an internationalized domain.
fn convert_domain_to_ascii(address: Address) -> anyhow::Result<Address> {
    if address.domain().is_ascii() {
        return Ok(address);
    }
    Ok(Address::new(address.user(), Host::parse(address.domain())?.to_string())?)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_message(to: &str) -> Message {
        let from = "Absah <no-reply@absah.example>".parse().unwrap();
        let sender = SmtpMailSender::new("smtp://127.0.0.1", from).unwrap();
        let (subject, text, html) = ("Halo".into(), "Halo".into(), "<p>Halo</p>".into());
        sender.build_message(&Mail { to: to.into(), subject, text, html }).unwrap()
    }

    #[test]
    fn requires_tls_unless_loopback_or_disabled() {
        for (url, expected) in [
            (
                "smtp://absah:secret@mail.example:587",
                "smtp://absah:secret@mail.example:587?tls=required",
            ),
            ("smtp://mail.example", "smtp://mail.example:25?tls=required"),
            ("smtp://mail.example?tls=none", "smtp://mail.example"),
            ("smtp://127.0.0.1:2525", "smtp://127.0.0.1:2525"),
            ("smtps://mail.example", "smtps://mail.example"),
        ] {
            assert_eq!(apply_tls_default(url).unwrap().as_str(), expected);
        }
    }

    #[tokio::test]
    async fn addresses_an_internationalized_domain_in_ascii() {
        let message = build_message("budi@bücher.example");

        assert_eq!(message.envelope().to()[0].to_string(), "budi@xn--bcher-kva.example");
    }

    #[tokio::test]
    async fn message_id_has_the_domain_of_the_sender() {
        let message = build_message("budi@example.com");

        assert!(message.headers().get_raw("Message-ID").unwrap().ends_with("@absah.example>"));
    }

    #[tokio::test]
    async fn marks_the_mail_as_automatic() {
        let message = build_message("budi@example.com");

        assert_eq!(message.headers().get_raw("Auto-Submitted"), Some("auto-generated"));
    }
}
