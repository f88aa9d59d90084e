//! The error that services return: a refusal for the user, or an internal fault for the log.

use serde::Serialize;
use serde_json::{Map, Value};

use crate::localization::{Locale, Text};

pub type AppResult<T> = Result<T, AppError>;

/// The class of a refusal. The discriminant is the HTTP status code.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum RefusalStatus {
    Unauthenticated = 401,
    Forbidden = 403,
    NotFound = 404,
    TimedOut = 408,
    Conflict = 409,
    TooLarge = 413,
    Invalid = 422,
    Locked = 423,
    TooManyRequests = 429,
    Unavailable = 503,
}

/// An enum of the reasons for which one area refuses a request.
///
/// It serializes as `{code, details?}`. The user's text is the Fluent message `error-<code>`,
/// whose variables are the details.
pub trait Refusal: Serialize {
    fn status(&self) -> RefusalStatus;
}

/// Defines a [`Refusal`] enum from `Variant { fields } => Status` rows, and a test that every
/// variant has a message in every locale.
macro_rules! define_refusals {
    (
        $(#[$attribute:meta])*
        pub enum $name:ident {
            $($(#[$variant_attribute:meta])* $variant:ident $({ $($fields:tt)* })? => $status:ident,)*
        }
    ) => {
        $(#[$attribute])*
        #[derive(Debug, Clone, PartialEq, serde::Serialize, strum::VariantNames)]
        #[serde(tag = "code", content = "details")]
        #[serde(rename_all = "snake_case", rename_all_fields = "camelCase")]
        #[strum(serialize_all = "snake_case")]
        pub enum $name {
            $($(#[$variant_attribute])* $variant $({ $($fields)* })?,)*
        }

        impl $crate::error::Refusal for $name {
            fn status(&self) -> $crate::error::RefusalStatus {
                match self {
                    $(Self::$variant { .. } => $crate::error::RefusalStatus::$status,)*
                }
            }
        }

        #[test]
        fn every_refusal_has_a_message() {
            for code in <$name as strum::VariantNames>::VARIANTS {
                let id = format!("error-{code}");
                assert!($crate::localization::has_message(&id), "message {id} is missing");
            }
        }
    };
}

pub(crate) use define_refusals;

define_refusals! {
    /// Refusals that any route can give.
    pub enum CommonRefusal {
        InvalidRequest => Invalid,
        NotFound => NotFound,
        RequestTooLarge => TooLarge,
        UploadTimedOut => TimedOut,
        FileTooLarge { max_megabytes: usize } => TooLarge,
        TooManyRequests { retry_after_seconds: i64 } => TooManyRequests,
        TooManyDownloads { limit: usize } => TooManyRequests,
        ServerBusy => Unavailable,
    }
}

#[derive(Debug, Clone)]
pub struct RefusedRequest {
    pub status: RefusalStatus,
    pub code: String,
    pub details: Map<String, Value>,
}

impl RefusedRequest {
    pub fn new(refusal: &impl Refusal) -> Self {
        let value = serde_json::to_value(refusal).expect("a refusal serializes to JSON");
        Self {
            status: refusal.status(),
            code: value["code"].as_str().expect("a refusal has a `code` tag").to_owned(),
            details: value["details"].as_object().cloned().unwrap_or_default(),
        }
    }

    /// Returns the text for the user.
    pub fn localize(&self, locale: Locale) -> String {
        let mut text = Text::new(format!("error-{}", self.code));
        for (name, value) in &self.details {
            text = match value {
                Value::Number(number) => text.with(name, number.as_f64()),
                Value::String(string) => text.with(name, string.as_str()),
                _ => text,
            };
        }
        if let Some(seconds) = self.details.get("retryAfterSeconds").and_then(Value::as_u64) {
            text = text
                .with("retryAfterMinutes", seconds.div_ceil(60))
                .with("retryAfterHours", seconds.div_ceil(3600));
        }
        text.localize(locale)
    }
}

#[derive(Debug, thiserror::Error)]
pub enum AppError {
    #[error("request refused with code {}", .0.code)]
    Refused(RefusedRequest),
    #[error("{0:#}")]
    Internal(anyhow::Error),
}

impl AppError {
    /// Wraps a fault that the user cannot correct. It is logged and answered with status 500.
    pub fn internal(error: impl Into<anyhow::Error>) -> Self {
        Self::Internal(error.into())
    }

    /// Returns the refusal's code, or `None` for an internal fault.
    pub fn code(&self) -> Option<&str> {
        match self {
            Self::Refused(refused) => Some(&refused.code),
            Self::Internal(_) => None,
        }
    }
}

impl<R: Refusal> From<R> for AppError {
    fn from(refusal: R) -> Self {
        Self::Refused(RefusedRequest::new(&refusal))
    }
}

/// Not `#[from]`, which would report the causes again as this error's source.
impl From<anyhow::Error> for AppError {
    fn from(error: anyhow::Error) -> Self {
        Self::Internal(error)
    }
}

impl From<diesel::result::Error> for AppError {
    fn from(error: diesel::result::Error) -> Self {
        Self::internal(error)
    }
}

pub trait FieldContext<T> {
    /// Names the request field that a refusal is about, so that the app shows it beside the input.
    fn for_field(self, field: &str) -> AppResult<T>;
}

impl<T, E: Into<AppError>> FieldContext<T> for Result<T, E> {
    fn for_field(self, field: &str) -> AppResult<T> {
        self.map_err(|error| {
            let mut error = error.into();
            if let AppError::Refused(refused) = &mut error {
                refused.details.insert("field".to_owned(), field.into());
            }
            error
        })
    }
}
