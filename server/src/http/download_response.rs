//! Sends a file as an attachment, as fast as the client reads it.

use actix_web::HttpResponse;
use actix_web::body::SizedStream;
use actix_web::http::header::{
    Charset, ContentDisposition, DispositionParam, DispositionType, ExtendedValue,
};
use futures_util::TryStreamExt;

use crate::services::download::Download;

/// A failure closes the connection short of `Content-Length`, so the client discards the file.
pub fn create_download_response(download: Download, content_type: &str) -> HttpResponse {
    let Download { file_name, content, permit } = download;
    let segments = content.segments.inspect_err(move |error| {
        // The body owns the permit, which is released when it is sent or the client leaves.
        let _permit = &permit;
        tracing::error!("download failed: {error:#}");
    });
    HttpResponse::Ok()
        .content_type(content_type)
        .insert_header(create_disposition(file_name))
        .body(SizedStream::new(content.size_bytes, segments))
}

/// Names the file twice (RFC 6266 §4.3): in ASCII, and in UTF-8 for clients that read it.
fn create_disposition(file_name: String) -> ContentDisposition {
    let ascii_name = file_name.replace(|character: char| !character.is_ascii(), "_");
    let utf8_name = ExtendedValue {
        charset: Charset::Ext("UTF-8".to_owned()),
        language_tag: None,
        value: file_name.into_bytes(),
    };
    ContentDisposition {
        disposition: DispositionType::Attachment,
        parameters: vec![
            DispositionParam::Filename(ascii_name),
            DispositionParam::FilenameExt(utf8_name),
        ],
    }
}
