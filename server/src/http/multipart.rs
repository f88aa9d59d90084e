//! Reads a multipart body, within limits. Nothing unencrypted touches the disk.

use std::ops::Range;
use std::time::Duration;

use actix_multipart::Multipart;
use bytes::Bytes;
use futures_util::TryStreamExt;

use crate::error::{AppResult, CommonRefusal, FieldContext};
use crate::storage::{Spool, SpoolBudget};

const BYTES_PER_MEBIBYTE: usize = 1024 * 1024;
/// Room for the text parts beside the files.
const MAX_TEXT_BYTES: usize = 64 * 1024;
const MAX_TEXT_PART_COUNT: usize = 8;
/// Enough for 20 MiB at 100 kbit/s. It frees the disk space of a client that has stalled.
const FORM_TIMEOUT: Duration = Duration::from_secs(30 * 60);

pub struct MultipartLimits {
    pub max_file_count: usize,
    pub max_file_bytes: usize,
}

/// The parts of a form, by name and in order.
pub struct FormParts(Vec<(String, Bytes)>);

/// Receives a form, and loads it once `budget` has room for it.
///
/// # Errors
/// `file_too_large`, which names the limit, as soon as a part exceeds it; `upload_timed_out`;
/// `server_busy`.
pub async fn read_form(
    multipart: Multipart,
    limits: &MultipartLimits,
    budget: &SpoolBudget,
) -> AppResult<FormParts> {
    let mut spool = budget.create_spool();
    let ranges = tokio::time::timeout(FORM_TIMEOUT, receive_parts(multipart, limits, &mut spool))
        .await
        .map_err(|_| CommonRefusal::UploadTimedOut)??;
    let content = spool.into_bytes().await?;
    Ok(FormParts(ranges.into_iter().map(|(name, range)| (name, content.slice(range))).collect()))
}

/// Returns each part's name and its range in `spool`.
async fn receive_parts(
    mut multipart: Multipart,
    limits: &MultipartLimits,
    spool: &mut Spool<'_>,
) -> AppResult<Vec<(String, Range<usize>)>> {
    let max_total_bytes = limits.max_file_count * limits.max_file_bytes + MAX_TEXT_BYTES;
    let mut ranges = Vec::new();
    while let Some(mut field) =
        multipart.try_next().await.map_err(|_| CommonRefusal::InvalidRequest)?
    {
        if ranges.len() == limits.max_file_count + MAX_TEXT_PART_COUNT {
            return Err(CommonRefusal::RequestTooLarge.into());
        }
        let start = spool.get_length();
        let max_end = max_total_bytes.min(start + limits.max_file_bytes);
        while let Some(chunk) = field.try_next().await.map_err(|_| CommonRefusal::InvalidRequest)? {
            if spool.get_length() + chunk.len() > max_end {
                let max_megabytes = limits.max_file_bytes / BYTES_PER_MEBIBYTE;
                return Err(CommonRefusal::FileTooLarge { max_megabytes }.into());
            }
            spool.append(&chunk).await?;
        }
        ranges.push((field.name().unwrap_or_default().to_owned(), start..spool.get_length()));
    }
    Ok(ranges)
}

impl FormParts {
    pub fn list_files(&self, name: &str) -> Vec<Bytes> {
        self.0
            .iter()
            .filter(|(part_name, _)| part_name == name)
            .map(|(_, content)| content.clone())
            .collect()
    }

    pub fn find_file(&self, name: &str) -> Option<Bytes> {
        self.list_files(name).into_iter().next()
    }

    /// Refuses with `invalid_request` if the part is missing.
    pub fn get_file(&self, name: &str) -> AppResult<Bytes> {
        self.find_file(name).ok_or(CommonRefusal::InvalidRequest).for_field(name)
    }

    /// Parses a text part. Refuses with `invalid_request` if it is present but not a `T`.
    pub fn find_value<T: std::str::FromStr>(&self, name: &str) -> AppResult<Option<T>> {
        let Some(content) = self.find_file(name) else {
            return Ok(None);
        };
        let value = std::str::from_utf8(&content).ok().and_then(|text| text.parse().ok());
        value.map(Some).ok_or(CommonRefusal::InvalidRequest).for_field(name)
    }

    /// Like [`Self::find_value`], for a required part.
    pub fn get_value<T: std::str::FromStr>(&self, name: &str) -> AppResult<T> {
        self.find_value(name)?.ok_or(CommonRefusal::InvalidRequest).for_field(name)
    }
}
