//! Mail and SMS: the sender interfaces, their production implementations and the mail layout.

mod mail;
mod notice;
mod sms;
mod smtp;

pub use mail::{Mail, MailSender};
pub use notice::{Notice, OutgoingMessage};
pub use sms::{GatewaySmsSender, Sms, SmsSender};
pub use smtp::SmtpMailSender;
