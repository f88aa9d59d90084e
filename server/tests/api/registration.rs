use serde_json::{Value, json};

use crate::support::TestApp;

const EMAIL: &str = "siti@example.com";
const PHONE: &str = "+6281234567890";

fn create_form() -> Value {
    json!({
        "name": " Siti  Nur’aini ",
        "nationalId": "3273 0145 0890 0004",
        "dob": "1990-08-05",
        "email": " Siti@Example.COM ",
        "phone": "0812-3456-7890",
    })
}

fn create_form_with(field: &str, value: &str) -> Value {
    let mut form = create_form();
    form[field] = value.into();
    form
}

#[tokio::test]
async fn stores_the_cleaned_form() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    let me = client.post("/auth/register", create_form()).await.expect_ok();

    assert_eq!(
        json!([me["name"], me["nationalId"], me["email"], me["phone"], me["kycStatus"]]),
        json!(["Siti Nur’aini", "3273 •••• •••• 0004", EMAIL, PHONE, "none"])
    );
}

#[tokio::test]
async fn never_stores_the_whole_national_id() {
    let app = TestApp::start().await;

    app.sign_in(EMAIL).await.post("/auth/register", create_form()).await.expect_ok();

    assert_eq!(app.count_rows("users WHERE users::text ~ '0145 ?0890'").await, 0);
}

#[tokio::test]
async fn creates_the_personal_account() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    client.post("/auth/register", create_form()).await.expect_ok();

    assert_eq!(client.get("/accounts").await.expect_ok()["accounts"][0]["type"], "personal");
}

#[tokio::test]
async fn names_the_field_of_a_15_digit_national_id() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    let response =
        client.post("/auth/register", create_form_with("nationalId", "327301450890000")).await;

    assert_eq!(
        response.expect_refusal(422, "invalid_national_id")["details"]["field"],
        "nationalId"
    );
}

#[tokio::test]
async fn accepts_a_national_id_whose_embedded_birth_date_differs() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    client.post("/auth/register", create_form_with("dob", "1975-12-31")).await.expect_ok();
}

#[tokio::test]
async fn requires_the_contact_that_signed_in() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    let response =
        client.post("/auth/register", create_form_with("email", "other@example.com")).await;

    response.expect_refusal(422, "session_contact_missing");
}

#[tokio::test]
async fn lets_someone_else_register_with_the_unverified_contact() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await.post("/auth/register", create_form()).await.expect_ok();
    let other = app.sign_in(PHONE).await;

    other.post("/auth/register", create_form_with("email", "other@example.com")).await.expect_ok();
}

#[tokio::test]
async fn refuses_the_profile_before_registration() {
    let app = TestApp::start().await;

    app.sign_in(EMAIL).await.get("/me").await.expect_refusal(403, "registration_required");
}

#[tokio::test]
async fn corrects_the_details_of_an_unverified_user() {
    let app = TestApp::start().await;
    let siti = app.create_user_with("Siti", |user| user.is_verified = false).await;

    let me =
        siti.put("/me/registration", create_form_with("name", "Siti Aminah")).await.expect_ok();

    assert_eq!(me["name"], "Siti Aminah");
}

#[tokio::test]
async fn refuses_to_change_the_details_of_a_verified_user() {
    let app = TestApp::start().await;
    let siti = app.create_user("Siti").await;

    siti.put("/me/registration", create_form()).await.expect_refusal(409, "registration_locked");
}

#[tokio::test]
async fn locks_earlier_sessions_when_the_first_pin_is_set() {
    let app = TestApp::start().await;
    let first = app.sign_in(EMAIL).await;
    first.post("/auth/register", create_form()).await.expect_ok();
    let second = app.sign_in(EMAIL).await;

    second.put("/me/pin", json!({"pin": "135792"})).await.expect_ok();

    first.get("/me").await.expect_refusal(403, "session_locked");
}
