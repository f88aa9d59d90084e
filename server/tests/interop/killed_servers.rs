//! Two production processes on one database, killed with SIGKILL while they sign.

use std::cell::{Cell, RefCell};
use std::collections::HashSet;

use futures_util::future::join_all;
use futures_util::{StreamExt, stream};
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};
use reqwest::Method;
use serde_json::json;

use crate::support::authority::read_output;
use crate::support::documents::*;
use crate::support::{ServerProcess, SmtpServer, TestApp, TestUser, find_free_port, wait_until};

const SIGNER_COUNT: usize = 5;
/// One process is killed in each batch.
const BATCH_COUNT: usize = 10;
const DOCUMENTS_PER_BATCH: usize = 10;
const CONCURRENT_REQUEST_COUNT: usize = 8;

struct Signature<'a> {
    signer: &'a TestUser,
    document: &'a TestDocument,
    otp: String,
}

impl Signature<'_> {
    /// Returns whether the server acknowledged the signature, and `false` if the connection broke.
    async fn try_sign(&self, base_url: &str) -> bool {
        let client = self.signer.with_base_url(base_url);
        let request = client.build_request(Method::POST, &self.document.build_path("/sign"));
        let body = json!({"sha256": self.document.0["sha256"], "otp": self.otp});
        let Ok(response) = request.json(&body).send().await else { return false };
        assert_eq!(response.status(), 200, "{:?}", response.text().await);
        true
    }
}

async fn send_documents(sender: &TestUser, signers: &[TestUser]) -> Vec<TestDocument> {
    let recipients: Vec<_> = signers.iter().map(as_signer).collect();
    let send_document = async |index| {
        let draft = sender.upload(&format!("Lease {index}"), &create_blank_pdf(1)).await;
        sender.send_draft(&TestDocument(draft.expect_ok()), "parallel", &recipients).await
    };
    stream::iter(0..BATCH_COUNT * DOCUMENTS_PER_BATCH)
        .map(send_document)
        .buffered(4)
        .collect()
        .await
}

/// Returns every signature, ordered by document, so that signers compete for the same row.
async fn issue_challenges<'a>(
    app: &TestApp,
    signers: &'a [TestUser],
    documents: &'a [TestDocument],
) -> Vec<Signature<'a>> {
    let mut signatures = Vec::new();
    for chunk in documents.chunks(50) {
        for signer in signers {
            let otp = app.request_signing_otp(signer, &Vec::from_iter(chunk)).await;
            signatures.extend(chunk.iter().map(|document| Signature {
                signer,
                document,
                otp: otp.clone(),
            }));
        }
    }
    // A slow machine must not outlast the codes.
    app.execute_sql("UPDATE otps SET sent_at = sent_at + interval '1 hour'").await.unwrap();
    signatures.sort_by_key(|signature| signature.document.get_id());
    signatures
}

/// Signs `batch` on both servers, and kills `victim` after `kill_after_count` signatures. Only a
/// request that was not acknowledged is repeated. Returns the number of those.
async fn sign_batch(
    batch: &[Signature<'_>],
    victim: &mut ServerProcess,
    survivor: &ServerProcess,
    kill_after_count: usize,
) -> usize {
    let urls = [victim.base_url.clone(), survivor.base_url.clone()];
    let repeated_count = Cell::new(0);
    let sign = async |(index, signature): (usize, &Signature)| {
        if !signature.try_sign(&urls[index % 2]).await {
            repeated_count.update(|count| count + 1);
            assert!(signature.try_sign(&survivor.base_url).await);
        }
    };
    let requests = stream::iter(batch).enumerate().map(sign);
    let mut results = requests.buffer_unordered(CONCURRENT_REQUEST_COUNT).enumerate();
    while let Some((index, ())) = results.next().await {
        if index == kill_after_count {
            victim.child.start_kill().unwrap();
        }
    }
    repeated_count.get()
}

#[tokio::test]
async fn loses_and_doubles_nothing_when_servers_are_killed_during_500_signatures() {
    let (app, smtp_port) = (TestApp::start().await, find_free_port());
    let mut smtp = SmtpServer::start(smtp_port).await;
    let sender = app.create_user("Siti").await;
    let names: Vec<String> = (0..SIGNER_COUNT).map(|index| format!("Signer{index}")).collect();
    let signers = join_all(names.iter().map(|name| app.create_user(name))).await;
    let documents = send_documents(&sender, &signers).await;
    let signatures = issue_challenges(&app, &signers, &documents).await;
    app.stop_server().await;
    let start_server = || app.start_production_server(smtp_port);
    let (mut victim, mut survivor) = tokio::join!(start_server(), start_server());

    let distinct_mails = RefCell::new(HashSet::new());
    let collect_mails = async {
        loop {
            let mail = smtp.receive_mail().await;
            distinct_mails.borrow_mut().insert((mail.get_subject(), mail.recipients));
        }
    };
    let sign_and_kill = async {
        let (mut random, mut repeated_count) = (StdRng::seed_from_u64(1), 0);
        for batch in signatures.chunks(DOCUMENTS_PER_BATCH * SIGNER_COUNT) {
            let kill_after_count = random.random_range(0..batch.len() - CONCURRENT_REQUEST_COUNT);
            repeated_count += sign_batch(batch, &mut victim, &survivor, kill_after_count).await;
            victim = std::mem::replace(&mut survivor, start_server().await);
        }
        assert!(repeated_count >= BATCH_COUNT, "only {repeated_count} requests were interrupted");
        // The sender and each signer are told of each completion, at least once.
        let expected_count = documents.len() * (SIGNER_COUNT + 1);
        let has_all_mails = async || distinct_mails.borrow().len() == expected_count;
        wait_until("every notification is sent", has_all_mails).await;
    };
    tokio::select! {
        () = sign_and_kill => {}
        () = collect_mails => {}
    }

    let client = sender.with_base_url(&survivor.base_url);
    for document in &documents {
        let verification = client.verify_download(document, "signed-file").await;
        let entries = verification["signatures"].as_array().unwrap().iter();
        let mut signer_names: Vec<_> = entries
            .filter(|entry| entry["type"] == "signature")
            .map(|entry| entry["signerName"].as_str().unwrap())
            .collect();
        signer_names.sort_unstable();
        assert_eq!(verification["verdict"], "valid");
        assert_eq!(signer_names, names);
    }
    assert_eq!(app.count_rows("audit_events WHERE action = 'signed'").await, 500);
    let report = read_output(app.build_server_command("verify-audit").output().await.unwrap());
    assert_eq!(report.unwrap(), "All 100 audit chains are intact.\n");
}
