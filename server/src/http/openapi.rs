//! Builds `openapi.json` from the route table.

use actix_web::App;
use serde_json::json;
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;

use super::error_response::ApiError;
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
    document["components"]["responses"]["Error"] = json!({
        "description": "A refusal or a fault",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
    });
    let path_items =
        document["paths"].as_object_mut().into_iter().flat_map(|paths| paths.values_mut());
    for operation in
        path_items.filter_map(|item| item.as_object_mut()).flat_map(|item| item.values_mut())
    {
        operation["responses"]["default"] = json!({"$ref": "#/components/responses/Error"});
    }
    serde_json::to_string_pretty(&document)
}
