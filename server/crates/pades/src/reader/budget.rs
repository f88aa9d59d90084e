use std::cell::Cell;

use lopdf::Stream;

use crate::{
    Error, Limit, MAX_COMPARISON_COUNT, MAX_DECOMPRESSED_BYTES, MAX_OBJECT_COUNT,
    MAX_SCANNED_BYTES, MAX_VALUE_COUNT, Result,
};

/// The remaining amount of one kind of work.
pub(crate) struct Quota {
    remaining: Cell<usize>,
    limit: Limit,
}

impl Quota {
    fn new(amount: usize, limit: Limit) -> Self {
        Self { remaining: Cell::new(amount), limit }
    }

    /// Subtracts `amount`, or fails with `Error::LimitExceeded` when less remains.
    pub fn consume(&self, amount: usize) -> Result<()> {
        let Some(remaining) = self.remaining.get().checked_sub(amount) else {
            return Err(Error::LimitExceeded(self.limit));
        };
        self.remaining.set(remaining);
        Ok(())
    }
}

/// All the work that one reader may still do.
pub(crate) struct Budget {
    pub objects: Quota,
    pub values: Quota,
    pub scanned_bytes: Quota,
    pub comparisons: Quota,
    decompressed_bytes: Quota,
}

impl Default for Budget {
    fn default() -> Self {
        Self {
            objects: Quota::new(MAX_OBJECT_COUNT, Limit::ObjectCount),
            values: Quota::new(MAX_VALUE_COUNT, Limit::ValueCount),
            scanned_bytes: Quota::new(MAX_SCANNED_BYTES, Limit::ScannedBytes),
            comparisons: Quota::new(MAX_COMPARISON_COUNT, Limit::ComparisonCount),
            decompressed_bytes: Quota::new(MAX_DECOMPRESSED_BYTES, Limit::DecompressedBytes),
        }
    }
}

impl Budget {
    /// Runs `work` once, then charges what `count` further runs would consume.
    pub fn charge_repeatedly(&self, count: usize, work: impl FnOnce() -> Result<()>) -> Result<()> {
        let quotas =
            [&self.values, &self.scanned_bytes, &self.comparisons, &self.decompressed_bytes];
        let amounts = quotas.map(|quota| quota.remaining.get());
        work()?;
        std::iter::zip(quotas, amounts).try_for_each(|(quota, amount)| {
            quota.consume((amount - quota.remaining.get()).saturating_mul(count))
        })
    }

    /// Applies the filters of `stream`, whose `/Filter` and `/DecodeParms` must be direct objects.
    pub fn decode_stream(&self, stream: &Stream) -> Result<Vec<u8>> {
        self.scanned_bytes.consume(stream.content.len())?;
        let decoded =
            stream.get_plain_content_with_limit(self.decompressed_bytes.remaining.get())?;
        self.decompressed_bytes.consume(decoded.len())?;
        Ok(decoded)
    }
}
