//! A body over its limit is refused as it passes the limit, without waiting for the rest.

use std::time::Duration;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::TestApp;

const MEBIBYTE: usize = 1024 * 1024;
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(90);
const FORM_TYPE: &str = "multipart/form-data; boundary=x";
const PART_HEADER: &str = "--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";

/// Announces a body of 10 GB, sends one mebibyte over `limit_mebibytes`, and returns the status.
async fn send_endless_body(path: &str, content_type: &str, limit_mebibytes: usize) -> u16 {
    let app = TestApp::start().await;
    let user = app.create_user_with("Siti", |user| user.is_verified = false).await;
    let head = format!(
        "POST {path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: {content_type}\r\nContent-Length: 10000000000\r\n\r\n{PART_HEADER}",
        user.token.as_ref().unwrap()
    );
    let request = [head.into_bytes(), vec![b' '; (limit_mebibytes + 1) * MEBIBYTE]].concat();
    let mut stream = TcpStream::connect(app.base_url.trim_start_matches("http://")).await.unwrap();
    let mut status_line = String::new();
    let exchange = async {
        // The server may close the connection before it has read the last mebibyte.
        let _ = stream.write_all(&request).await;
        BufReader::new(&mut stream).read_line(&mut status_line).await.unwrap();
    };
    tokio::time::timeout(RESPONSE_TIMEOUT, exchange).await.expect("the server answers");
    status_line.split(' ').nth(1).unwrap().parse().unwrap()
}

#[tokio::test]
async fn refuses_an_endless_upload() {
    assert_eq!(send_endless_body("/documents", FORM_TYPE, 20).await, 413);
}

#[tokio::test]
async fn refuses_an_endless_file_to_verify() {
    assert_eq!(send_endless_body("/verify", FORM_TYPE, 40).await, 413);
}

#[tokio::test]
async fn refuses_an_endless_identity_image() {
    assert_eq!(send_endless_body("/kyc", FORM_TYPE, 4).await, 413);
}

#[tokio::test]
async fn refuses_an_endless_json_body() {
    assert_eq!(send_endless_body("/auth/otp/request", "application/json", 1).await, 413);
}

#[tokio::test]
async fn refuses_an_endless_ocsp_request() {
    assert_eq!(send_endless_body("/pki/ocsp", "application/ocsp-request", 1).await, 413);
}
