//! The operations of `openapi.json`, against which every test's responses are checked.

use std::sync::LazyLock;

use actix_web::dev::ResourceDef;
use reqwest::{Method, StatusCode};
use serde_json::Value;

pub struct Operation {
    pub method: Method,
    /// A template, such as `/documents/{id}`.
    pub path: String,
    responses: Value,
}

pub static OPERATIONS: LazyLock<Vec<Operation>> = LazyLock::new(|| {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        operations.extend(item.as_object().unwrap().iter().map(|(method, operation)| Operation {
            method: method.to_uppercase().parse().unwrap(),
            path: path.clone(),
            responses: operation["responses"].clone(),
        }));
    }
    operations
});

/// Compiled on the first error response, in the order of [`OPERATIONS`].
static PATH_PATTERNS: LazyLock<Vec<ResourceDef>> = LazyLock::new(|| {
    OPERATIONS.iter().map(|operation| ResourceDef::new(operation.path.as_str())).collect()
});

/// Fails if an operation answered with an error status that it does not list.
pub fn assert_status_is_documented(method: &Method, path: &str, status: StatusCode) {
    if status.is_success() {
        return;
    }
    for (operation, pattern) in OPERATIONS.iter().zip(&*PATH_PATTERNS) {
        if operation.method == method && pattern.is_match(path) {
            assert!(
                operation.responses.get(status.as_str()).is_some(),
                "{method} {} answered {status}: add it in src/http/error_statuses.rs",
                operation.path
            );
        }
    }
}
