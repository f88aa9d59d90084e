//! The staff's review queue.

use actix_web::http::header::{CacheControl, CacheDirective};
use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::error::AppResult;
use crate::http::State;
use crate::http::extractors::Staff;
use crate::services::kyc::{self, StaffCase, StaffCaseSummary, StaffDecision};

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_cases).service(get_case).service(get_case_image).service(decide_case);
}

/// Lists the open cases, the longest waiting first, without the caller's own.
#[utoipa::path(tag = "staff", responses((status = 200, description = "OK", body = Vec<StaffCaseSummary>)))]
#[get("/staff/cases")]
async fn list_cases(state: State, staff: Staff) -> AppResult<Json<Vec<StaffCaseSummary>>> {
    kyc::list_cases(&state, &staff.0).await.map(Json)
}

#[utoipa::path(tag = "staff", responses((status = 200, description = "OK", body = StaffCase)))]
#[get("/staff/cases/{id}")]
async fn get_case(state: State, staff: Staff, id: Path<Uuid>) -> AppResult<Json<StaffCase>> {
    kyc::get_case(&state, &staff.0, *id).await.map(Json)
}

#[utoipa::path(
    tag = "staff",
    responses((status = 200, description = "The image as uploaded", content(("image/jpeg"), ("image/png")))),
)]
#[get("/staff/cases/{id}/images/{index}")]
async fn get_case_image(
    state: State,
    staff: Staff,
    path: Path<(Uuid, usize)>,
) -> AppResult<HttpResponse> {
    let (id, index) = *path;
    let (media_type, content) = kyc::read_case_image(&state, &staff.0, id, index).await?;
    Ok(HttpResponse::Ok()
        .content_type(media_type)
        .insert_header(CacheControl(vec![CacheDirective::NoStore]))
        .body(content))
}

#[utoipa::path(tag = "staff", responses((status = 204, description = "Decided")))]
#[post("/staff/cases/{id}/decision")]
async fn decide_case(
    state: State,
    staff: Staff,
    id: Path<Uuid>,
    body: Json<StaffDecision>,
) -> AppResult<HttpResponse> {
    kyc::decide_case(&state, &staff.0, *id, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}
