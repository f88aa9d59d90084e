//! The interface behind which an operator can add to the automatic check, and its default.

use std::path::Path;
use std::sync::Arc;

use absah_kyc::{
    CheckError, CheckReport, CheckRequest, IdentityChecker, InferenceError, Thresholds,
};
use anyhow::Context;
use async_trait::async_trait;
use tokio::sync::Mutex;
use uuid::Uuid;

#[async_trait]
pub trait KycChecker: Send + Sync {
    /// The `matcher_id` of the enrolled faces that this checker can compare.
    fn matcher_id(&self) -> &str;

    /// Judges the images of the user `user_id`. An error ends the check without using an attempt.
    async fn check_identity(
        &self,
        user_id: Uuid,
        request: CheckRequest,
    ) -> Result<CheckReport, CheckError>;
}

/// Runs the neural networks of `absah_kyc` in this process.
pub struct ModelKycChecker {
    matcher_id: String,
    /// One check uses every core, so concurrent ones would only add memory.
    checker: Arc<Mutex<IdentityChecker>>,
}

impl ModelKycChecker {
    pub fn load(model_directory: &Path, thresholds: Thresholds) -> anyhow::Result<Self> {
        let checker = IdentityChecker::load(model_directory, thresholds)
            .context("cannot load the identity check's models from MODEL_DIRECTORY")?;
        Ok(Self {
            matcher_id: checker.matcher_id().to_owned(),
            checker: Arc::new(Mutex::new(checker)),
        })
    }
}

#[async_trait]
impl KycChecker for ModelKycChecker {
    fn matcher_id(&self) -> &str {
        &self.matcher_id
    }

    async fn check_identity(
        &self,
        _: Uuid,
        request: CheckRequest,
    ) -> Result<CheckReport, CheckError> {
        let checker = self.checker.clone().lock_owned().await;
        tokio::task::spawn_blocking(move || checker.check_identity(&request))
            .await
            .map_err(|error| InferenceError(error.to_string()))?
    }
}
