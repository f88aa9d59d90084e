//! The messages between the server and the child.
//!
//! The child's standard input is one line of JSON, a [`Request`], and then the file. Its standard
//! output is one line of JSON, a `Result<_, absah_pades::Refusal>`, and then any normalized file.

use absah_pki::TrustStore;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};

#[derive(Serialize, Deserialize)]
pub struct Request {
    pub task: Task,
    pub file_size_bytes: usize,
    pub max_cpu_seconds: u64,
}

#[derive(Serialize, Deserialize)]
pub enum Task {
    InspectUpload,
    Validate { trust_store: TrustStore, now: DateTime<Utc> },
}

/// Compact JSON holds no raw line feed, so one can end it.
pub fn encode_line(message: &impl Serialize) -> serde_json::Result<Vec<u8>> {
    let mut line = serde_json::to_vec(message)?;
    line.push(b'\n');
    Ok(line)
}
