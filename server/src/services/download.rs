//! Files that a user downloads. Each holds about one segment in memory, however slowly it is read.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use uuid::Uuid;

use crate::error::CommonRefusal;
use crate::storage::FileStream;

/// Per user and not per process, so that slow readers cannot block anybody else.
pub const MAX_DOWNLOAD_COUNT_PER_USER: usize = 32;

pub struct Download {
    pub file_name: String,
    pub content: FileStream,
    /// Held until `content` has been sent.
    pub permit: DownloadPermit,
}

/// Counts each user's downloads in progress.
#[derive(Clone, Default)]
pub struct DownloadLimiter(Arc<Mutex<HashMap<Uuid, usize>>>);

impl DownloadLimiter {
    /// Refuses with `too_many_downloads` when the user has [`MAX_DOWNLOAD_COUNT_PER_USER`].
    pub fn acquire_permit(&self, user_id: Uuid) -> Result<DownloadPermit, CommonRefusal> {
        let mut counts = self.lock_counts();
        let count = counts.entry(user_id).or_default();
        if *count == MAX_DOWNLOAD_COUNT_PER_USER {
            return Err(CommonRefusal::TooManyDownloads { limit: MAX_DOWNLOAD_COUNT_PER_USER });
        }
        *count += 1;
        Ok(DownloadPermit { limiter: self.clone(), user_id })
    }

    fn lock_counts(&self) -> MutexGuard<'_, HashMap<Uuid, usize>> {
        self.0.lock().expect("no holder panics")
    }
}

pub struct DownloadPermit {
    limiter: DownloadLimiter,
    user_id: Uuid,
}

impl Drop for DownloadPermit {
    fn drop(&mut self) {
        let mut counts = self.limiter.lock_counts();
        if let Some(count @ 2..) = counts.remove(&self.user_id) {
            counts.insert(self.user_id, count - 1);
        }
    }
}
