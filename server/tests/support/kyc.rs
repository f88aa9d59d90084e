//! Builds and submits identity captures.

use std::io::Cursor;

use image::{ImageFormat, RgbImage};
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use super::{TestApp, TestClient, TestResponse};

pub const PROMPTS: [&str; 4] = ["neutral", "blink", "turn_left", "turn_right"];

pub fn encode_blank_image(format: ImageFormat, width: u32, height: u32) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    RgbImage::new(width, height).write_to(&mut output, format).unwrap();
    output.into_inner()
}

/// The image parts of `POST /kyc`, by name.
#[derive(Clone)]
pub struct TestCapture(pub Vec<(&'static str, Vec<u8>)>);

impl TestCapture {
    /// Returns a card and one frame for each prompt, all without content that a checker could use.
    pub fn create_blank() -> Self {
        let image = encode_blank_image(ImageFormat::Jpeg, 8, 8);
        Self(PROMPTS.into_iter().chain(["card"]).map(|name| (name, image.clone())).collect())
    }

    /// Replaces the parts called `name`.
    pub fn with_parts(
        mut self,
        name: &'static str,
        images: impl IntoIterator<Item = Vec<u8>>,
    ) -> Self {
        self.0.retain(|(part_name, _)| *part_name != name);
        self.0.extend(images.into_iter().map(|image| (name, image)));
        self
    }

    pub async fn submit(&self, client: &TestClient, challenge: &Value) -> TestResponse {
        let mut form =
            Form::new().text("challengeId", challenge["id"].as_str().unwrap().to_owned());
        for (name, image) in &self.0 {
            form = form.part(*name, Part::bytes(image.clone()).file_name("photo.jpg"));
        }
        client.post_form("/kyc", form).await
    }

    /// Answers a new challenge for `purpose`, waits for the decision, and returns the `KycState`.
    pub async fn run_check(&self, app: &TestApp, client: &TestClient, purpose: &str) -> Value {
        let challenge = request_kyc_challenge(client, purpose).await.expect_ok();
        self.submit(client, &challenge).await.expect_ok();
        app.wait_for_jobs().await;
        client.get("/kyc/status").await.expect_ok()
    }
}

pub async fn request_kyc_challenge(client: &TestClient, purpose: &str) -> TestResponse {
    client.post("/kyc/challenges", json!({"hasConsented": true, "purpose": purpose})).await
}
