//! Builds `openapi.json` from the route table.

use actix_web::App;
use serde_json::{Value, json};
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;

use super::error_response::ApiError;
use super::error_statuses::{describe_status, list_refusal_statuses};
use super::routes::configure_api;
use crate::db::live_events::LiveEvent;
use crate::domain::workflow::DocumentFilter;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Absah API",
        description = "`Accept-Language` (id, en) picks the language of messages. \
            `X-Account-Id` names the account to act for; without it, that is Personal."
    ),
    components(schemas(ApiError, DocumentFilter, LiveEvent)),
    security(("bearer" = []))
)]
struct BaseDocument;

/// Returns the OpenAPI document as indented JSON.
pub fn render_openapi() -> serde_json::Result<String> {
    let (_, document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_api)
        .split_for_parts();
    let mut document = serde_json::to_value(document)?;
    document["info"].as_object_mut().map(|info| info.remove("license"));
    document["components"]["securitySchemes"] =
        json!({"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}});
    add_error_responses(&mut document);
    serde_json::to_string_pretty(&document)
}

/// Gives each operation its error statuses, as references to one shared response for each.
fn add_error_responses(document: &mut Value) {
    let content =
        json!({"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}});
    let mut shared_responses = json!({});
    let path_items =
        document["paths"].as_object_mut().into_iter().flat_map(|paths| paths.values_mut());
    for operation in
        path_items.filter_map(|item| item.as_object_mut()).flat_map(|item| item.values_mut())
    {
        let refusals = list_refusal_statuses(operation)
            .into_iter()
            .map(|status| (status as u16, format!("{status:?}"), describe_status(status)));
        let fault = (500, "InternalError".to_owned(), "A fault, logged under `X-Request-Id`");
        for (status_code, name, description) in refusals.chain([fault]) {
            let response = &mut operation["responses"][status_code.to_string()];
            // A route that declares the status has its own body for it.
            if response.is_null() {
                *response = json!({"$ref": format!("#/components/responses/{name}")});
            }
            shared_responses[name] = json!({"description": description, "content": content});
        }
    }
    document["components"]["responses"] = shared_responses;
}
