//! Mail and SMS: the sender interfaces, their production implementations and the mail layout.

mod mail;
mod notice;
mod sms;

pub use mail::{Mail, MailSender, SmtpMailSender};
pub use notice::{Notice, OutgoingMessage};
pub use sms::{GatewaySmsSender, Sms, SmsSender};
