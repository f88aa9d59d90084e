//! A document's PDFs.

use actix_web::web::Path;
use actix_web::{HttpResponse, get};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::error::AppResult;
use crate::http::State;
use crate::http::download_response::create_download_response;
use crate::services::documents::{self, Requester};
use crate::services::download::Download;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_base_file).service(get_signed_file).service(get_audit_certificate);
}

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct PdfFile(Download);

impl From<PdfFile> for HttpResponse {
    fn from(PdfFile(download): PdfFile) -> Self {
        create_download_response(download, "application/pdf")
    }
}

/// Returns the PDF that recipients read. Its hash is the document's `sha256`.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = PdfFile, content_type = "application/pdf")))]
#[get("/documents/{id}/file")]
async fn get_base_file(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    Ok(PdfFile(documents::download_base_file(&state, &requester, *id).await?).into())
}

/// Returns the PDF with every signature so far.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = PdfFile, content_type = "application/pdf")))]
#[get("/documents/{id}/signed-file")]
async fn get_signed_file(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    Ok(PdfFile(documents::download_signed_file(&state, &requester, *id).await?).into())
}

/// Returns a sealed PDF with the parties, certificate serials, hashes and audit events.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = PdfFile, content_type = "application/pdf")))]
#[get("/documents/{id}/audit-certificate")]
async fn get_audit_certificate(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    Ok(PdfFile(documents::download_audit_certificate(&state, &requester, *id).await?).into())
}
