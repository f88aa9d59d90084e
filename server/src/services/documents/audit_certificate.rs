//! The audit certificate: a sealed PDF with a run's parties, hashes and events.

use absah_pades::{self as pades, AuditCertificate, AuditParty, LabeledValue};
use anyhow::Context;
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::downloads::{build_file_name, get_sent_run};
use super::notifications::format_sender;
use super::{Requester, build_status_url, open_document};
use crate::domain::workflow::{
    AuditEntry, DEFAULT_TIME_ZONE, DocumentRow, RecipientRow, RunRow, format_time,
};
use crate::error::AppResult;
use crate::localization::{Locale, Text};
use crate::services::AppState;
use crate::services::certificates::load_seal;
use crate::services::download::Download;

/// Creates and seals the certificate of the newest sent run that the caller sees. It is not
/// stored, so it never holds an IP address or coordinates that have been erased.
pub async fn download_audit_certificate(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<Download> {
    let detail = open_document(state, requester, document_id).await?;
    let run = get_sent_run(&detail)?;
    let permit = state.download_limiter.acquire_permit(requester.actor.user_id)?;
    let entries: Vec<&AuditEntry> = detail
        .audit_entries
        .iter()
        .filter(|entry| entry.event.run_number <= run.run_number)
        .collect();
    let (now, locale) = (detail.now, requester.locale);
    let formatter = Formatter { locale };
    let localize = |id: &str| Text::new(id).localize(locale);
    let steps = detail.workflow.list_steps(run.id);
    let certificate = AuditCertificate {
        language: locale.to_string(),
        heading: localize("audit-heading"),
        document_title: run.title.clone(),
        status: Text::new("run-state").with("state", run.state.as_str()).localize(locale),
        summary: formatter.describe_run(&detail.workflow.document, run, &entries),
        status_url: Some(build_status_url(state, run)),
        parties_heading: localize("audit-parties-heading"),
        parties: steps.map(|step| formatter.describe_step(step)).collect(),
        events_heading: localize("audit-events-heading"),
        events: entries.iter().map(|entry| formatter.describe_event(entry)).collect(),
        seal_note: Text::new("audit-seal-note")
            .with("time", formatter.format_time(now))
            .localize(locale),
    };
    let seal = load_seal(&mut *state.database.get().await?, state).await?;
    let create = move || pades::create_audit_certificate(&certificate, now, &seal);
    let bytes = state.cpu_pool.run(create).await?.context("cannot create the audit certificate")?;
    let file_name = build_file_name(&run.title, Some("file-name-audit-certificate"), locale);
    let content = state.download_budget.stream_from_disk(bytes).await?;
    Ok(Download { file_name, content, permit })
}

struct Formatter {
    locale: Locale,
}

impl Formatter {
    fn describe_run(
        &self,
        document: &DocumentRow,
        run: &RunRow,
        entries: &[&AuditEntry],
    ) -> Vec<LabeledValue> {
        let mut newest_events = entries.iter().rev().map(|entry| &entry.event);
        let sequence = Text::new("audit-sequence").with("sequence", run.sequence.as_str());
        self.label_values([
            ("document-id", Some(document.id.to_string())),
            ("sender", Some(format_sender(document))),
            ("sent-at", run.sent_at.map(|time| self.format_time(time))),
            ("ended-at", run.ended_at.map(|time| self.format_time(time))),
            ("sequence", Some(sequence.localize(self.locale))),
            ("page-count", Some(run.file_layout.pages.len().to_string())),
            ("uploaded-hash", run.file_layout.uploaded_sha256.clone()),
            ("base-hash", Some(run.file_sha256.clone())),
            (
                "revision-hash",
                newest_events.find_map(|event| event.evidence.revision_sha256.clone()),
            ),
            ("chain-hash", entries.last().map(|entry| entry.event.hash.clone())),
        ])
    }

    fn describe_step(&self, step: &RecipientRow) -> AuditParty {
        let role = Text::new("recipient-role").with("role", step.role.as_str());
        let state = Text::new("recipient-state").with("state", step.state.as_str());
        AuditParty {
            name: step.name.clone().unwrap_or_else(|| step.contact.clone()),
            status: format!("{} · {}", role.localize(self.locale), state.localize(self.locale)),
            details: self.label_values([
                ("contact", Some(step.contact.clone())),
                ("opened-at", step.opened_at.map(|time| self.format_time(time))),
                ("acted-at", step.acted_at.map(|time| self.format_time(time))),
                ("certificate-serial", step.certificate_serial.clone()),
                ("note", step.note.clone()),
            ]),
            signature_image: step.stamp.as_ref().map(|stamp| stamp.image.clone()),
        }
    }

    fn describe_event(&self, AuditEntry { event, origin }: &AuditEntry) -> pades::AuditEntry {
        let origin = origin.as_ref();
        let coordinates = origin.and_then(|origin| origin.latitude.zip(origin.longitude));
        let details = self.label_values([
            ("note", event.note.clone()),
            ("ip-address", origin.and_then(|origin| origin.ip_address.clone())),
            (
                "coordinates",
                coordinates.map(|(latitude, longitude)| format!("{latitude:.5}, {longitude:.5}")),
            ),
            ("certificate-serial", event.evidence.certificate_serial.clone()),
        ]);
        pades::AuditEntry {
            time: self.format_time(event.occurred_at),
            description: Text::new("audit-event")
                .with("action", event.action.as_str())
                .with("name", event.actor_name.as_deref().unwrap_or_default())
                .localize(self.locale),
            details: details.iter().map(|item| format!("{}: {}", item.label, item.value)).collect(),
        }
    }

    /// Labels each value that is present with the message `audit-label-<name>`.
    fn label_values<const N: usize>(
        &self,
        values: [(&str, Option<String>); N],
    ) -> Vec<LabeledValue> {
        let label_value = |(name, value): (&str, Option<String>)| {
            let label = Text::new(format!("audit-label-{name}")).localize(self.locale);
            Some(LabeledValue { label, value: value? })
        };
        values.into_iter().filter_map(label_value).collect()
    }

    fn format_time(&self, time: DateTime<Utc>) -> String {
        format_time(time, DEFAULT_TIME_ZONE, self.locale)
    }
}
