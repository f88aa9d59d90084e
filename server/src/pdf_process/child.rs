//! The child's side: limit itself, read one file, answer and exit.

use std::io::{BufRead, Read, Write};

use absah_pades::inspect_upload;
use absah_pades::validation::validate;
use rustix::process::{Resource, Rlimit, setrlimit};

use super::protocol::{Request, Task, encode_line};

#[cfg(target_os = "linux")]
const MAX_MEMORY_BYTES: u64 = 512 * 1024 * 1024;

/// Serves one request from standard input.
pub fn run_child() -> anyhow::Result<()> {
    let (mut input, mut output) = (std::io::stdin().lock(), std::io::stdout().lock());
    let mut line = String::new();
    input.read_line(&mut line)?;
    let request: Request = serde_json::from_str(&line)?;
    limit_resources(request.max_cpu_seconds)?;
    let mut file = vec![0; request.file_size_bytes];
    input.read_exact(&mut file)?;

    match request.task {
        Task::InspectUpload => {
            let result = inspect_upload(&file);
            output.write_all(&encode_line(&result)?)?;
            if let Some(bytes) = result.ok().and_then(|upload| upload.normalized_bytes) {
                output.write_all(&bytes)?;
            }
        }
        Task::Validate { trust_store, now } => {
            output.write_all(&encode_line(&validate(&file, &trust_store, now))?)?;
        }
    }
    Ok(output.flush()?)
}

/// Without new file descriptors the child can open no file or socket, such as the parent's
/// environment under `/proc`.
fn limit_resources(max_cpu_seconds: u64) -> rustix::io::Result<()> {
    let limits = [
        // macOS does not enforce a limit on memory.
        #[cfg(target_os = "linux")]
        (Resource::Data, MAX_MEMORY_BYTES),
        (Resource::Cpu, max_cpu_seconds),
        (Resource::Core, 0),
        (Resource::Nofile, 0),
        (Resource::Nproc, 0),
    ];
    for (resource, limit) in limits {
        setrlimit(resource, Rlimit { current: Some(limit), maximum: Some(limit) })?;
    }
    Ok(())
}
