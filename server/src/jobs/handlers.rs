//! Maps each job to its service.

use crate::db::job_queue::Job;
use crate::error::AppResult;
use crate::services::{AppState, authority, certificates, cleanup, documents, kyc, notices};

/// An error makes apalis retry the job with backoff.
pub async fn run_job(state: &AppState, job: Job) -> AppResult<()> {
    match job {
        Job::SendMessage { encrypted_message } => {
            Ok(notices::deliver_message(state, &encrypted_message).await?)
        }
        Job::DeleteFile { file_id } => Ok(state.files.delete(file_id).await?),
        Job::EvaluateKycCheck { check_id } => kyc::evaluate_check(state, check_id).await,
        Job::ExpireKycChecks => kyc::expire_checks(state).await,
        Job::DeleteUnrecordedFiles => cleanup::delete_unrecorded_files(state).await,
        Job::RenewAuthorityData => authority::renew_authority_data(state).await,
        Job::ReportAuthorityExpiries => authority::report_expiries(state).await,
        Job::ProcessExpiringCertificates => {
            certificates::process_expiring_certificates(state).await
        }
        Job::NotifyCertificateRevoked { certificate_id } => {
            certificates::notify_certificate_revoked(state, certificate_id).await
        }
        Job::ProcessDueDocuments => documents::process_due_documents(state).await,
        Job::DeleteExpiredRows => cleanup::delete_expired_rows(state).await,
    }
}
