//! Serves the app's web export for every request that no API route matches.

use std::path::Path;

use actix_files::{NamedFile, PathBufWrap};
use actix_web::http::Method;
use actix_web::http::header::{self, HeaderValue};
use actix_web::{HttpRequest, HttpResponse};

use super::State;
use crate::error::{AppError, AppResult, CommonRefusal};

/// React Native Web injects styles; pdf.js needs WebAssembly, a worker, and blob and data URLs.
const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; \
    style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; font-src 'self' data:; \
    connect-src 'self' blob: data:; media-src 'self' blob:; object-src 'none'; base-uri 'none'; \
    form-action 'none'; frame-ancestors 'none'";
const PERMISSIONS_POLICY: &str = "camera=(self), geolocation=(self), microphone=()";
/// Expo puts a content hash in the names of the files under these paths.
const IMMUTABLE_PREFIXES: [&str; 2] = ["/_expo/static/", "/assets/"];

pub async fn serve_web_export(request: HttpRequest, state: State) -> AppResult<HttpResponse> {
    let directory = state.config.web_directory.as_ref().ok_or(CommonRefusal::NotFound)?;
    if ![Method::GET, Method::HEAD].contains(request.method()) {
        return Err(CommonRefusal::NotFound.into());
    }
    let file = open_file(directory, request.path()).ok_or(CommonRefusal::NotFound)?;
    let is_immutable = IMMUTABLE_PREFIXES.iter().any(|prefix| request.path().starts_with(prefix));
    let cache_control =
        if is_immutable { "public, max-age=31536000, immutable" } else { "no-cache" };

    let mut response = file.disable_content_disposition().into_response(&request);
    for (name, value) in [
        (header::CACHE_CONTROL, cache_control),
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::PERMISSIONS_POLICY, PERMISSIONS_POLICY),
    ] {
        response
            .headers_mut()
            .insert(name, HeaderValue::from_str(value).map_err(AppError::internal)?);
    }
    Ok(response)
}

/// The app's own links are under `/app`, so an unknown API path stays a 404.
fn open_file(directory: &Path, url_path: &str) -> Option<NamedFile> {
    let path = if url_path == "/" || url_path == "/app" || url_path.starts_with("/app/") {
        directory.join("index.html")
    } else {
        directory.join(url_path.parse::<PathBufWrap>().ok()?)
    };
    NamedFile::open(path).ok().filter(|file| file.metadata().is_file())
}
