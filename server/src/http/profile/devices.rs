use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::error::AppResult;
use crate::http::State;
use crate::services::auth::Caller;
use crate::services::profile;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_device_sessions).service(end_device_session);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceSession {
    id: Uuid,
    #[schema(required)]
    device_name: Option<String>,
    created_at: DateTime<Utc>,
    last_seen_at: DateTime<Utc>,
    is_current: bool,
}

#[utoipa::path(tag = "profile", responses((status = 200, description = "OK", body = Vec<DeviceSession>)))]
#[get("/me/sessions")]
async fn list_device_sessions(state: State, caller: Caller) -> AppResult<Json<Vec<DeviceSession>>> {
    let sessions = profile::list_device_sessions(&state, &caller).await?;
    let devices = sessions.into_iter().map(|session| DeviceSession {
        id: session.id,
        device_name: session.device_name,
        created_at: session.created_at,
        last_seen_at: session.last_seen_at,
        is_current: session.id == caller.session.id,
    });
    Ok(Json(devices.collect()))
}

#[utoipa::path(tag = "profile", responses((status = 204, description = "Signed out")))]
#[delete("/me/sessions/{id}")]
async fn end_device_session(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    profile::end_device_session(&state, &caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
