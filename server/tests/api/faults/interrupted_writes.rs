//! A request that fails part-way answers with an error, changes nothing, and works when repeated.

use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use serde_json::json;

use super::unwritable_store::UnwritableStore;
use crate::support::documents::*;
use crate::support::{TestApp, TestResponse, TestUser};

/// The list is rewritten after the file, the rows and the audit event, and before the commit.
const CUT_CONNECTIONS_TRIGGER: &str = "
    CREATE FUNCTION cut_connections() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_terminate_backend(pid, 10000) FROM pg_stat_activity
            WHERE datname = current_database() AND usename = current_user
              AND pid <> pg_backend_pid();
        PERFORM pg_terminate_backend(pg_backend_pid());
        RETURN NULL;
    END $$;
    CREATE TRIGGER cut_connections AFTER INSERT ON list_entries
        EXECUTE FUNCTION cut_connections()";

const DOCUMENT_TABLES: [&str; 9] = [
    "documents",
    "workflow_runs",
    "recipients",
    "revisions",
    "files",
    "audit_events",
    "list_entries",
    "signing_grants",
    "(SELECT id FROM apalis.jobs WHERE idempotency_key IS NULL)",
];

#[derive(Clone, Copy)]
enum Fault {
    CutConnections,
    FullStorage,
}

struct Scenario {
    app: TestApp,
    siti: TestUser,
    is_storage_full: Arc<AtomicBool>,
}

impl Scenario {
    async fn start() -> Self {
        let is_storage_full = Arc::new(AtomicBool::new(false));
        let app = TestApp::start_with(|_, dependencies| {
            let (inner, is_full) = (dependencies.object_store.clone(), is_storage_full.clone());
            dependencies.object_store = Arc::new(UnwritableStore { inner, is_full });
        })
        .await;
        let siti = app.create_user("Siti Rahmawati").await;
        Self { app, siti, is_storage_full }
    }

    async fn set_fault(&self, fault: Fault, is_active: bool) {
        match fault {
            Fault::FullStorage => self.is_storage_full.store(is_active, Ordering::SeqCst),
            Fault::CutConnections => {
                let removal = "DROP FUNCTION cut_connections CASCADE";
                let statements = if is_active { CUT_CONNECTIONS_TRIGGER } else { removal };
                self.app.execute_sql(statements).await.unwrap();
            }
        }
    }

    async fn dump_document_rows(&self) -> Vec<Option<String>> {
        let mut dumps = Vec::new();
        for table in DOCUMENT_TABLES {
            let query = format!("SELECT string_agg(t::text, ' ' ORDER BY t::text) FROM {table} t");
            dumps.push(self.app.query_text(&query).await);
        }
        dumps
    }

    async fn assert_recovery(&self, fault: Fault, send_request: impl AsyncFn() -> TestResponse) {
        self.app.wait_for_jobs().await;
        let expected_rows = self.dump_document_rows().await;

        self.set_fault(fault, true).await;
        send_request().await.expect_refusal(500, "internal_error");
        self.set_fault(fault, false).await;

        assert_eq!(self.dump_document_rows().await, expected_rows);
        send_request().await.expect_ok();
    }
}

async fn check_upload_recovery(fault: Fault) {
    let scenario = Scenario::start().await;
    let (siti, file) = (&scenario.siti, create_blank_pdf(1));

    scenario.assert_recovery(fault, async || siti.upload(DOCUMENT_TITLE, &file).await).await;

    assert_eq!(siti.list_statuses("drafts").await, json!(["draft"]));
}

async fn check_send_recovery(fault: Fault) {
    let scenario = Scenario::start().await;
    let (siti, contact) = (&scenario.siti, "budi@example.com");
    let recipients = [(contact.to_owned(), "signer")];
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &recipients).await;

    let send_draft = async || siti.post_action(&draft, "send", json!({})).await;
    scenario.assert_recovery(fault, send_draft).await;

    assert_eq!(scenario.app.list_document_subjects(contact).await.len(), 1);
}

async fn check_signature_recovery(fault: Fault) {
    let scenario = Scenario::start().await;
    let siti = &scenario.siti;
    let document = siti.send_document("serial", &[as_signer(siti)]).await;
    let otp = scenario.app.request_signing_otp(siti, &[&document]).await;

    scenario.assert_recovery(fault, async || siti.sign_with_otp(&document, &otp).await).await;

    let verification = siti.verify_download(&document, "signed-file").await;
    assert_eq!(verification["verdict"], "valid");
    assert_eq!(pluck(&verification["signatures"], "type"), json!(["signature", "timestamp"]));
}

#[tokio::test]
async fn upload_recovers_from_cut_connections() {
    check_upload_recovery(Fault::CutConnections).await;
}

#[tokio::test]
async fn upload_recovers_from_full_storage() {
    check_upload_recovery(Fault::FullStorage).await;
}

#[tokio::test]
async fn send_recovers_from_cut_connections() {
    check_send_recovery(Fault::CutConnections).await;
}

#[tokio::test]
async fn send_recovers_from_full_storage() {
    check_send_recovery(Fault::FullStorage).await;
}

#[tokio::test]
async fn signature_recovers_from_cut_connections() {
    check_signature_recovery(Fault::CutConnections).await;
}

#[tokio::test]
async fn signature_recovers_from_full_storage() {
    check_signature_recovery(Fault::FullStorage).await;
}
