//! Reads a multipart body into memory, within limits. Nothing unencrypted touches the disk.

use actix_multipart::{Field, Multipart};
use bytes::Bytes;
use futures_util::TryStreamExt;

use crate::error::{AppResult, CommonRefusal, FieldContext};

const BYTES_PER_MEBIBYTE: usize = 1024 * 1024;
/// Room for the text parts beside the files.
const MAX_TEXT_BYTES: usize = 64 * 1024;
const MAX_TEXT_PART_COUNT: usize = 8;

pub struct MultipartLimits {
    pub max_file_count: usize,
    pub max_file_bytes: usize,
}

/// The parts of a form, by name and in order.
pub struct FormParts(Vec<(String, Bytes)>);

/// Refuses with `file_too_large`, which names the limit, as soon as a part exceeds it.
pub async fn read_form(mut multipart: Multipart, limits: &MultipartLimits) -> AppResult<FormParts> {
    let mut remaining_bytes = limits.max_file_count * limits.max_file_bytes + MAX_TEXT_BYTES;
    let mut parts = Vec::new();
    while let Some(mut field) =
        multipart.try_next().await.map_err(|_| CommonRefusal::InvalidRequest)?
    {
        if parts.len() == limits.max_file_count + MAX_TEXT_PART_COUNT {
            return Err(CommonRefusal::RequestTooLarge.into());
        }
        let content = read_part(&mut field, limits.max_file_bytes.min(remaining_bytes))
            .await?
            .ok_or(CommonRefusal::FileTooLarge {
                max_megabytes: limits.max_file_bytes / BYTES_PER_MEBIBYTE,
            })?;
        remaining_bytes -= content.len();
        parts.push((field.name().unwrap_or_default().to_owned(), content));
    }
    Ok(FormParts(parts))
}

/// Returns `None` once the part exceeds `max_bytes`.
async fn read_part(field: &mut Field, max_bytes: usize) -> AppResult<Option<Bytes>> {
    let mut content = Vec::new();
    while let Some(chunk) = field.try_next().await.map_err(|_| CommonRefusal::InvalidRequest)? {
        if content.len() + chunk.len() > max_bytes {
            return Ok(None);
        }
        content.extend_from_slice(&chunk);
    }
    Ok(Some(content.into()))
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
