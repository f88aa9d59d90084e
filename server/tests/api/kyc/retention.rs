use std::path::Path;

use absah_dev::fakes::FakeOutcome;
use absah_dev::users::TEST_PIN;
use chrono::TimeDelta;
use serde_json::json;

use super::{create_applicant, enroll};
use crate::support::TestApp;

const CAPTURE_IMAGE_COUNT: usize = 5;

fn read_stored_files(directory: &Path) -> Vec<Vec<u8>> {
    let paths = std::fs::read_dir(directory).unwrap().map(|entry| entry.unwrap().path());
    paths
        .flat_map(|path| {
            if path.is_dir() {
                read_stored_files(&path)
            } else {
                vec![std::fs::read(path).unwrap()]
            }
        })
        .collect()
}

async fn count_files_after(app: &TestApp, duration: TimeDelta) -> usize {
    app.advance_clock(duration);
    app.wait_for_jobs().await;
    read_stored_files(app.data_directory.path()).len()
}

#[tokio::test]
async fn images_are_stored_encrypted() {
    let app = TestApp::start().await;

    enroll(&app, &create_applicant(&app).await, FakeOutcome::Rejected).await;

    let files = read_stored_files(app.data_directory.path());
    assert_eq!(files.len(), CAPTURE_IMAGE_COUNT);
    assert!(files.iter().all(|file| !file.windows(5).any(|bytes| bytes == b"JFIF\0")));
}

#[tokio::test]
async fn enrolled_face_is_stored_encrypted() {
    let app = TestApp::start().await;

    enroll(&app, &create_applicant(&app).await, FakeOutcome::Verified).await;

    let query = "enrolled_faces WHERE position('matcher_id' IN encrypted_face) = 0";
    assert_eq!(app.count_rows(query).await, 1);
}

#[tokio::test]
async fn approval_deletes_the_images_and_keeps_the_scores() {
    let app = TestApp::start().await;

    enroll(&app, &create_applicant(&app).await, FakeOutcome::Verified).await;

    assert_eq!(count_files_after(&app, TimeDelta::zero()).await, 0);
    let score = app.query_text("SELECT scores->>'card_portrait_distance' FROM kyc_checks").await;
    assert_eq!(score.as_deref(), Some("0.25"));
}

#[tokio::test]
async fn rejected_images_are_deleted_after_seven_days() {
    let app = TestApp::start().await;
    enroll(&app, &create_applicant(&app).await, FakeOutcome::Rejected).await;

    let count_on_day_six = count_files_after(&app, TimeDelta::days(6)).await;
    let count_on_day_seven = count_files_after(&app, TimeDelta::days(1)).await;

    assert_eq!((count_on_day_six, count_on_day_seven), (CAPTURE_IMAGE_COUNT, 0));
    assert_eq!(app.count_rows("kyc_checks WHERE encrypted_face IS NOT NULL").await, 0);
}

#[tokio::test]
async fn images_stay_while_staff_have_not_decided() {
    let app = TestApp::start().await;
    enroll(&app, &create_applicant(&app).await, FakeOutcome::StaffReview).await;

    assert_eq!(count_files_after(&app, TimeDelta::days(8)).await, CAPTURE_IMAGE_COUNT);
}

#[tokio::test]
async fn account_deletion_removes_the_images_and_the_case() {
    let app = TestApp::start().await;
    let (user, staff) = (create_applicant(&app).await, app.create_staff().await);
    enroll(&app, &user, FakeOutcome::StaffReview).await;

    user.post("/me/delete", json!({"pin": TEST_PIN})).await.expect_ok();

    assert_eq!(count_files_after(&app, TimeDelta::zero()).await, 0);
    assert_eq!(staff.get("/staff/cases").await.expect_ok(), json!([]));
}

#[tokio::test]
async fn account_deletion_removes_the_enrolled_face_and_the_national_id_hash() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::Verified).await;

    user.post("/me/delete", json!({"pin": TEST_PIN})).await.expect_ok();

    assert_eq!(app.count_rows("enrolled_faces").await, 0);
    assert_eq!(app.count_rows("kyc_checks WHERE confirmed_national_id_hash IS NOT NULL").await, 0);
}

#[tokio::test]
async fn data_export_holds_the_consent_record() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::Verified).await;

    let export = user.get("/me/export").await.expect_ok();

    assert!(export["identity"]["checks"][0]["consentedAt"].is_string(), "{export}");
}
