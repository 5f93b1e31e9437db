//! The limit on the total size of stored images.

use std::sync::atomic::{AtomicU64, Ordering};

/// Counts usage in memory, so that uploads do not serialize on a counter row. The maintenance task
/// resets the count from the database, which picks up deleted rows, failed commits and uploads to
/// other instances.
pub struct Quota {
    limit_bytes: u64,
    used_bytes: AtomicU64,
}

impl Quota {
    pub fn new(limit_bytes: u64, used_bytes: u64) -> Self {
        Self {
            limit_bytes,
            used_bytes: AtomicU64::new(used_bytes),
        }
    }

    /// Adds `byte_count` to the usage. Returns false, and adds nothing, if that exceeds the limit.
    pub fn reserve_bytes(&self, byte_count: u64) -> bool {
        self.used_bytes
            .fetch_update(Ordering::Relaxed, Ordering::Relaxed, |used_bytes| {
                used_bytes
                    .checked_add(byte_count)
                    .filter(|total| *total <= self.limit_bytes)
            })
            .is_ok()
    }

    pub fn set_used_bytes(&self, used_bytes: u64) {
        self.used_bytes.store(used_bytes, Ordering::Relaxed);
    }
}
