//! Creates the sample documents through the real services.

use std::collections::HashMap;

use absah_server::db::job_queue::Job;
use absah_server::domain::workflow::{
    DEFAULT_TIME_ZONE, FieldInput, FieldType, RecipientInput, RecipientRole,
};
use absah_server::error::{AppError, AppResult};
use absah_server::localization::Locale;
use absah_server::services::auth::{Caller, SigningProof, create_signing_challenge};
use absah_server::services::documents::{self, Requester, SignatureInput, Upload};
use absah_server::services::{AppState, notices};
use anyhow::Context;
use aws_lc_rs::digest::{SHA256, digest};
use chrono::{Datelike, TimeDelta};
use diesel::QueryableByName;
use diesel::sql_types::Bytea;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::TestLogin;
use super::contract::{Contract, typeset_contract};
use super::samples::{SAMPLES, Sample, Step};
use crate::fakes::Fakes;
use crate::users::{TEST_PIN, TestSession};

/// How long the clock advances before each step, so that timelines look lived in.
const STEP_INTERVAL: TimeDelta = TimeDelta::minutes(47);

pub struct DocumentSeeder<'a> {
    pub state: &'a AppState,
    pub fakes: &'a Fakes,
    /// By e-mail address.
    pub sessions: &'a HashMap<&'static str, TestSession>,
    pub organisation_id: Uuid,
    pub member_emails: &'a [&'static str],
}

#[derive(QueryableByName)]
struct JobRow {
    #[diesel(sql_type = Bytea)]
    job: Vec<u8>,
}

/// Returns how far creating the samples advances the clock.
pub fn compute_seeding_duration() -> TimeDelta {
    let steps =
        SAMPLES.iter().flat_map(|sample| sample.steps.iter().map(move |step| (sample, step)));
    steps.map(|(sample, step)| get_step_delay(sample, step)).sum()
}

fn get_step_delay(sample: &Sample, step: &Step) -> TimeDelta {
    match (step, sample.deadline_day_count) {
        (Step::Expire, Some(day_count)) => TimeDelta::days(day_count),
        _ => STEP_INTERVAL,
    }
}

