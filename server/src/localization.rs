//! Text for users, from the Fluent files under `locales/`.

use std::sync::LazyLock;

use fluent_bundle::concurrent::FluentBundle;
use fluent_bundle::{FluentArgs, FluentResource, FluentValue};

use crate::text_enum::define_text_enum;

define_text_enum! {
    #[derive(Default)]
    pub enum Locale {
        #[default]
        Id,
        En,
    }
}

/// Lists each area's Fluent source as `(Indonesian, English)`.
macro_rules! include_areas {
    ($($area:literal,)*) => {
        &[$((
            include_str!(concat!("../locales/id/", $area, ".ftl")),
            include_str!(concat!("../locales/en/", $area, ".ftl")),
        ),)*]
    };
}

const SOURCES: &[(&str, &str)] = include_areas![
    "accounts",
    "auth",
    "certificates",
    "common",
    "documents",
    "kyc",
    "pdf",
    "profile",
];

type Bundle = FluentBundle<FluentResource>;

static INDONESIAN: LazyLock<Bundle> =
    LazyLock::new(|| create_bundle(Locale::Id, SOURCES.iter().map(|sources| sources.0)));
static ENGLISH: LazyLock<Bundle> =
    LazyLock::new(|| create_bundle(Locale::En, SOURCES.iter().map(|sources| sources.1)));

fn create_bundle(locale: Locale, sources: impl Iterator<Item = &'static str>) -> Bundle {
    let language = locale.as_str().parse().expect("a locale is a language identifier");
    let mut bundle = Bundle::new_concurrent(vec![language]);
    // Isolation marks around a variable would be copied along with an OTP.
    bundle.set_use_isolating(false);
    for source in sources {
        let resource = FluentResource::try_new(source.to_owned()).expect("Fluent source is valid");
        bundle.add_resource(resource).expect("Fluent message ids are unique");
    }
    bundle
}

/// Returns whether every locale defines the message `id`.
pub fn has_message(id: &str) -> bool {
    INDONESIAN.has_message(id) && ENGLISH.has_message(id)
}

/// A Fluent message id with its variables, not yet in any language.
#[derive(Debug, Clone)]
pub struct Text {
    id: String,
    variables: Vec<(String, Variable)>,
}

/// `FluentValue` is not `Sync`, so it cannot be held across an `await`.
#[derive(Debug, Clone)]
enum Variable {
    String(String),
    Number(f64),
}

impl Text {
    pub fn new(id: impl Into<String>) -> Self {
        Self { id: id.into(), variables: Vec::new() }
    }

    pub fn with<'a>(mut self, name: &str, value: impl Into<FluentValue<'a>>) -> Self {
        let variable = match value.into() {
            FluentValue::String(string) => Variable::String(string.into_owned()),
            FluentValue::Number(number) => Variable::Number(number.value),
            _ => Variable::String(String::new()),
        };
        self.variables.push((name.to_owned(), variable));
        self
    }

    /// Formats the message's value. A missing message is logged and gives its id.
    pub fn localize(&self, locale: Locale) -> String {
        self.format_pattern(locale, None).unwrap_or_else(|| {
            tracing::error!(id = self.id, %locale, "Fluent message is missing");
            self.id.clone()
        })
    }

    /// Formats one of the message's attributes, or returns `None` if it has no such attribute.
    pub fn localize_attribute(&self, locale: Locale, attribute: &str) -> Option<String> {
        self.format_pattern(locale, Some(attribute))
    }

    fn format_pattern(&self, locale: Locale, attribute: Option<&str>) -> Option<String> {
        let bundle: &Bundle = match locale {
            Locale::Id => &INDONESIAN,
            Locale::En => &ENGLISH,
        };
        let message = bundle.get_message(&self.id)?;
        let pattern = match attribute {
            Some(name) => message.get_attribute(name)?.value(),
            None => message.value()?,
        };
        let mut arguments = FluentArgs::new();
        for (name, variable) in &self.variables {
            match variable {
                Variable::String(string) => arguments.set(name, string),
                Variable::Number(number) => arguments.set(name, number),
            }
        }
        let mut errors = Vec::new();
        let text = bundle.format_pattern(pattern, Some(&arguments), &mut errors).into_owned();
        if !errors.is_empty() {
            tracing::error!(id = self.id, ?errors, "Fluent message has unresolved variables");
        }
        Some(text)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_ids(source: &str) -> Vec<&str> {
        let mut ids: Vec<&str> = source
            .lines()
            .filter_map(|line| Some(line.split_once(" =")?.0.trim()))
            .filter(|id| !id.contains(' '))
            .collect();
        ids.sort_unstable();
        ids
    }

    #[test]
    fn locales_define_the_same_messages_and_attributes() {
        for (indonesian, english) in SOURCES {
            assert_eq!(list_ids(indonesian), list_ids(english));
        }
    }

    #[test]
    fn inserts_variables_without_isolation_marks() {
        let text = Text::new("notice-otp-sign_in").with("code", "123456");

        assert_eq!(text.localize(Locale::En), "123456 is your Absah code");
    }
}
