//! The server's side: queue a file, run a child on it and interpret the outcome.

use std::io;
use std::os::unix::process::ExitStatusExt;
use std::path::PathBuf;
use std::process::{ExitStatus, Stdio};
use std::time::Duration;

use absah_pades::validation::Validation;
use absah_pades::{InspectedUpload, MAX_VERIFY_SIZE_BYTES, Refusal};
use absah_pki::TrustStore;
use anyhow::{Context, anyhow};
use bytes::Bytes;
use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::process::{Child, Command};
use tokio::sync::Semaphore;

use super::protocol::{Request, Task, encode_line};
use super::refusal::convert_refusal;
use super::{CHILD_SUBCOMMAND, PdfRefusal};
use crate::error::{AppError, AppResult, CommonRefusal};

const DEFAULT_TIMEOUT: Duration = Duration::from_secs(5);
/// Files of one kind that may wait for a child before further ones are refused.
const MAX_QUEUED_FILE_COUNT: usize = 32;
/// Exceeds the largest normalized file with its report.
const MAX_OUTPUT_BYTES: u64 = MAX_VERIFY_SIZE_BYTES as u64;
const PANIC_EXIT_CODE: i32 = 101;

/// A binary that has the subcommand [`CHILD_SUBCOMMAND`].
#[derive(Clone)]
pub struct PdfProgram {
    pub path: PathBuf,
    /// The longest that a child may run. It gets one second less of CPU time.
    pub timeout: Duration,
}

impl PdfProgram {
    pub fn from_current_executable() -> io::Result<Self> {
        Ok(Self { path: std::env::current_exe()?, timeout: DEFAULT_TIMEOUT })
    }
}

pub struct PdfProcessor {
    program: PdfProgram,
    /// Separate, so that anonymous verification cannot fill the queue for uploads.
    admitted_uploads: Semaphore,
    admitted_validations: Semaphore,
    running: Semaphore,
}

/// What a child wrote, and how it ended.
struct Output {
    status: ExitStatus,
    line: Vec<u8>,
    attachment: Vec<u8>,
}

impl PdfProcessor {
    /// Creates a processor that runs one child per core.
    pub fn new(program: PdfProgram) -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        Self::with_capacity(program, core_count, MAX_QUEUED_FILE_COUNT)
    }

    pub fn with_capacity(program: PdfProgram, child_count: usize, max_queued_count: usize) -> Self {
        Self {
            program,
            admitted_uploads: Semaphore::new(child_count + max_queued_count),
            admitted_validations: Semaphore::new(child_count + max_queued_count),
            running: Semaphore::new(child_count),
        }
    }

    /// Inspects an upload. Refuses with a [`PdfRefusal`], `file_too_large` or `server_busy`.
    pub async fn inspect_upload(&self, file: Bytes) -> AppResult<InspectedUpload> {
        let (upload, attachment) =
            self.run_task(&self.admitted_uploads, Task::InspectUpload, &file).await?;
        let normalized_bytes = (!attachment.is_empty()).then_some(attachment);
        Ok(InspectedUpload { normalized_bytes, ..upload })
    }

    /// Validates the signatures of `file` as of `now`. Refuses like [`Self::inspect_upload`].
    pub async fn validate(
        &self,
        file: Bytes,
        trust_store: TrustStore,
        now: DateTime<Utc>,
    ) -> AppResult<Validation> {
        let task = Task::Validate { trust_store, now };
        Ok(self.run_task(&self.admitted_validations, task, &file).await?.0)
    }

    async fn run_task<T: DeserializeOwned>(
        &self,
        admitted: &Semaphore,
        task: Task,
        file: &[u8],
    ) -> AppResult<(T, Vec<u8>)> {
        let _admitted = admitted.try_acquire().map_err(|_| CommonRefusal::ServerBusy)?;
        let _running = self.running.acquire().await.map_err(AppError::internal)?;
        let max_cpu_seconds = self.program.timeout.as_secs().saturating_sub(1).max(1);
        let request = Request { task, file_size_bytes: file.len(), max_cpu_seconds };
        let exchange = exchange_messages(self.spawn_child()?, &request, file);
        // The CPU limit stops a child that the file keeps busy, so a timeout means overload.
        let output = tokio::time::timeout(self.program.timeout, exchange)
            .await
            .map_err(|_| CommonRefusal::ServerBusy)??;
        check_exit_status(output.status)?;
        let result: Result<T, Refusal> =
            serde_json::from_slice(&output.line).context("PDF child wrote invalid JSON")?;
        Ok((result.map_err(convert_refusal)?, output.attachment))
    }

    /// A panic message can quote the file, so standard error is discarded.
    fn spawn_child(&self) -> anyhow::Result<Child> {
        Command::new(&self.program.path)
            .arg(CHILD_SUBCOMMAND)
            .env_clear()
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(Stdio::null())
            .kill_on_drop(true)
            .spawn()
            .with_context(|| format!("cannot start {}", self.program.path.display()))
    }
}

async fn exchange_messages(
    mut child: Child,
    request: &Request,
    file: &[u8],
) -> anyhow::Result<Output> {
    let mut stdin = child.stdin.take().context("PDF child has no standard input")?;
    let stdout = child.stdout.take().context("PDF child has no standard output")?;
    for bytes in [&encode_line(request)?, file] {
        match stdin.write_all(bytes).await {
            // The child has died, and its exit status says why.
            Err(error) if error.kind() == io::ErrorKind::BrokenPipe => break,
            result => result?,
        }
    }
    let mut reader = BufReader::new(stdout.take(MAX_OUTPUT_BYTES));
    let (mut line, mut attachment) = (Vec::new(), Vec::new());
    reader.read_until(b'\n', &mut line).await?;
    reader.read_to_end(&mut attachment).await?;
    // A child that is still writing then fails, and its truncated output is not used.
    drop(reader);
    Ok(Output { status: child.wait().await?, line, attachment })
}

fn check_exit_status(status: ExitStatus) -> AppResult<()> {
    if status.success() {
        return Ok(());
    }
    tracing::warn!(%status, "PDF child process failed");
    // The CPU limit, a failed allocation and a stack overflow all end in a signal.
    if status.signal().is_some() {
        Err(PdfRefusal::PdfTooComplex.into())
    } else if status.code() == Some(PANIC_EXIT_CODE) {
        Err(PdfRefusal::PdfDamaged.into())
    } else {
        Err(anyhow!("PDF child process failed with {status}").into())
    }
}