impl DocumentSeeder<'_> {
    pub async fn create_samples(&self) -> AppResult<()> {
        for (sample, number) in SAMPLES.iter().zip(1..) {
            let (document_id, sha256) = self.create_draft(sample, number).await?;
            for step in sample.steps {
                self.fakes.clock.advance(get_step_delay(sample, step));
                self.apply_step(sample, step, document_id, &sha256).await?;
            }
        }
        self.deliver_messages().await
    }

    /// Returns the draft's id and the hash of its file.
    async fn create_draft(&self, sample: &Sample, number: u32) -> AppResult<(Uuid, String)> {
        let state = self.state;
        let signers = sample.recipients.iter().filter(|(_, role)| *role == RecipientRole::Signer);
        let (bytes, blocks) = typeset_contract(&Contract {
            heading: sample.heading,
            number: &format!("{number:03}/CONTOH/{}", state.now().year()),
            party_names: &signers.map(|(login, _)| login.name).collect::<Vec<_>>(),
            articles: sample.articles,
        })?;
        let upload = Upload { sha256: hex::encode(digest(&SHA256, &bytes)), bytes: bytes.into() };
        let (_, sender) = self.load_requester(sample, sample.sender).await?;
        let draft = documents::create_draft(state, &sender, None, sample.title, upload).await?;
        let id = draft.workflow.document.id;

        let recipients = (sample.recipients.iter())
            .map(|&(login, role)| RecipientInput {
                contact: login.email.to_owned(),
                role,
                previous_contact: None,
            })
            .collect();
        let draft =
            documents::set_recipients(state, &sender, id, sample.sequence, recipients).await?;
        let steps = draft.workflow.recipients.iter();
        let signer_steps = steps.filter(|step| step.role == RecipientRole::Signer);
        let fields: Vec<FieldInput> = signer_steps
            .zip(blocks)
            .flat_map(|(step, block)| {
                [(FieldType::Signature, block.signature), (FieldType::Date, block.date)].map(
                    |(field_type, placement)| FieldInput {
                        recipient_id: step.id,
                        field_type,
                        placement,
                    },
                )
            })
            .collect();
        documents::set_fields(state, &sender, id, &fields).await?;
        let deadline = sample.deadline_day_count.map(|count| state.now() + TimeDelta::days(count));
        documents::set_deadline(state, &sender, id, deadline).await?;
        Ok((id, draft.workflow.get_newest_run().file_sha256.clone()))
    }

    async fn apply_step(
        &self,
        sample: &Sample,
        step: &Step,
        id: Uuid,
        sha256: &str,
    ) -> AppResult<()> {
        let login = match *step {
            Step::Send | Step::Cancel(_) | Step::Expire => sample.sender,
            Step::Open(login)
            | Step::Sign(login)
            | Step::Approve(login)
            | Step::Return(login, _)
            | Step::Decline(login, _) => login,
        };
        let (state, (caller, requester)) = (self.state, &self.load_requester(sample, login).await?);
        match step {
            Step::Send => documents::send_document(state, requester, id).await,
            // Opening a document enforces its deadline.
            Step::Open(_) | Step::Expire => documents::open_document(state, requester, id).await,
            Step::Sign(_) => {
                let otp = self.request_otp(caller, requester, id).await?;
                let input =
                    SignatureInput { sha256: sha256.to_owned(), otp, time_zone: DEFAULT_TIME_ZONE };
                documents::sign_document(state, caller, requester, id, &input).await
            }
            Step::Approve(_) => documents::approve_document(state, requester, id, "").await,
            Step::Return(_, note) => documents::return_document(state, requester, id, note).await,
            Step::Decline(_, reason) => {
                documents::decline_document(state, requester, id, reason).await
            }
            Step::Cancel(reason) => documents::cancel_document(state, requester, id, reason).await,
        }
        .map(drop)
    }

    /// Returns `login` in the account that holds `sample` for them.
    async fn load_requester(
        &self,
        sample: &Sample,
        login: TestLogin,
    ) -> AppResult<(Caller, Requester)> {
        let mut session = self.sessions[login.email].clone();
        if sample.is_from_organisation && self.member_emails.contains(&login.email) {
            session.account_id = self.organisation_id;
        }
        let mut caller = session.load_caller(self.state).await?;
        caller.client.locale = Locale::Id;
        // RFC 5737 reserves this network for documentation.
        caller.client.ip_address = Some([203, 0, 113, login.name.as_bytes()[0]].into());
        let requester = Requester::load(self.state, &caller).await?;
        Ok((caller, requester))
    }

    async fn request_otp(
        &self,
        caller: &Caller,
        requester: &Requester,
        id: Uuid,
    ) -> AppResult<String> {
        let runs = documents::list_signable_runs(self.state, &requester.actor, &[id]).await?;
        let proof = SigningProof::Pin(TEST_PIN.to_owned());
        create_signing_challenge(self.state, caller, &proof, &runs).await?;
        self.deliver_messages().await?;
        let messages = self.fakes.messages.list_messages(Some(&caller.session.contact));
        Ok(messages.into_iter().find_map(|message| message.otp).context("no OTP was sent")?)
    }

    /// Runs the queued jobs that send messages, because no worker runs while seeding.
    async fn deliver_messages(&self) -> AppResult<()> {
        let query = diesel::sql_query(
            "DELETE FROM apalis.jobs WHERE convert_from(job, 'UTF8')::jsonb->>'type' = 'send_message' RETURNING job",
        );
        let rows: Vec<JobRow> = query.load(&mut *self.state.database.get().await?).await?;
        for row in rows {
            let job = serde_json::from_slice(&row.job).map_err(AppError::internal)?;
            if let Job::SendMessage { encrypted_message } = job {
                notices::deliver_message(self.state, &encrypted_message).await?;
            }
        }
        Ok(())
    }
}
