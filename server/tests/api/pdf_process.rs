//! The child process that parses untrusted PDFs.

use std::path::Path;
use std::time::Duration;

use absah_pades::InspectedUpload;
use absah_server::error::AppResult;
use absah_server::pdf_process::{PdfProcessor, PdfProgram};
use bytes::Bytes;

use crate::support::pdf::PagePdf;

const LONG_TIMEOUT: Duration = Duration::from_secs(300);

fn create_processor(path: impl AsRef<Path>, timeout: Duration) -> PdfProcessor {
    PdfProcessor::with_capacity(PdfProgram { path: path.as_ref().to_owned(), timeout }, 1, 0)
}

fn create_fake_processor(script_name: &str, timeout: Duration) -> PdfProcessor {
    let directory = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/fixtures/pdf_children");
    create_processor(Path::new(directory).join(script_name), timeout)
}

async fn inspect_upload(file: Vec<u8>) -> AppResult<InspectedUpload> {
    let processor = create_processor(env!("CARGO_BIN_EXE_absah-server"), LONG_TIMEOUT);
    processor.inspect_upload(file.into()).await
}

#[tokio::test]
async fn returns_the_same_inspection_as_the_library() {
    let file = PagePdf::default().build();

    let upload = inspect_upload(file.clone()).await.unwrap();

    assert_eq!(upload, absah_pades::inspect_upload(&file).unwrap());
}

#[tokio::test]
async fn returns_the_normalized_file() {
    let file = [b"\n", &PagePdf::default().build()[..]].concat();

    let normalized = inspect_upload(file).await.unwrap().normalized_bytes.unwrap();

    assert_eq!(absah_pades::inspect_upload(&normalized).unwrap().normalized_bytes, None);
}

#[tokio::test]
async fn refuses_a_file_that_exhausts_the_childs_memory() {
    let array = format!("[{}]", "/".repeat(9_000_000));
    let file = PagePdf { extra_objects: &[&array], ..PagePdf::default() }.build();

    assert_eq!(inspect_upload(file).await.unwrap_err().code(), Some("pdf_too_complex"));
}

#[tokio::test]
async fn refuses_a_file_when_the_child_dies_before_reading_it() {
    let processor = create_fake_processor("crash.sh", LONG_TIMEOUT);

    let result = processor.inspect_upload(vec![0; 1 << 20].into()).await;

    assert_eq!(result.unwrap_err().code(), Some("pdf_too_complex"));
}

#[tokio::test]
async fn stops_waiting_for_a_child_at_the_timeout() {
    let processor = create_fake_processor("hang.sh", Duration::from_millis(50));

    let result = processor.inspect_upload(Bytes::new()).await;

    assert_eq!(result.unwrap_err().code(), Some("server_busy"));
}

#[tokio::test]
async fn refuses_a_file_when_the_queue_is_full() {
    let processor = create_fake_processor("hang.sh", LONG_TIMEOUT);

    let result = tokio::select! {
        biased;
        _ = processor.inspect_upload(Bytes::new()) => panic!("the first child must still be running"),
        result = processor.inspect_upload(Bytes::new()) => result,
    };

    assert_eq!(result.unwrap_err().code(), Some("server_busy"));
}

#[tokio::test]
async fn starts_the_child_with_an_empty_environment() {
    let processor = create_fake_processor("require_empty_environment.sh", LONG_TIMEOUT);

    let result = processor.inspect_upload(Bytes::new()).await;

    assert_eq!(result.unwrap_err().code(), Some("not_a_pdf"));
}
