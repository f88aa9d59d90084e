use std::collections::HashMap;
use std::sync::Mutex;
use std::time::Duration;

use absah_kyc::{
    CheckError, CheckReport, CheckRequest, FaceEmbedding, InferenceError, ModelHashes, Outcome,
    Reason, Scores,
};
use absah_server::services::kyc::KycChecker;
use async_trait::async_trait;
use serde::Deserialize;
use uuid::Uuid;

const MATCHER_ID: &str = "fake";

#[derive(Clone, Copy, Default, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum FakeOutcome {
    #[default]
    Verified,
    Rejected,
    StaffReview,
    ServerFault,
}

/// Looks at no image. It passes every check, unless [`Self::set_next_outcome`] said otherwise.
#[derive(Default)]
pub struct FakeKycChecker {
    delay: Duration,
    next_outcomes: Mutex<HashMap<Uuid, FakeOutcome>>,
}

impl FakeKycChecker {
    /// Creates a checker that takes `delay`, so that the app shows its Pending state.
    pub fn with_delay(delay: Duration) -> Self {
        Self { delay, ..Self::default() }
    }

    /// Decides the user's next check only.
    pub fn set_next_outcome(&self, user_id: Uuid, outcome: FakeOutcome) {
        self.next_outcomes.lock().expect("no holder panics").insert(user_id, outcome);
    }

    /// Returns the face that this checker sees in everyone.
    pub fn create_face() -> FaceEmbedding {
        FaceEmbedding { matcher_id: MATCHER_ID.to_owned(), values: vec![0.0] }
    }
}

#[async_trait]
impl KycChecker for FakeKycChecker {
    fn matcher_id(&self) -> &str {
        MATCHER_ID
    }

    async fn check_identity(
        &self,
        user_id: Uuid,
        request: CheckRequest,
    ) -> Result<CheckReport, CheckError> {
        tokio::time::sleep(self.delay).await;
        let (score_name, uncertain_reason) = match request.card {
            Some(_) => ("card_portrait_distance", Reason::CardPortraitUncertain),
            None => ("enrolled_face_distance", Reason::EnrolledFaceUncertain),
        };
        let next_outcome = self.next_outcomes.lock().expect("no holder panics").remove(&user_id);
        let (outcome, distance) = match next_outcome.unwrap_or_default() {
            FakeOutcome::Verified => (Outcome::Passed, 0.25),
            FakeOutcome::Rejected => (Outcome::Rejected(Reason::BlinkNotDetected), 0.25),
            FakeOutcome::StaffReview => (Outcome::Uncertain(uncertain_reason), 0.5),
            FakeOutcome::ServerFault => {
                return Err(InferenceError("requested fault".to_owned()).into());
            }
        };
        Ok(CheckReport {
            outcome,
            scores: Scores::from([(score_name.to_owned(), distance)]),
            face: Some(Self::create_face()),
            is_national_id_confirmed: request.card.is_some(),
            model_hashes: ModelHashes::new(),
        })
    }
}
