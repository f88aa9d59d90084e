//! Turns a notice into a mail or an SMS in the recipient's language.

use askama::Template;
use serde::{Deserialize, Serialize};

use super::{Mail, Sms};
use crate::localization::{Locale, Text};

/// Something to tell a person, whatever the channel.
///
/// The Fluent message's value is the subject and heading. Its attributes are `body`, `sms` and,
/// when the notice has a link, `action` for the button's label.
#[derive(Clone)]
pub struct Notice {
    text: Text,
    link: Option<String>,
    code: Option<String>,
    quote: Option<String>,
}

#[derive(Serialize, Deserialize)]
#[serde(tag = "channel", rename_all = "snake_case")]
pub enum OutgoingMessage {
    Mail(Mail),
    Sms(Sms),
}

#[derive(Template)]
#[template(path = "mail.html")]
struct MailLayout<'a> {
    locale: Locale,
    heading: &'a str,
    body: &'a str,
    code: Option<&'a str>,
    quote: Option<&'a str>,
    link: Option<&'a str>,
    action: &'a str,
    footer: &'a str,
}

impl Notice {
    pub fn new(text: Text) -> Self {
        Self { text, link: None, code: None, quote: None }
    }

    /// Adds an absolute URL: a button in a mail, the last word of an SMS.
    pub fn with_link(self, url: String) -> Self {
        Self { link: Some(url), ..self }
    }

    /// Adds an OTP, shown large in a mail and available to the message as `$code`.
    pub fn with_code(self, code: &str) -> Self {
        Self { text: self.text.with("code", code), code: Some(code.to_owned()), ..self }
    }

    /// Adds a person's own words, such as a return note. An SMS omits them.
    pub fn with_quote(self, quote: &str) -> Self {
        Self { quote: Some(quote.to_owned()), ..self }
    }

    pub fn render_mail(&self, to: &str, locale: Locale) -> askama::Result<Mail> {
        let subject = self.text.localize(locale);
        let body = self.text.localize_attribute(locale, "body").unwrap_or_default();
        let action = self.text.localize_attribute(locale, "action").unwrap_or_default();
        let footer = Text::new("mail-footer").localize(locale);
        let html = MailLayout {
            locale,
            heading: &subject,
            body: &body,
            code: self.code.as_deref(),
            quote: self.quote.as_deref(),
            link: self.link.as_deref(),
            action: &action,
            footer: &footer,
        }
        .render()?;
        let paragraphs = [
            Some(body),
            self.code.clone(),
            self.quote.as_ref().map(|quote| format!("“{quote}”")),
            self.link.as_ref().map(|link| format!("{action}: {link}")),
            Some(footer),
        ];
        let text = paragraphs.into_iter().flatten().collect::<Vec<_>>().join("\n\n");
        Ok(Mail { to: to.to_owned(), subject, text, html })
    }

    pub fn render_sms(&self, to: &str, locale: Locale) -> Sms {
        let summary = self
            .text
            .localize_attribute(locale, "sms")
            .unwrap_or_else(|| self.text.localize(locale));
        let text = match &self.link {
            Some(link) => format!("{summary} {link}"),
            None => summary,
        };
        Sms { to: to.to_owned(), text }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escapes_markup_in_the_html_part() {
        let notice = Notice::new(Text::new("notice-pin-changed")).with_quote("<b>bold</b>");

        let mail = notice.render_mail("budi@example.com", Locale::En).unwrap();

        assert!(mail.html.contains("&#60;b&#62;bold"));
    }

    #[test]
    fn ends_an_sms_with_its_link() {
        let notice =
            Notice::new(Text::new("notice-pin-changed")).with_link("https://a.example/x".into());

        let sms = notice.render_sms("+6281234567890", Locale::Id);

        assert!(sms.text.ends_with(" https://a.example/x"));
    }
}
